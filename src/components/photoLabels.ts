import type { Photo } from '../models/photo';
import type { ThumbnailState } from '../stores/PhotoFileStore';
import { userMessages } from '../stores/userMessages';

export const DAMAGE_LABEL = 'Damage';
export const CLOCK_CHANGED_LABEL = 'clock changed';

/** What a screen reader must hear in place of the marks drawn on a photo. */
export function listPhotoMarks(
  photo: Photo,
  thumbnail: ThumbnailState,
): string[] {
  return [
    photo.isDamage && DAMAGE_LABEL,
    photo.isClockChanged && CLOCK_CHANGED_LABEL,
    thumbnail.status === 'missing' && userMessages.fileMissing,
  ].filter((label) => label !== false);
}
