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
import {
  assertAcceptsPhoto,
  requireInspection,
  updateInspection,
} from './inspectionRules';
import { RefusedActionError } from './RefusedActionError';
import type { StoreDependencies } from './StoreDependencies';
import { userMessages } from './userMessages';

type StoredOriginal = Pick<Photo, 'sha256' | 'width' | 'height'>;

/** A confirmed shot that has no record yet. */
export interface Shot {
  readonly photoFile: PhotoFile;
  readonly tipId: string | null;
  readonly baselinePhotoId: string | null;
  readonly temporaryPath: string;
  readonly timestamp: Timestamp;
  /** Null until the file is complete in the documents directory. */
  readonly original: StoredOriginal | null;
}

/** Records that the camera is about to open, and where the photo will go. */
export async function reservePhotoFile(
  { database, deletions }: StoreDependencies,
  inspectionId: string,
): Promise<PhotoFile> {
  const photoFile = getPhotoFile(inspectionId, createUuid());
  await database.runTransaction(async (transaction) => {
    const inspections = await transaction.read(database.inspections);
    assertAcceptsPhoto(requireInspection(inspections, inspectionId));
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
  await dependencies.deletions.run([getOriginalLocation(photoFile)]);
  await clearPendingCapture(dependencies);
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

/** Copies the camera's file, replacing what a failed attempt left behind. */
export async function storeOriginal(
  { services: { fileSystem } }: StoreDependencies,
  { photoFile, temporaryPath }: Shot,
): Promise<StoredOriginal> {
  if (!(await fileSystem.exists(temporaryPath))) {
    throw new RefusedActionError(
      `The camera's file ${temporaryPath} does not exist.`,
      userMessages.cameraFailed,
    );
  }
  const originalPath = resolveFileUri(fileSystem, photoFile);
  await deleteIfExists(fileSystem, originalPath);
  return importOriginal(fileSystem, temporaryPath, originalPath);
}

/** Adds the shot's record. Safe to retry after a failure. */
export function commitShot(
  { database, deletions }: StoreDependencies,
  { photoFile, tipId, baselinePhotoId, timestamp }: Shot,
  original: StoredOriginal,
): Promise<Photo> {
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
