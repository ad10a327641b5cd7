import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import type { Printer } from '../../models/printer';
import type { RootNavigation, RouteParams } from '../../navigation/routes';
import type { DiscoveredHost } from '../../printing/discovery/scanNetwork';
import {
  resetSavedPrinters,
  updatePrinterIp,
} from '../../services/printerService';
import { isSamePrinter } from './printerForm';
import type { PrinterFormSource } from './usePrinterFormViewModel';
import { usePrinterScan } from './usePrinterScan';
import { useSavedPrinters } from './useSavedPrinters';
import { useTestPage } from './useTestPage';

export function usePrintersViewModel(params: RouteParams['Printers']) {
  const navigation = useNavigation<RootNavigation>();
  const { keyValueStore } = useDependencies();
  const { printers, status, reload } = useSavedPrinters();
  const scan = usePrinterScan(updateMovedPrinters);
  const testPage = useTestPage();
  const [formSource, setFormSource] = useState<PrinterFormSource | null>(null);
  const [isAddingByIp, setIsAddingByIp] = useState(false);
  const isAddingPrinter = params?.isAddingPrinter ?? false;

  async function updateMovedPrinters(hosts: DiscoveredHost[]): Promise<void> {
    for (const printer of printers) {
      const ips = hosts
        .filter(host => isSamePrinter(printer, host))
        .map(host => host.ip);
      if (ips.length > 0 && !ips.includes(printer.ip)) {
        await updatePrinterIp(keyValueStore, printer.id, ips[0]);
      }
    }
    await reload();
  }

  function printTestPage(printer: Printer): Promise<void> {
    // A probe of the printer's port could reset the job.
    scan.stop();
    return testPage.requestTestPage(printer);
  }

  function addHost(host: DiscoveredHost): void {
    setIsAddingByIp(false);
    setFormSource({ host, printer: null });
  }

  async function resetPrinters(): Promise<void> {
    await resetSavedPrinters(keyValueStore);
    await reload();
  }

  function finishSaving(): void {
    setFormSource(null);
    if (isAddingPrinter) {
      navigation.goBack();
    }
  }

  const startScan = useEffectEvent(scan.start);
  const scansAtOnce = isAddingPrinter && status === 'success';
  useEffect(() => {
    if (scansAtOnce) {
      startScan();
    }
  }, [scansAtOnce]);

  // A MAC address can arrive after the user has opened the host's form.
  useEffect(() => {
    setFormSource(source => {
      const host = scan.hosts.find(({ ip }) => ip === source?.host?.ip);
      return host ? { host, printer: null } : source;
    });
  }, [scan.hosts]);

  return {
    status,
    printers,
    scan,
    unsavedHosts: scan.hosts.filter(
      host => !printers.some(printer => isSamePrinter(printer, host)),
    ),
    isPrinterOnline: (printer: Printer) =>
      scan.hosts.some(host => isSamePrinter(printer, host)),
    formSource,
    addHost,
    editPrinter: (printer: Printer) => setFormSource({ host: null, printer }),
    finishSaving,
    closeForm: () => setFormSource(null),
    isAddingByIp,
    setIsAddingByIp,
    testPage,
    printTestPage,
    reload,
    resetPrinters,
    openPhoneSettings: () => Linking.openSettings(),
    goBack: navigation.goBack,
  };
}
