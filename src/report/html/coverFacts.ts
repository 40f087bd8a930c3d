import {
  getCreatedTimestamp,
  getFinalizedTimestamp,
} from '../../models/inspection';
import { findBaselinePhoto, isRetaken } from '../../models/pairing';
import { getCaptureTimestamp, type Photo } from '../../models/photo';
import type { Timestamp } from '../../models/timestamp';
import { formatCount } from '../../utils/quantityFormat';
import { formatReportTimestamp } from '../../utils/timestampFormat';
import {
  compareCaptureTimes,
  countSkippedPhotos,
  getPageNumber,
  listPhotos,
} from '../reportPages';
import type { InspectionWithPhotos, ReportPage } from '../reportTypes';
import type { ReportContent } from './reportContent';

const MAX_LISTED_PAGE_COUNT = 20;

/** A row of the cover's table. Its `parts` are printed with spaces between. */
export interface CoverFact {
  readonly label: string;
  readonly parts: readonly FactPart[];
}

export interface FactPart {
  readonly text: string;
  readonly isTimestamp: boolean;
}

export function listCoverFacts(content: ReportContent): CoverFact[] {
  const { source, options, generatedAt, showOffset } = content;
  const { inspection, baseline } = source;
  const createFact = (
    label: string,
    ...parts: (string | Timestamp)[]
  ): CoverFact => ({
    label,
    parts: parts.map((part) =>
      typeof part === 'string'
        ? { text: part, isTimestamp: false }
        : { text: formatReportTimestamp(part, showOffset), isTimestamp: true },
    ),
  });
  const createOptionalFact = (
    label: string,
    text: string | null,
  ): CoverFact | null => (text === null ? null : createFact(label, text));

  return [
    baseline &&
      createFact(
        'Follow-up to',
        baseline.inspection.title,
        '· created',
        getCreatedTimestamp(baseline.inspection),
      ),
    createFact('Photos', describePhotos(content)),
    baseline && options.layout === 'paired'
      ? createFact('Comparison', describeComparison(content, baseline))
      : null,
    createOptionalFact('Skipped', describeSkippedPhotos(content)),
    createOptionalFact(
      'Changed files',
      describeFlaggedPages(
        content,
        (photo) => content.changedPhotos.has(photo),
        'A file no longer matches the SHA-256 recorded at capture',
      ),
    ),
    createOptionalFact(
      'Clock changes',
      describeFlaggedPages(
        content,
        (photo) => photo.isClockChanged,
        'The device clock had moved back before the shot',
      ),
    ),
    createFact('Created', getCreatedTimestamp(inspection)),
    createFact('Photos taken', ...getCaptureSpan(content.pages)),
    createFact(
      'Finalized',
      getFinalizedTimestamp(inspection) ?? 'Not finalized',
    ),
    createFact('Generated', generatedAt),
    createOptionalFact('Note', inspection.note),
  ].filter((fact) => fact !== null);
}

function findPageNumbers(
  pages: readonly ReportPage[],
  isMatch: (page: ReportPage) => boolean,
): number[] {
  return pages.flatMap((page, index) =>
    isMatch(page) ? [getPageNumber(index)] : [],
  );
}

/** `(page 9)`, `(pages 9, 22, 31)` or `(pages 2, 3, … 21 and 5 more)`. */
function formatPageNumbers(pageNumbers: readonly number[]): string {
  const noun = pageNumbers.length === 1 ? 'page' : 'pages';
  const list = pageNumbers.slice(0, MAX_LISTED_PAGE_COUNT).join(', ');
  const unlistedCount = pageNumbers.length - MAX_LISTED_PAGE_COUNT;
  return `(${noun} ${list}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''})`;
}

function describePhotos({ pages }: ReportContent): string {
  const damagePages = findPageNumbers(pages, ({ photo }) => photo.isDamage);
  return damagePages.length === 0
    ? `${pages.length}, none marked as damage`
    : `${pages.length}, of which ${damagePages.length} marked as damage ${formatPageNumbers(damagePages)}`;
}

function describeComparison(
  { source, pages }: ReportContent,
  baseline: InspectionWithPhotos,
): string {
  const pairCount = pages.filter(({ baselinePhoto }) => baselinePhoto).length;
  const newDamageCount = pages.filter(
    ({ photo }) =>
      photo.isDamage && !findBaselinePhoto(photo, baseline.photos)?.isDamage,
  ).length;
  const notRetakenCount = baseline.inspection.photoIds.filter(
    (photoId) => !isRetaken(photoId, source.photos),
  ).length;
  return [
    formatCount(pairCount, 'pair'),
    `${newDamageCount} newly marked as damage`,
    `${formatCount(notRetakenCount, 'earlier photo')} not retaken`,
  ].join(', ');
}

function describeSkippedPhotos({
  source,
  pages,
}: ReportContent): string | null {
  const count = countSkippedPhotos(source, pages);
  return count === 0
    ? null
    : `${formatCount(count, 'photo')} skipped: file missing or unreadable`;
}

function describeFlaggedPages(
  { pages }: ReportContent,
  isFlagged: (photo: Photo) => boolean,
  explanation: string,
): string | null {
  const pageNumbers = findPageNumbers(pages, (page) =>
    listPhotos([page]).some(isFlagged),
  );
  return pageNumbers.length === 0
    ? null
    : `${explanation} ${formatPageNumbers(pageNumbers)}`;
}

/** The earliest and the latest capture, whatever the order of `pages`. */
function getCaptureSpan(pages: readonly ReportPage[]): (string | Timestamp)[] {
  const timestamps = pages
    .map(({ photo }) => photo)
    .sort(compareCaptureTimes)
    .map(getCaptureTimestamp);
  return timestamps.length === 1
    ? timestamps
    : [...timestamps.slice(0, 1), 'to', ...timestamps.slice(-1)];
}
