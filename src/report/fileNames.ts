import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Timestamp } from '../models/timestamp';
import { formatFileNameStamp, formatUtcOffset } from '../utils/timestampFormat';

/** Leaves room, within 255 bytes, for the stamp and a recipient's " (1)". */
const MAX_SLUG_BYTE_COUNT = 200;
const FALLBACK_SLUG = 'inspection';
const APOSTROPHE_PATTERN = /['’]/g;
/** Letters and digits of any script, with their combining marks. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** `blue-hatchback-handover_20270314-1051.pdf` */
export function createReportFileName(
  title: string,
  generatedAt: Timestamp,
): string {
  return `${createSlug(title)}_${formatFileNameStamp(generatedAt, 'minute')}.pdf`;
}

/** `blue-hatchback-handover_20270314-104207_UTC+0100.jpg` */
export function createOriginalFileName(
  title: string,
  capturedAt: Timestamp,
): string {
  const stamp = formatFileNameStamp(capturedAt, 'second');
  const offset = formatUtcOffset(capturedAt).replace(':', '');
  return `${createSlug(title)}_${stamp}_UTC${offset}.jpg`;
}

function createSlug(title: string): string {
  const words = title
    .toLowerCase()
    .normalize('NFC')
    .replace(APOSTROPHE_PATTERN, '')
    .match(WORD_PATTERN);
  let slug = '';
  for (const grapheme of splitGraphemes(words?.join('-') ?? '')) {
    if (countFileNameBytes(slug + grapheme) > MAX_SLUG_BYTE_COUNT) {
      break;
    }
    slug += grapheme;
  }
  return slug.replace(/-$/, '') || FALLBACK_SLUG;
}

/** Counts UTF-8 bytes in the decomposed form, which iOS uses on disk. */
function countFileNameBytes(name: string): number {
  return encodeURIComponent(name.normalize('NFD')).replace(/%../g, '_').length;
}
