import { useState } from 'react';
import { showBanner } from '../../components/showBanner';
import { useTranslation } from '../../i18n';
import { matchLanguage } from '../../i18n/language';
import type { Printer } from '../../models/printer';
import { isTemplateSuitable } from '../../printing/printerProtocols';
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

  function formatPaper({
    paperWidthMm: width,
    paperHeightMm: height,
  }: Template): string {
    return height === null
      ? t('printers.testPage.continuousPaper', { width })
      : t('printers.testPage.fixedPaper', { width, height });
  }

  /** Templates with the same paper and margins give the same test page, so only the first is listed. */
  function listPapers(printer: Printer): Template[] {
    const getKey = (template: Template) =>
      JSON.stringify([formatPaper(template), template.body.margins]);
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
        formatPaper(paper),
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
        label: formatPaper(paper),
        description: paper.name,
      }),
    ),
    selectPaper,
    closePaperOptions: () => setPendingPrinter(null),
  };
}
