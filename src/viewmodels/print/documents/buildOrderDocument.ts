import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/format';
import type { OrderDetail } from '../../../models/order';
import { buildOrderLink } from '../../../models/orderLink';
import { formatShortDate, type DocumentContent } from './documentContent';

export function buildOrderDocument(
  order: OrderDetail,
  t: TFunction,
  formatter: Formatter,
): DocumentContent {
  const { formatDateWithYear, formatNumber, formatTime } = formatter;
  const formatJobTime = (time: string) =>
    `${formatShortDate(time, t, formatter)} ${formatTime(time)}`;
  const scheduledQty = order.jobs.reduce((total, job) => total + job.qty, 0);

  return {
    title: order.number,
    fields: {
      number: order.number,
      customer: order.customer,
      product: order.product,
      qty: formatNumber(order.qty),
      doneQty: formatNumber(order.doneQty),
      remainingQty: formatNumber(order.qty - order.doneQty),
      scheduledQty: scheduledQty > 0 ? formatNumber(scheduledQty) : '',
      dueDate: formatDateWithYear(order.dueDate),
      status: t(`orders.statuses.${order.status}`),
      link: buildOrderLink(order.id),
    },
    rows: order.jobs.map((job, index) => ({
      number: String(index + 1),
      line: job.line,
      start: formatJobTime(job.start),
      end: formatJobTime(job.end),
      qty: formatNumber(job.qty),
      status: t(`schedule.statuses.${job.status}`),
    })),
  };
}
