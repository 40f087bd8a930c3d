import { z } from 'zod';
import { instantSchema, type Timestamp, utcOffsetSchema } from './timestamp';

export const reportOptionsSchema = z.object({
  includeCaptions: z.boolean(),
  order: z.enum(['time', 'tip']),
  photoSize: z.enum(['email', 'high']),
  layout: z.enum(['single', 'paired']),
});
export type ReportOptions = Readonly<z.infer<typeof reportOptionsSchema>>;

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  includeCaptions: true,
  order: 'time',
  photoSize: 'email',
  layout: 'single',
};

export const reportSchema = reportOptionsSchema.extend({
  id: z.uuid(),
  inspectionId: z.uuid(),
  /** The PDF's path, relative to the documents directory. */
  fileUri: z.string(),
  fileName: z.string(),
  pageCount: z.number(),
  byteSize: z.number(),
  generatedAt: instantSchema,
  generatedUtcOffsetMinutes: utcOffsetSchema,
});
export type Report = Readonly<z.infer<typeof reportSchema>>;

export function getGeneratedTimestamp(report: Report): Timestamp {
  return {
    instant: report.generatedAt,
    utcOffsetMinutes: report.generatedUtcOffsetMinutes,
  };
}
