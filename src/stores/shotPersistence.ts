import { v4 as createUuid } from 'uuid';
import { importOriginal } from '../images/originalFile';
import type { Inspection } from '../models/inspection';
import type { Photo, PhotoFile } from '../models/photo';
import type { Timestamp } from '../models/timestamp';
import {
  getOriginalLocation,
  getPhotoFile,
  resolveFileUri,
} from '../persistence/fileLocations';
import { deleteIfExists } from '../persistence/fileOperations';
import { assertAcceptsPhoto, updateInspection } from './inspectionRules';
import type { StoreDependencies } from './StoreDependencies';

/** A confirmed shot that has no record yet. */
export interface Shot {
  readonly photoFile: PhotoFile;
  readonly tipId: string | null;
  readonly baselinePhotoId: string | null;
  readonly temporaryPath: string;
  readonly timestamp: Timestamp;
}

/** Records that the camera is about to open, and where the photo will go. */
export async function reservePhotoFile(
  { database, deletions }: StoreDependencies,
  inspectionId: string,
): Promise<PhotoFile> {
  const photoFile = getPhotoFile(inspectionId, createUuid());
  await database.runTransaction(async (transaction) => {
    // Reading now reveals an unreadable key before the user takes the shot.
    await transaction.read(database.getPhotoList(inspectionId));
    await transaction.update(database.pendingCapture, () => ({ inspectionId }));
    await deletions.schedule(transaction, [getOriginalLocation(photoFile)]);
  });
  return photoFile;
}

/** Undoes `reservePhotoFile`. Never rejects. */
export async function releasePhotoFile(
  dependencies: StoreDependencies,
  photoFile: PhotoFile,
): Promise<void> {
  await clearPendingCapture(dependencies);
  await dependencies.deletions.run([getOriginalLocation(photoFile)]);
}

/** Never rejects. */
export function clearPendingCapture({
  database,
  services,
}: StoreDependencies): Promise<void> {
  return database
    .runTransaction((transaction) =>
      transaction.update(database.pendingCapture, () => null),
    )
    .catch(services.application.logError);
}

/** Stores the original and commits its record. Safe to retry after failure. */
export async function persistShot(
  { database, deletions, services: { fileSystem } }: StoreDependencies,
  { photoFile, tipId, baselinePhotoId, temporaryPath, timestamp }: Shot,
): Promise<Photo> {
  const originalPath = resolveFileUri(fileSystem, photoFile);
  await deleteIfExists(fileSystem, originalPath);
  const original = await importOriginal(
    fileSystem,
    temporaryPath,
    originalPath,
  );

  return database.runTransaction(async (transaction) => {
    const { id, inspectionId } = photoFile;
    const inspection = await updateInspection(
      transaction,
      database,
      inspectionId,
      (current) => {
        assertAcceptsPhoto(current);
        return { photoIds: [...current.photoIds, id] };
      },
    );
    const photoList = database.getPhotoList(inspectionId);
    const photos = await transaction.read(photoList);
    const photo: Photo = {
      ...photoFile,
      capturedAt: timestamp.instant,
      utcOffsetMinutes: timestamp.utcOffsetMinutes,
      isClockChanged: hasClockMovedBack(timestamp, inspection, photos.at(-1)),
      sha256: original.sha256,
      width: original.width,
      height: original.height,
      tipId,
      caption: null,
      isDamage: false,
      baselinePhotoId,
    };
    await transaction.update(photoList, () => [...photos, photo]);
    await transaction.update(database.pendingCapture, () => null);
    await deletions.cancel(transaction, [getOriginalLocation(photoFile)]);
    return photo;
  });
}

/** Compares instants, so a change of zone alone is no clock change. */
function hasClockMovedBack(
  { instant }: Timestamp,
  inspection: Inspection,
  previousPhoto: Photo | undefined,
): boolean {
  return [inspection.createdAt, previousPhoto?.capturedAt].some(
    (earlierInstant) =>
      earlierInstant !== undefined &&
      Date.parse(instant) < Date.parse(earlierInstant),
  );
}
