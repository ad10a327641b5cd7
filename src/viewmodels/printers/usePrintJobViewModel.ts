import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import type { Printer } from '../../models/printer';
import type { RootNavigation } from '../../navigation/routes';
import { confirmPrinterAddress } from '../../printing/discovery/locatePrinter';
import { isContentClipped, isTemplateSuitable } from '../../printing/printHead';
import type { PrintDocument, Template } from '../../printing/template/template';
import { recordPrinterUse } from '../../services/printerService';
import { usePrintRun } from './usePrintRun';
import { useSavedPrinters } from './useSavedPrinters';

export const MAX_COPY_COUNT = 20;

type Options = {
  template: Template | undefined;
  document: PrintDocument | undefined;
};

export type PrintJobViewModel = ReturnType<typeof usePrintJobViewModel>;

/** The printer, copy count and Print button of the Print screen. */
export function usePrintJobViewModel({ template, document }: Options) {
  const navigation = useNavigation<RootNavigation>();
  const { keyValueStore } = useDependencies();
  const saved = useSavedPrinters();
  const run = usePrintRun();
  const [copyCount, setCopyCount] = useState(1);
  const [selectedPrinterId, setSelectedPrinterId] = useState<string>();

  const printers = saved.printers.filter(
    candidate => template && isTemplateSuitable(template, candidate),
  );
  const printer: Printer | undefined =
    [selectedPrinterId, ...saved.recentPrinterIds]
      .map(printerId => printers.find(({ id }) => id === printerId))
      .find(Boolean) ?? printers[0];
  const job = printer &&
    template &&
    document && { printer, template, document, copyCount };

  async function print(): Promise<void> {
    if (job) {
      // Failing to remember the printer must not prevent the job.
      await Promise.all([
        recordPrinterUse(keyValueStore, job.printer.id).catch(() => undefined),
        run.start(job),
      ]);
    }
  }

  return {
    printers,
    printer,
    isPrinterOnline:
      useIsPrinterOnline(printer) && run.state?.status !== 'failed',
    selectPrinter: setSelectedPrinterId,
    copyCount,
    setCopyCount,
    isClipped: Boolean(job && isContentClipped(job.template, job.printer)),
    canPrint: Boolean(job),
    print,
    run,
    addPrinter: () =>
      navigation.navigate('Printers', { isAddingPrinter: true }),
    openPrinters: () => navigation.navigate('Printers'),
  };
}

/** Asks over UDP, because a connection to a print port can reset another phone's job. */
function useIsPrinterOnline(printer: Printer | undefined): boolean {
  const { udpSocketFactory } = useDependencies();
  const { data } = useQuery({
    queryKey: ['isPrinterOnline', printer?.id, printer?.ip],
    queryFn: ({ signal }) =>
      printer?.macAddresses.length
        ? confirmPrinterAddress(printer, { udpSocketFactory, signal })
        : false,
    networkMode: 'always',
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return data ?? false;
}
