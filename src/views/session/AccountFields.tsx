import type { Control, FieldPathByValue } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { useTranslation } from '../../i18n';
import type { ResetAccount } from '../../models/session';

type Props<Values extends ResetAccount> = {
  control: Control<Values>;
  returnKeyType: 'next' | 'send';
  onSubmitCompanyCode: () => void;
  onSubmitAccount: () => void;
};

export function AccountFields<Values extends ResetAccount>({
  control,
  returnKeyType,
  onSubmitCompanyCode,
  onSubmitAccount,
}: Props<Values>) {
  const { t } = useTranslation();
  // TypeScript cannot derive the field names of a generic form from its constraint.
  type FieldName = FieldPathByValue<Values, string>;

  return (
    <>
      <FormTextField
        control={control}
        name={'companyCode' as FieldName}
        rules={{ required: t('session.companyCodeRequired') }}
        label={t('session.companyCode')}
        icon="briefcase"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmitCompanyCode}
      />
      <FormTextField
        control={control}
        name={'account' as FieldName}
        rules={{ required: t('session.accountRequired') }}
        label={t('session.account')}
        icon="user"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        returnKeyType={returnKeyType}
        submitBehavior="submit"
        onSubmitEditing={onSubmitAccount}
      />
    </>
  );
}
