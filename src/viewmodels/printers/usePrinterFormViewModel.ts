import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDependencies } from '../../context/DependenciesContext';
import { useTranslation } from '../../i18n';
import type { Printer, PrinterType } from '../../models/printer';
import {
  inspectHost,
  type DiscoveredHost,
} from '../../printing/discovery/scanNetwork';
import { PROTOCOLS, type Protocol } from '../../printing/printerProtocols';
import { createUniqueId } from '../../services/createUniqueId';
import { deletePrinter, savePrinter } from '../../services/printerService';
import {
  buildPrinter,
  buildHostFormValues,
  buildPrinterFormValues,
  getTransportDefaults,
  getTypeDefaults,
  isSamePrinter,
  normalizeIp,
  type PrinterFormValues,
} from './printerForm';
import { PRINTER_FORM_RULES } from './printerFormRules';
import { useSavedPrinters } from './useSavedPrinters';

/** A discovered host to add, or a saved printer to edit. */
export type PrinterFormSource =
  { host: DiscoveredHost; printer: null } | { host: null; printer: Printer };

type Callbacks = { onSaved: () => void; onClose: () => void };

export type PrinterFormViewModel = ReturnType<typeof usePrinterFormViewModel>;

export function usePrinterFormViewModel(
  { host, printer }: PrinterFormSource,
  { onSaved, onClose }: Callbacks,
) {
  const { t } = useTranslation();
  const { keyValueStore, tcpConnector, udpSocketFactory } = useDependencies();
  const { printers, reload } = useSavedPrinters();
  const [showsMoreSettings, setShowsMoreSettings] = useState(false);
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  const [newPrinterId] = useState(createUniqueId);
  const defaultName = t('printers.form.defaultName', { ip: host?.ip });
  const form = useForm<PrinterFormValues>({
    defaultValues: host
      ? buildHostFormValues(host, defaultName)
      : buildPrinterFormValues(printer),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const values = form.watch();
  const macAddresses =
    (host ? host.identity.macAddresses : printer.macAddresses) ?? [];

  // Ports and replies that arrive after the form opened improve its defaults, until the user edits it.
  useEffect(() => {
    if (host && !isDirty) {
      form.reset(buildHostFormValues(host, defaultName));
    }
  }, [host, isDirty, defaultName, form]);

  function changeValues(changes: Partial<PrinterFormValues>): void {
    form.reset(
      { ...form.getValues(), ...changes },
      { keepDefaultValues: true },
    );
  }

  function selectType(type: PrinterType): void {
    if (type !== values.type) {
      changeValues(getTypeDefaults(type, host));
    }
  }

  function selectProtocol(protocol: Protocol): void {
    const keepsTransport =
      values.protocol &&
      PROTOCOLS[values.protocol].transport === PROTOCOLS[protocol].transport;
    changeValues({
      protocol,
      ...(keepsTransport ? {} : getTransportDefaults(protocol)),
    });
  }

  async function applyChange(
    change: Promise<void>,
    onApplied: () => void,
  ): Promise<void> {
    try {
      await change;
      await reload();
      onApplied();
    } catch {
      form.setError('root', { message: t('printers.form.saveFailed') });
    }
  }

  /** With its old MAC addresses, a printer whose IP address was edited would be followed back. */
  async function resolveMacAddresses(ip: string): Promise<string[]> {
    if (ip === (host ?? printer).ip) {
      return macAddresses;
    }
    const { signal } = new AbortController();
    const { identity } = await inspectHost(ip, {
      tcpConnector,
      udpSocketFactory,
      signal,
    });
    return identity.macAddresses ?? [];
  }

  async function storePrinter(
    validValues: PrinterFormValues & { protocol: Protocol },
  ): Promise<void> {
    const identifiers = {
      id: printer?.id ?? newPrinterId,
      macAddresses: await resolveMacAddresses(normalizeIp(validValues.ip)),
    };
    await savePrinter(keyValueStore, buildPrinter(validValues, identifiers));
  }

  async function saveValues({
    protocol,
    ...otherValues
  }: PrinterFormValues): Promise<void> {
    if (!protocol) {
      form.setError('protocol', {
        message: t('printers.form.protocolRequired'),
      });
      return;
    }
    await applyChange(storePrinter({ ...otherValues, protocol }), onSaved);
  }

  async function confirmDelete(): Promise<void> {
    setIsDeleteRequested(false);
    if (printer) {
      await applyChange(deletePrinter(keyValueStore, printer.id), onClose);
    }
  }

  return {
    control: form.control,
    values,
    rules: PRINTER_FORM_RULES,
    transport: values.protocol && PROTOCOLS[values.protocol].transport,
    hasMacAddress: macAddresses.length > 0,
    // A print server with several ports or queues is saved once for each, so this is no error.
    savedDuplicate:
      host &&
      printers.find(
        saved => saved.id !== newPrinterId && isSamePrinter(saved, host),
      ),
    protocolError: errors.protocol?.message,
    errorMessage: errors.root?.message,
    hasChanges: isDirty,
    canSave: values.type !== null,
    isSaving: isSubmitting,
    showsMoreSettings,
    showMoreSettings: () => setShowsMoreSettings(true),
    changeValues,
    selectType,
    selectProtocol,
    save: () => form.handleSubmit(saveValues)(),
    cancel: () => (isDirty ? setIsDiscardRequested(true) : onClose()),
    isDiscardRequested,
    keepEditing: () => setIsDiscardRequested(false),
    isDeleteRequested,
    setIsDeleteRequested,
    confirmDelete,
  };
}
