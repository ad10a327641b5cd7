import { useMemo } from 'react';
import { usePrintCatalog } from '../../context/usePrintCatalog';
import { useTranslation } from '../../i18n';
import type { PrintTemplate } from '../../models/printTemplate';
import { readTemplate } from '../../printing/template/readTemplate';
import type { Template } from '../../printing/template/template';

export type TemplateEntry = {
  /** `name` is in the user's language. */
  record: PrintTemplate;
  /** Undefined when this build cannot read the record. */
  template?: Template;
};

function readEntry(source: PrintTemplate, language: string): TemplateEntry {
  const translatedName = language === 'zh-Hant' ? source.nameZhHant : null;
  const record = { ...source, name: translatedName ?? source.name };
  try {
    return { record, template: readTemplate(record) };
  } catch {
    return { record };
  }
}

/** Parses the cached templates. `templates` holds the readable ones; `entries` holds all. */
export function usePrintTemplates() {
  const query = usePrintCatalog();
  const { language } = useTranslation().i18n;
  const records = query.data?.templates;

  const parsed = useMemo(() => {
    const entries = (records ?? []).map(record => readEntry(record, language));
    const templates = entries.flatMap(entry => entry.template ?? []);
    return { entries, templates };
  }, [records, language]);

  return { ...parsed, query };
}
