import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useProfile } from '../../context/ProfileProvider';
import { useSession } from '../../context/SessionProvider';
import { useRemoteQuery } from '../../context/useRemoteQuery';
import { useTranslation } from '../../i18n';
import type { Formatter } from '../../i18n/format';
import type { Language } from '../../i18n/language';
import { useFormatter } from '../../i18n/useFormatter';
import type { DocumentType, Logo } from '../../models/printTemplate';
import type { RemoteState, Topic } from '../../models/remoteState';
import type { PrintDocument } from '../../printing/template/template';
import type { ApiClient } from '../../services/apiClient';
import { getAttendanceMonth } from '../../services/attendanceService';
import { getOrder } from '../../services/orderService';
import { getRequest } from '../../services/requestService';
import { getAttendanceMonthKey } from '../attendance/attendanceKeys';
import { getOrderKey } from '../orders/orderQueries';
import { getRequestKey } from '../requests/requestKeys';
import { buildAttendanceDocument } from './documents/buildAttendanceDocument';
import { buildOrderDocument } from './documents/buildOrderDocument';
import { buildRequestDocument } from './documents/buildRequestDocument';
import {
  formatTimestamp,
  type DocumentContent,
} from './documents/documentContent';

type DocumentSource<Data> = {
  /** The key that the record's own screen uses, so that what it cached prints offline. */
  getQueryKey(documentId: string): readonly [Topic, ...unknown[]];
  load(api: ApiClient, documentId: string): Promise<Data>;
  build(data: Data, t: TFunction, formatter: Formatter): DocumentContent;
};

const DOCUMENT_SOURCES: Record<DocumentType, DocumentSource<unknown>> = {
  order: {
    getQueryKey: getOrderKey,
    load: getOrder,
    build: buildOrderDocument,
  },
  request: {
    getQueryKey: getRequestKey,
    load: getRequest,
    build: buildRequestDocument,
  },
  attendance: {
    getQueryKey: getAttendanceMonthKey,
    load: getAttendanceMonth,
    build: buildAttendanceDocument,
  },
};

/** Loads a record through the offline cache and formats it for the user's language. */
export function usePrintDocument(
  documentType: DocumentType,
  documentId: string,
  logo: Logo | null | undefined,
): RemoteState<PrintDocument> {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const { serverClock } = useSession();
  const { company, displayName } = useProfile();
  const source = DOCUMENT_SOURCES[documentType];
  const query = useRemoteQuery({
    queryKey: source.getQueryKey(documentId),
    load: api => source.load(api, documentId),
  });
  const language = i18n.language as Language;

  const document = useMemo(() => {
    if (query.data === undefined) {
      return undefined;
    }
    const content = source.build(query.data, t, formatter);
    const fields = {
      ...content.fields,
      companyName: company.name,
      printedBy: displayName,
      printedAt: formatTimestamp(serverClock.getTime(), formatter),
    };
    return { ...content, fields, language, logo };
  }, [
    source,
    query.data,
    t,
    formatter,
    company.name,
    displayName,
    serverClock,
    language,
    logo,
  ]);

  return { ...query, data: document };
}
