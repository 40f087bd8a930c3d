import type { Photo } from './photo';

/** Undefined if `photo` is not paired, or its earlier photo is gone. */
export function findBaselinePhoto(
  photo: Photo,
  baselinePhotos: readonly Photo[],
): Photo | undefined {
  return baselinePhotos.find(({ id }) => id === photo.baselinePhotoId);
}

export function isRetaken(
  baselinePhotoId: string,
  followUpPhotos: readonly Photo[],
): boolean {
  return followUpPhotos.some(
    (photo) => photo.baselinePhotoId === baselinePhotoId,
  );
}
