import { useRoute, type RouteProp } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { useTranslation } from '../../i18n';
import { MAX_REASON_LENGTH } from '../../models/employeeRequest';
import type { RouteParams } from '../../navigation/routes';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacingScale } from '../../ui/tokens';
import { useCardDraft } from '../../viewmodels/assistant/useMessageHistory';
import type { RequestDraft } from '../../viewmodels/requests/requestFormValues';
import { useRequestFormViewModel } from '../../viewmodels/requests/useRequestFormViewModel';
import { AttachmentsField } from './AttachmentsField';
import { LeaveFields } from './LeaveFields';
import { MissedPunchFields } from './MissedPunchFields';
import { OvertimeFields } from './OvertimeFields';

const REQUEST_TYPES = ['leave', 'missedPunch', 'overtime'] as const;

export function RequestFormScreen() {
  const { params } = useRoute<RouteProp<RouteParams, 'RequestForm'>>();
  const cardDraft = useCardDraft(params?.assistantMessageId);
  return <RequestForm draft={{ ...cardDraft, ...params }} />;
}

function RequestForm({ draft }: { draft: RequestDraft }) {
  const { t } = useTranslation();
  const form = useRequestFormViewModel(draft);
  const { type } = form.values;

  return (
    <FormScreen
      title={t('requests.form.title')}
      onBack={form.goBack}
      footer={
        <>
          {form.errorMessage && (
            <View style={styles.error}>
              <Notice tone="danger" text={form.errorMessage} />
            </View>
          )}
          <ActionBar>
            <Button
              icon="send"
              label={t('requests.form.submit')}
              busy={form.isSubmitting}
              disabled={!form.canSubmit}
              onPress={form.submit}
            />
          </ActionBar>
        </>
      }
    >
      <SegmentedControl
        options={REQUEST_TYPES.map(value => ({
          value,
          label: t(`requests.types.${value}`),
        }))}
        selectedValue={type}
        onSelect={form.changeType}
      />
      <Card style={styles.card}>
        {type === 'leave' && <LeaveFields form={form} />}
        {type === 'missedPunch' && <MissedPunchFields form={form} />}
        {type === 'overtime' && <OvertimeFields form={form} />}
        <FormTextField
          control={form.control}
          name="reason"
          label={t('requests.form.reason')}
          placeholder={t('requests.form.reasonPlaceholder')}
          icon="edit-3"
          maxLength={MAX_REASON_LENGTH}
          multiline
        />
        <AttachmentsField
          uploads={form.uploads}
          error={form.getError('attachmentIds')}
        />
      </Card>
      <DiscardChangesDialog hasChanges={form.hasChanges} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.lg },
  error: {
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
});
