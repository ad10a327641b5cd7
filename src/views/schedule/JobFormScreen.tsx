import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FormScreen } from '../../components/FormScreen';
import { RemoteStatus } from '../../components/RemoteStatus';
import { useTranslation } from '../../i18n';
import type { RouteParams } from '../../navigation/routes';
import { EmptyList } from '../../ui/EmptyList';
import { useJobDraft } from '../../viewmodels/schedule/useJobDraft';
import { FormSkeleton } from '../orders/FormSkeleton';
import { JobForm } from './JobForm';
import { NoLines } from './NoLines';

type Props = NativeStackScreenProps<RouteParams, 'JobForm'>;

export function JobFormScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const result = useJobDraft(route.params);

  return (
    <FormScreen
      title={t(
        route.params.jobId ? 'schedule.form.editTitle' : 'schedule.addJob',
      )}
      onBack={navigation.goBack}
    >
      {result.state === 'pending' && (
        <RemoteStatus query={result.query} skeleton={<FormSkeleton />} />
      )}
      {result.state === 'noLines' && <NoLines />}
      {result.state === 'jobRemoved' && (
        <EmptyList
          icon="trash-2"
          title={t('schedule.form.missingJobTitle')}
          message={t('schedule.form.missingJobMessage')}
        />
      )}
      {result.state === 'ready' && <JobForm draft={result.draft} />}
    </FormScreen>
  );
}
