import { z } from 'zod';
import {
  createLimitedTextSchema,
  createOptionalTextSchema,
} from './limitedText';
import { instantSchema, type Timestamp, utcOffsetSchema } from './timestamp';

export const MAX_TITLE_LENGTH = 80;
export const MAX_LOCATION_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PHOTO_COUNT = 300;

export const inspectionTypeSchema = z.enum(['house', 'vehicle', 'general']);
export type InspectionType = z.infer<typeof inspectionTypeSchema>;

export const INSPECTION_TYPE_LABELS: Record<InspectionType, string> = {
  house: 'House/Apartment',
  vehicle: 'Vehicle',
  general: 'General',
};

/**
 * The stored record. It has no length limits: those apply to input only, so
 * that a change in how characters are counted cannot invalidate a record.
 */
export const inspectionSchema = z.object({
  id: z.uuid(),
  type: inspectionTypeSchema,
  title: z.string(),
  locationLabel: z.string().nullable(),
  note: z.string().nullable(),
  status: z.enum(['open', 'finalized']),
  createdAt: instantSchema,
  createdUtcOffsetMinutes: utcOffsetSchema,
  finalizedAt: instantSchema.nullable(),
  finalizedUtcOffsetMinutes: utcOffsetSchema.nullable(),
  photoIds: z.array(z.string()),
  baselineInspectionId: z.uuid().nullable(),
});
export type Inspection = Readonly<z.infer<typeof inspectionSchema>>;

const VISIBLE_CHARACTER_PATTERN = /[^\s\u200B-\u200F\u2060]/;

/** The editable fields, as the user types them. */
export const inspectionTextSchema = z.object({
  title: createLimitedTextSchema(MAX_TITLE_LENGTH).regex(
    VISIBLE_CHARACTER_PATTERN,
    { error: 'Enter a title' },
  ),
  locationLabel: createOptionalTextSchema(MAX_LOCATION_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
export type InspectionText = z.input<typeof inspectionTextSchema>;

export function getCreatedTimestamp(inspection: Inspection): Timestamp {
  return {
    instant: inspection.createdAt,
    utcOffsetMinutes: inspection.createdUtcOffsetMinutes,
  };
}

export function getFinalizedTimestamp({
  finalizedAt,
  finalizedUtcOffsetMinutes,
}: Inspection): Timestamp | null {
  if (finalizedAt === null || finalizedUtcOffsetMinutes === null) {
    return null;
  }
  return { instant: finalizedAt, utcOffsetMinutes: finalizedUtcOffsetMinutes };
}
