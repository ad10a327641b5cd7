import { useState } from 'react';
import { showBanner } from '../../components/showBanner';
import { useTranslation } from '../../i18n';
import { describePaper } from '../../i18n/describePaper';
import { matchLanguage } from '../../i18n/language';
import type { Printer } from '../../models/printer';
import { isTemplateSuitable } from '../../printing/printHead';
import type { Template } from '../../printing/template/template';
import { buildTestPage } from '../../printing/testPage';
import { usePrintTemplates } from '../print/usePrintTemplates';
import { formatOffset } from './printerForm';
import { usePrintRun } from './usePrintRun';

/** Prints a test page on the paper of a template, and asks which when several suit the printer. */
export function useTestPage() {
  const { t, i18n } = useTranslation();
  const { templates } = usePrintTemplates();
  const run = usePrintRun();
  const [pendingPrinter, setPendingPrinter] = useState<Printer | null>(null);

  /** Lists each paper size once, and again for each position of a document frame on it. */
  function listPapers(printer: Printer): Template[] {
    const getKey = ({ paperWidthMm, paperHeightMm, body }: Template) =>
      JSON.stringify([
        paperWidthMm,
        paperHeightMm,
        body.frameThicknessMm ? body.margins : null,
      ]);
    return templates
      .filter(template => isTemplateSuitable(template, printer))
      .filter(
        (template, index, all) =>
          all.findIndex(other => getKey(other) === getKey(template)) === index,
      );
  }

  function printTestPage(printer: Printer, paper: Template): Promise<void> {
    const page = buildTestPage(paper, {
      title: t('printers.testPage.title'),
      detailLines: [
        printer.name,
        describePaper(paper, t),
        t('printers.testPage.offsets', {
          x: formatOffset(printer.offsetXmm),
          y: formatOffset(printer.offsetYmm),
        }),
        t('printers.testPage.rulerHint'),
      ],
      language: matchLanguage([i18n.language]),
    });
    return run.start({ ...page, printer, copyCount: 1 });
  }

  async function requestTestPage(printer: Printer): Promise<void> {
    const papers = listPapers(printer);
    if (papers.length === 0) {
      showBanner({
        tone: 'warning',
        title: t('printers.testPage.noPaperTitle'),
        message: t('printers.testPage.noPaperMessage'),
      });
    } else if (papers.length === 1) {
      await printTestPage(printer, papers[0]);
    } else {
      setPendingPrinter(printer);
    }
  }

  async function selectPaper(templateId: string): Promise<void> {
    const paper = templates.find(({ id }) => id === templateId);
    if (pendingPrinter && paper) {
      await printTestPage(pendingPrinter, paper);
    }
  }

  return {
    run,
    requestTestPage,
    paperOptions: (pendingPrinter ? listPapers(pendingPrinter) : []).map(
      paper => ({
        value: paper.id,
        label: describePaper(paper, t),
        description: paper.name,
      }),
    ),
    selectPaper,
    closePaperOptions: () => setPendingPrinter(null),
  };
}
