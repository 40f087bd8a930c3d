import type { Report } from '../models/report';
import { formatByteSize, formatCount } from '../utils/quantityFormat';

export const SEND_TODAY_ADVICE =
  'Send it today. The message gives your photos a second, independent date.';

/** `10 pages · 2.3 MB` */
export function describeReportSize({ pageCount, byteSize }: Report): string {
  return `${formatCount(pageCount, 'page')} · ${formatByteSize(byteSize)}`;
}
