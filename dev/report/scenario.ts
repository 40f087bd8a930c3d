import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { getTips } from '../../src/data/tipCatalog';
import {
  inspectionTextSchema,
  inspectionTypeSchema,
  MAX_PHOTO_COUNT,
} from '../../src/models/inspection';
import { photoAnnotationSchema } from '../../src/models/photo';
import { reportOptionsSchema } from '../../src/models/report';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format();
    return true;
  } catch {
    return false;
  }
}

const clockSettingSchema = z.strictObject({
  // RFC 3339 allows a space in place of the "T".
  instant: z
    .string()
    .overwrite((text) => text.replace(' ', 'T'))
    .pipe(
      z.iso.datetime({
        offset: true,
        error: ({ input }) =>
          `Expected an ISO 8601 time with an offset, such as "2027-03-14T09:40:00Z", got ${JSON.stringify(input)}`,
      }),
    ),
  timeZone: z.string().refine(isTimeZone, {
    error: ({ input }) => `Unknown IANA time zone ${JSON.stringify(input)}`,
  }),
});
export type ClockSetting = z.infer<typeof clockSettingSchema>;

const photoSchema = z.strictObject({
  filePath: z.string().min(1),
  capturedAt: clockSettingSchema,
  tipId: z.string().nullish(),
  caption: photoAnnotationSchema.shape.caption.nullish(),
  isDamage: z.boolean().optional(),
});
export type ScenarioPhoto = z.infer<typeof photoSchema>;

const scenarioSchema = z
  .strictObject({
    type: inspectionTypeSchema,
    title: inspectionTextSchema.shape.title,
    locationLabel: inspectionTextSchema.shape.locationLabel.nullish(),
    note: inspectionTextSchema.shape.note.nullish(),
    createdAt: clockSettingSchema,
    photos: z
      .array(photoSchema)
      .min(1, { error: 'Add at least one photo first' })
      .max(MAX_PHOTO_COUNT),
    generatedAt: clockSettingSchema,
    options: reportOptionsSchema.partial().strict().nullish(),
  })
  .superRefine(({ type, photos }, context) => {
    const tipIds = getTips(type).map(({ id }) => id);
    photos.forEach(({ tipId }, index) => {
      if (typeof tipId === 'string' && !tipIds.includes(tipId)) {
        context.addIssue({
          code: 'custom',
          path: ['photos', index, 'tipId'],
          message: `"${tipId}" is not a tip of type "${type}". Its tips: ${tipIds.join(', ') || 'none'}`,
        });
      }
    });
  });
export type Scenario = z.infer<typeof scenarioSchema>;

export async function readScenario(path: string): Promise<Scenario> {
  const bytes = await readFile(path);
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`${path} is not valid JSON in UTF-8`, { cause: error });
  }
  const result = scenarioSchema.safeParse(json);
  if (!result.success) {
    throw new Error(
      `${path} is not a valid scenario\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
