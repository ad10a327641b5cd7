import { useEffect, useRef, useState } from 'react';
import { showBanner } from '../../components/showBanner';
import { useDependencies } from '../../context/DependenciesContext';
import { usePageRendering } from '../../context/PageRenderingContext';
import { useTranslation } from '../../i18n';
import type { PrintJob, PrintProgress } from '../../printing/jobs/printJob';
import { PrintError, type PrintFailureReason } from '../../printing/printError';
import { printDocument, type PrintResult } from '../../services/printService';
import { useSavedPrinters } from './useSavedPrinters';

type Failure = {
  reason: Exclude<PrintFailureReason, 'cancelled'> | 'unknown';
  mayHavePrinted: boolean;
};

export type PrintRunState =
  | { status: 'running'; job: PrintJob; progress: PrintProgress }
  | ({ status: 'failed'; job: PrintJob } & Failure);

export type PrintRun = ReturnType<typeof usePrintRun>;

/** Runs one print job at a time, with its progress, failure and result. */
export function usePrintRun() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { fontLibrary, capturePage } = usePageRendering();
  const { printers, reload } = useSavedPrinters();
  const [state, setState] = useState<PrintRunState | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  // Without its screen a job cannot be cancelled, and would block the printer's later jobs.
  useEffect(() => () => controllerRef.current?.abort(), []);

  function showResult(
    { printer }: PrintJob,
    { outcome, newIp }: PrintResult,
  ): void {
    const message = t(`printers.job.outcomeMessages.${outcome}`, {
      name: printer.name,
    });
    showBanner({
      tone: outcome === 'printed' ? 'success' : 'active',
      title: t(`printers.job.outcomes.${outcome}`),
      message: newIp
        ? `${message} ${t('printers.job.newIp', { ip: newIp })}`
        : message,
    });
  }

  function showFailure(
    job: PrintJob,
    error: unknown,
    hasSentData: boolean,
  ): void {
    const reason = error instanceof PrintError ? error.reason : 'unknown';
    const mayHavePrinted = hasSentData && reason !== 'unsupportedFormat';
    if (reason === 'cancelled') {
      setState(null);
      showBanner({
        tone: 'neutral',
        title: t('printers.job.cancelled'),
        message: mayHavePrinted ? t('printers.job.mayHavePrinted') : undefined,
      });
    } else {
      setState({ status: 'failed', job, reason, mayHavePrinted });
    }
  }

  async function start(job: PrintJob): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let hasSentData = false;
    function onProgress(progress: PrintProgress): void {
      hasSentData ||= progress.stage === 'sending';
      setState({ status: 'running', job, progress });
    }

    onProgress({ stage: 'connecting', fraction: 0 });
    try {
      const result = await printDocument(job, {
        ...dependencies,
        fontLibrary,
        capturePage,
        signal,
        onProgress,
      });
      setState(null);
      showResult(job, result);
    } catch (error) {
      showFailure(job, error, hasSentData);
    } finally {
      controllerRef.current = null;
      // The job may have stored a new IP address.
      await reload();
    }
  }

  async function retry(): Promise<void> {
    if (state) {
      const printer =
        printers.find(({ id }) => id === state.job.printer.id) ??
        state.job.printer;
      await start({ ...state.job, printer });
    }
  }

  return {
    state,
    start,
    retry,
    cancel: () => controllerRef.current?.abort(),
    dismissFailure: () => setState(null),
  };
}
