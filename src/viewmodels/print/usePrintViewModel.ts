import { useState } from 'react';
import { usePreferences } from '../../context/PreferencesProvider';
import type { RemoteState } from '../../models/remoteState';
import type { RouteParams } from '../../navigation/routes';
import type { PrintDocument } from '../../printing/template/template';
import { useDocumentLayout, type LayoutFailure } from './useDocumentLayout';
import { usePdfExport } from './usePdfExport';
import { usePrintDocument } from './usePrintDocument';
import { usePrintTemplates } from './usePrintTemplates';

export type PreviewFailure = LayoutFailure | 'unreadable';

export type PrintViewModel = ReturnType<typeof usePrintViewModel>;

export function usePrintViewModel({
  documentType,
  documentId,
}: RouteParams['Print']) {
  const { preferences, updatePreferences } = usePreferences();
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const { entries: allEntries, query: catalogQuery } = usePrintTemplates();
  const documentQuery = usePrintDocument(
    documentType,
    documentId,
    catalogQuery.data?.logo,
  );
  const document = documentQuery.data;

  const entries = allEntries.filter(
    ({ record }) => record.documentType === documentType,
  );
  const selectedEntry =
    entries.find(
      ({ record }) => record.id === preferences.lastTemplateIds[documentType],
    ) ??
    entries.find(entry => entry.template) ??
    entries.at(0);
  const template = selectedEntry?.template;
  const { layout, failure, retry } = useDocumentLayout(template, document);
  const { exportPdf, isExporting } = usePdfExport();
  const previewFailure: PreviewFailure | undefined = template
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
    template,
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
