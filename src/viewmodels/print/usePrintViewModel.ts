import { useState } from 'react';
import { usePreferences } from '../../context/PreferencesProvider';
import type { RemoteState } from '../../models/remoteState';
import type { RouteParams } from '../../navigation/routes';
import { isTemplateSuitable } from '../../printing/printHead';
import type { PrintDocument } from '../../printing/template/template';
import { useSavedPrinters } from '../printers/useSavedPrinters';
import { useDocumentLayout, type LayoutFailure } from './useDocumentLayout';
import { usePdfExport } from './usePdfExport';
import { usePrintDocument } from './usePrintDocument';
import { usePrintTemplates, type TemplateEntry } from './usePrintTemplates';

export type PreviewFailure = LayoutFailure | 'unreadable';

export type PrintViewModel = ReturnType<typeof usePrintViewModel>;

export function usePrintViewModel({
  documentType,
  documentId,
}: RouteParams['Print']) {
  const { preferences, updatePreferences } = usePreferences();
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const { entries: allEntries, query: catalogQuery } = usePrintTemplates();
  const { printers } = useSavedPrinters();
  const documentQuery = usePrintDocument(
    documentType,
    documentId,
    catalogQuery.data?.logo,
  );
  const document = documentQuery.data;

  function listPrinterNames({ template }: TemplateEntry): string[] {
    return printers
      .filter(printer => template && isTemplateSuitable(template, printer))
      .map(printer => printer.name);
  }

  const entries = allEntries
    .filter(({ record }) => record.documentType === documentType)
    .map(entry => ({ ...entry, printerNames: listPrinterNames(entry) }));
  const selectedEntry =
    entries.find(
      ({ record }) => record.id === preferences.lastTemplateIds[documentType],
    ) ??
    entries.find(entry => entry.printerNames.length > 0) ??
    entries.find(entry => entry.template) ??
    entries.at(0);
  const { layout, failure, retry } = useDocumentLayout(
    selectedEntry?.template,
    document,
  );
  const { exportPdf, isExporting } = usePdfExport();
  const previewFailure: PreviewFailure | undefined = selectedEntry?.template
    ? failure
    : 'unreadable';

  // The screen needs both queries, so it shows the state of the catalog until that has loaded.
  const query: RemoteState<PrintDocument> = {
    ...(catalogQuery.data
      ? documentQuery
      : { ...catalogQuery, data: undefined }),
    refresh() {
      catalogQuery.refresh();
      documentQuery.refresh();
    },
  };

  return {
    query,
    entries,
    selectedEntry,
    template: selectedEntry?.template,
    document,
    layout,
    previewFailure,
    retryLayout: retry,
    isChoosingTemplate,
    openTemplateChoice: () => setIsChoosingTemplate(true),
    closeTemplateChoice: () => setIsChoosingTemplate(false),
    selectTemplate: (templateId: string) =>
      updatePreferences({
        lastTemplateIds: {
          ...preferences.lastTemplateIds,
          [documentType]: templateId,
        },
      }),
    isExporting,
    exportDocument() {
      if (layout && document) {
        exportPdf({ layout, title: document.title });
      }
    },
  };
}
