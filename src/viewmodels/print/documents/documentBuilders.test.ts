import {
  DEFAULT_TEMPLATE_KEYS,
  readDefaultTemplateRecord,
} from '../../../../test/printing/templates';
import { i18next } from '../../../i18n';
import { createFormatter } from '../../../i18n/format';
import { buildAttendanceDocument } from './buildAttendanceDocument';
import { buildOrderDocument } from './buildOrderDocument';
import { buildRequestDocument } from './buildRequestDocument';

const COMMON_FIELDS = [
  'companyName',
  'printedAt',
  'printedBy',
  'pageNumber',
  'pageCount',
];

const { t } = i18next;
const formatter = createFormatter('Asia/Taipei', 'en', t);
const person = { displayName: 'Wei Chen' };
const start = '2026-06-01T01:00:00Z';
const end = '2026-06-01T10:00:00Z';

function buildOrder() {
  const job = { line: 'Line A', start, end, qty: 400, status: 'planned' };
  const order = {
    id: 'a1',
    number: 'MO-1',
    qty: 1200,
    doneQty: 50,
    dueDate: '2026-06-20',
    status: 'scheduled',
    jobs: [job],
  };
  return buildOrderDocument(order as never, t, formatter);
}

function buildRequest(changes = {}) {
  const request = {
    type: 'leave',
    status: 'pending',
    employee: person,
    approver: person,
    start,
    end,
    createdAt: start,
    durationMinutes: 480,
    events: [{ kind: 'submitted', person, createdAt: start }],
    ...changes,
  };
  return buildRequestDocument(request as never, t, formatter);
}

function buildAttendance(dayChanges = {}) {
  const day = {
    date: '2026-06-01',
    anomalies: [],
    punches: [],
    leaves: [],
    overtimes: [],
    ...dayChanges,
  };
  const month = {
    month: '2026-06',
    employee: person,
    summary: {},
    days: [day],
  };
  return buildAttendanceDocument(month as never, t, formatter);
}

const BUILDERS = {
  order: buildOrder,
  request: buildRequest,
  attendance: buildAttendance,
};

test.each(DEFAULT_TEMPLATE_KEYS)('every placeholder of %s has a field', key => {
  const { body, documentType } = readDefaultTemplateRecord(key);
  const placeholders = [...body.matchAll(/\{([\w.]+)\}/g)].map(
    ([, name]) => name,
  );

  const { fields, rows } = BUILDERS[documentType]();

  const rowNames = Object.keys(rows[0]).map(name => `row.${name}`);
  expect([...COMMON_FIELDS, ...Object.keys(fields), ...rowNames]).toEqual(
    expect.arrayContaining(placeholders),
  );
});

test('an order’s link opens it in the app', () => {
  expect(buildOrder().fields.link).toBe('shiftline://orders/a1');
});

test('a missed punch has a time instead of a period', () => {
  const { fields } = buildRequest({
    type: 'missedPunch',
    punchKind: 'in',
    end: start,
  });

  expect(fields).toMatchObject({
    kind: 'Clock in',
    punchTime: '1 Jun 2026 09:00',
    start: '',
    end: '',
  });
});

test('a day’s remarks list anomalies, then leave', () => {
  const { rows } = buildAttendance({
    anomalies: ['missingOut'],
    leaves: [{ leaveKindName: 'Sick leave', minutes: 240 }],
  });

  expect(rows[0].remarks).toBe('Missing out, Sick leave 4 h');
});

test('a day that was on time has no remark', () => {
  expect(
    buildAttendance({ inAt: start, expectedStart: start }).rows[0].remarks,
  ).toBe('');
});
