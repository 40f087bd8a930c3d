import { findTip } from '../data/tipCatalog';
import { findBaselinePhoto } from '../models/pairing';
import type { Photo } from '../models/photo';
import type { ReportOptions } from '../models/report';
import type { ReportPage, ReportSource } from './reportTypes';

export function compareCaptureTimes(first: Photo, second: Photo): number {
  return Date.parse(first.capturedAt) - Date.parse(second.capturedAt);
}

function getTipOrder(photo: Photo): number {
  return findTip(photo.tipId)?.order ?? Number.MAX_SAFE_INTEGER;
}

/** The pages after the cover, before any file is checked. */
export function planPages(
  source: ReportSource,
  { order, layout }: ReportOptions,
): ReportPage[] {
  // Equal times keep their capture sequence, whether or not `sort` is stable.
  return source.photos
    .map((photo, index) => ({ photo, index }))
    .sort(
      (first, second) =>
        (order === 'tip'
          ? getTipOrder(first.photo) - getTipOrder(second.photo)
          : 0) ||
        compareCaptureTimes(first.photo, second.photo) ||
        first.index - second.index,
    )
    .map(({ photo }) => ({
      photo,
      baselinePhoto:
        layout === 'paired'
          ? (findBaselinePhoto(photo, source.baseline?.photos ?? []) ?? null)
          : null,
    }));
}

/** A pair that lacks its earlier photo becomes an ordinary page. */
export function dropUnreadablePhotos(
  pages: readonly ReportPage[],
  isReadable: (photo: Photo) => boolean,
): ReportPage[] {
  return pages
    .filter(({ photo }) => isReadable(photo))
    .map(({ photo, baselinePhoto }) => ({
      photo,
      baselinePhoto:
        baselinePhoto && isReadable(baselinePhoto) ? baselinePhoto : null,
    }));
}

/** Every photo that `pages` show, in printing order. */
export function listPhotos(pages: readonly ReportPage[]): Photo[] {
  return pages.flatMap(({ photo, baselinePhoto }) =>
    baselinePhoto ? [baselinePhoto, photo] : [photo],
  );
}

/** Includes photos whose record, rather than file, is unreadable. */
export function countSkippedPhotos(
  { inspection }: ReportSource,
  pages: readonly ReportPage[],
): number {
  return Math.max(0, inspection.photoIds.length - pages.length);
}

/** The cover is page 1. */
export function getPageNumber(pageIndex: number): number {
  return pageIndex + 2;
}

export function getPageCount(pages: readonly ReportPage[]): number {
  return pages.length + 1;
}
