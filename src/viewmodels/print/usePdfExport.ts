import { useMutation } from '@tanstack/react-query';
import { showBanner } from '../../components/showBanner';
import { useDependencies } from '../../context/DependenciesContext';
import { usePageRendering } from '../../context/PageRenderingContext';
import { useTranslation } from '../../i18n';
import type { DocumentLayout } from '../../printing/layout/page';
import { renderPdf } from '../../printing/render/renderPdf';
import { toFileName } from './toFileName';

type PdfSource = { layout: DocumentLayout; title: string };

/** Renders a PDF and opens the share sheet with it. Needs neither a printer nor a connection. */
export function usePdfExport() {
  const { t } = useTranslation();
  const { fileSharer } = useDependencies();
  const { capturePage } = usePageRendering();

  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    async mutationFn({ layout, title }: PdfSource) {
      const bytes = await renderPdf(layout, title, capturePage);
      await fileSharer.sharePdf({ baseName: toFileName(title), bytes });
    },
    onError: () =>
      showBanner({
        tone: 'danger',
        title: t('print.exportFailed'),
        message: t('print.exportFailedMessage'),
      }),
  });

  return { exportPdf: mutate, isExporting: isPending };
}
