import { useForm } from 'react-hook-form';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionProvider';
import { useTranslation } from '../../i18n';
import { parseServerUrl } from '../../services/serverUrl';

export function useServerAddressViewModel(onSaved: () => void) {
  const { t } = useTranslation();
  const { allowsHttp } = useDependencies();
  const { serverUrl, changeServer } = useSession();
  const form = useForm({ defaultValues: { address: serverUrl } });

  const save = form.handleSubmit(async ({ address }) => {
    const result = parseServerUrl(address, allowsHttp);
    if ('problem' in result) {
      form.setError('address', {
        message: t(`session.server.${result.problem}`),
      });
      return;
    }
    await changeServer(result.serverUrl);
    onSaved();
  });

  return { control: form.control, save: () => save() };
}
