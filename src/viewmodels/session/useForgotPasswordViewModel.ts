import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../context/SessionProvider';
import type { ResetAccount } from '../../models/session';
import { requestResetLink } from '../../services/passwordResetService';
import { showFormErrors } from '../showFormErrors';

export function useForgotPasswordViewModel(initialAccount: ResetAccount) {
  const { api } = useSession();
  const form = useForm({ defaultValues: initialAccount });
  const { errors, isSubmitting } = form.formState;
  const [isSent, setIsSent] = useState(false);

  async function sendLink(account: ResetAccount): Promise<void> {
    try {
      await requestResetLink(api, account);
      setIsSent(true);
    } catch (error) {
      showFormErrors(form, error);
    }
  }

  async function submit(): Promise<void> {
    if (!isSubmitting) {
      await form.handleSubmit(sendLink)();
    }
  }

  return {
    control: form.control,
    focusField: form.setFocus,
    errorMessage: errors.root?.message,
    isSubmitting,
    isSent,
    submit,
  };
}
