import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDependencies } from '../../context/DependenciesContext';
import { useTranslation } from '../../i18n';
import {
  inspectHost,
  type DiscoveredHost,
} from '../../printing/discovery/scanNetwork';
import { normalizeIp } from './printerForm';
import { PRINTER_FORM_RULES } from './printerFormRules';

export function useAddByIpViewModel(onHost: (host: DiscoveredHost) => void) {
  const { t } = useTranslation();
  const { tcpConnector, udpSocketFactory } = useDependencies();
  const [controller] = useState(() => new AbortController());
  const form = useForm({ defaultValues: { ip: '' } });
  const { isSubmitting } = form.formState;

  useEffect(() => () => controller.abort(), [controller]);

  async function inspectAddress({ ip }: { ip: string }): Promise<void> {
    const { signal } = controller;
    try {
      const host = await inspectHost(normalizeIp(ip), {
        tcpConnector,
        udpSocketFactory,
        signal,
      });
      if (!signal.aborted) {
        onHost(host);
      }
    } catch {
      form.setError('ip', { message: t('printers.addByIp.failed') });
    }
  }

  async function submit(): Promise<void> {
    if (!isSubmitting) {
      await form.handleSubmit(inspectAddress)();
    }
  }

  return {
    control: form.control,
    ipRules: PRINTER_FORM_RULES.ip,
    isSubmitting,
    submit,
  };
}
