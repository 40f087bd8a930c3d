import { z } from 'zod';
import { createOptionalTextSchema } from './limitedText';
import { instantSchema, type Timestamp, utcOffsetSchema } from './timestamp';

export const MAX_CAPTION_LENGTH = 200;

export const photoSchema = z.object({
  id: z.uuid(),
  inspectionId: z.uuid(),
  /** The original's path, relative to the documents directory. */
  fileUri: z.string(),
  capturedAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  isClockChanged: z.boolean(),
  sha256: z.string(),
  /** Upright dimensions, after the EXIF orientation is applied. */
  width: z.number().positive(),
  height: z.number().positive(),
  tipId: z.string().nullable(),
  caption: z.string().nullable(),
  isDamage: z.boolean(),
  baselinePhotoId: z.uuid().nullable(),
});
export type Photo = Readonly<z.infer<typeof photoSchema>>;

/** The fields that locate a photo's original and its resized copies. */
export type PhotoFile = Pick<Photo, 'id' | 'inspectionId' | 'fileUri'>;

/** The only fields that can change after capture. Parsing drops all others. */
export const photoAnnotationSchema = z
  .object({
    tipId: photoSchema.shape.tipId,
    caption: createOptionalTextSchema(MAX_CAPTION_LENGTH),
    isDamage: photoSchema.shape.isDamage,
    baselinePhotoId: photoSchema.shape.baselinePhotoId,
  })
  .partial();
export type PhotoAnnotation = z.input<typeof photoAnnotationSchema>;

export function getCaptureTimestamp(photo: Photo): Timestamp {
  return {
    instant: photo.capturedAt,
    utcOffsetMinutes: photo.utcOffsetMinutes,
  };
}
