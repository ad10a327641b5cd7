import { FormTextField } from '../../components/FormTextField';
import { useTranslation } from '../../i18n';
import type { DiscoveredHost } from '../../printing/discovery/scanNetwork';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useAddByIpViewModel } from '../../viewmodels/printers/useAddByIpViewModel';

type Props = { onHost: (host: DiscoveredHost) => void; onClose: () => void };

export function AddByIpSheet({ onHost, onClose }: Props) {
  const { t } = useTranslation();
  const { control, ipRules, isSubmitting, submit } =
    useAddByIpViewModel(onHost);

  return (
    <Sheet
      visible
      title={t('printers.addByIp.title')}
      subtitle={t('printers.addByIp.subtitle')}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="ip"
        rules={ipRules}
        label={t('printers.form.ip')}
        icon="wifi"
        inputMode="decimal"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        label={t('printers.addByIp.submit')}
        busy={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
