import { useState } from 'react';
import { useTranslation } from '../../i18n';
import type { ResetAccount } from '../../models/session';
import { Button } from '../../ui/Button';
import { EmptyList } from '../../ui/EmptyList';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Typography } from '../../ui/Typography';
import { useForgotPasswordViewModel } from '../../viewmodels/session/useForgotPasswordViewModel';
import { AccountFields } from './AccountFields';

type Props = { getTypedAccount: () => ResetAccount };

export function ForgotPasswordButton({ getTypedAccount }: Props) {
  const { t } = useTranslation();
  // Defined while the sheet is open.
  const [initialAccount, setInitialAccount] = useState<ResetAccount>();
  const closeSheet = () => setInitialAccount(undefined);

  return (
    <>
      <Button
        variant="text"
        compact
        label={t('passwordReset.link')}
        onPress={() => setInitialAccount(getTypedAccount())}
      />
      {initialAccount && (
        <Sheet visible title={t('passwordReset.title')} onClose={closeSheet}>
          <ResetForm initialAccount={initialAccount} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

type FormProps = { initialAccount: ResetAccount; onDone: () => void };

function ResetForm({ initialAccount, onDone }: FormProps) {
  const { t } = useTranslation();
  const reset = useForgotPasswordViewModel(initialAccount);

  if (reset.isSent) {
    return (
      <>
        <EmptyList
          compact
          icon="mail"
          tone="success"
          title={t('passwordReset.sentTitle')}
          message={t('passwordReset.sentMessage')}
        />
        <Button label={t('common.done')} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <Typography>{t('passwordReset.message')}</Typography>
      <AccountFields
        control={reset.control}
        returnKeyType="send"
        onSubmitCompanyCode={() => reset.focusField('account')}
        onSubmitAccount={reset.submit}
      />
      {reset.errorMessage && <Notice tone="danger" text={reset.errorMessage} />}
      <Button
        icon="mail"
        label={t('passwordReset.send')}
        busy={reset.isSubmitting}
        onPress={reset.submit}
      />
    </>
  );
}
