import { z } from 'zod';

/** Stored while the camera is open, to detect a shot lost to process death. */
export const pendingCaptureSchema = z
  .object({ inspectionId: z.uuid() })
  .nullable();
export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

/**
 * A file, directory or storage key to delete. `path` has at least two segments
 * and none starts with a dot, so it can never name a whole data directory.
 */
export const deletionTargetSchema = z.object({
  root: z.enum(['documents', 'cache', 'storage']),
  path: z.string().regex(/^[^/.][^/]*(\/[^/.][^/]*)+$/),
});
export type DeletionTarget = Readonly<z.infer<typeof deletionTargetSchema>>;
