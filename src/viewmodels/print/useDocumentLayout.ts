import { useEffect, useState } from 'react';
import { usePageRendering } from '../../context/PageRenderingContext';
import { layoutDocument } from '../../printing/layout/layoutDocument';
import type { DocumentLayout } from '../../printing/layout/page';
import { PageLimitError } from '../../printing/layout/paginate';
import type { PrintDocument, Template } from '../../printing/template/template';

export type LayoutFailure = 'tooManyPages' | 'layoutFailed';

type LayoutResult = {
  templateId: string;
  layout?: DocumentLayout;
  failure?: LayoutFailure;
};

/** While the same template is laid out again, for refreshed data, the previous layout stays. */
export function useDocumentLayout(
  template?: Template,
  document?: PrintDocument,
) {
  const { fontLibrary } = usePageRendering();
  const [result, setResult] = useState<LayoutResult>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!template || !document) {
      return;
    }
    let isCurrent = true;
    layoutDocument(template, document, { fontLibrary })
      .then(
        layout => ({ layout }),
        error => ({ failure: classifyFailure(error) }),
      )
      .then(outcome => {
        if (isCurrent) {
          setResult({ templateId: template.id, ...outcome });
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [template, document, fontLibrary, attemptCount]);

  const currentResult =
    result?.templateId === template?.id ? result : undefined;
  return {
    layout: currentResult?.layout,
    failure: currentResult?.failure,
    retry() {
      setResult(undefined);
      setAttemptCount(count => count + 1);
    },
  };
}

function classifyFailure(error: unknown): LayoutFailure {
  return error instanceof PageLimitError ? 'tooManyPages' : 'layoutFailed';
}
