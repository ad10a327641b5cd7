import type { Logo } from '../../src/models/printTemplate';
import type {
  FieldValues,
  PrintDocument,
} from '../../src/printing/template/template';

type OrderDocumentOptions = {
  rowCount?: number;
  fields?: FieldValues;
  rowFields?: FieldValues;
  language?: PrintDocument['language'];
};

export function buildOrderPrintDocument({
  rowCount = 3,
  fields,
  rowFields,
  language = 'en',
}: OrderDocumentOptions = {}): PrintDocument {
  return {
    title: 'MO-2027-0042',
    language,
    fields: {
      companyName: 'Northgate Metalworks',
      printedAt: '11 Jan 2027 09:30',
      printedBy: 'Priya Nair',
      number: 'MO-2027-0042',
      customer: 'Harbor Fittings',
      product: 'Hinge bracket 40 mm',
      qty: '1,200',
      doneQty: '450',
      remainingQty: '750',
      scheduledQty: '1,200',
      dueDate: '22 Jan 2027',
      status: 'In production',
      link: 'shiftline://orders/0b9d6c1e-52f4-4f0a-9a57-3c1d2e8b7f60',
      ...fields,
    },
    rows: Array.from({ length: rowCount }, (_, index) => ({
      number: String(index + 1),
      line: `Line ${'ABC'[index % 3]}`,
      start: `${(index % 28) + 1} Jan 08:00`,
      end: `${(index % 28) + 1} Jan 12:00`,
      qty: String(400 + index),
      status: 'Planned',
      ...rowFields,
    })),
  };
}

export const CHINESE_ORDER: OrderDocumentOptions = {
  language: 'zh-Hant',
  fields: {
    companyName: '北門精密金屬股份有限公司',
    customer: '港灣五金有限公司',
    product: '不鏽鋼鉸鏈支架 40 mm',
    status: '生產中',
  },
  rowFields: { line: '一號產線', status: '已排程' },
};

/** Thai is in neither bundled font. */
export const THAI_TEXT = 'สวัสดี';

/** 2 × 1 pixels: black, then white. */
export const TEST_LOGO: Logo = {
  widthPx: 2,
  heightPx: 1,
  pngBase64:
    'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABAQMAAADO7O3JAAAABlBMVEX///8AAABVwtN+AAAACklEQVR42mNoAAAAggCB2kUIOwAAAABJRU5ErkJggg==',
};
