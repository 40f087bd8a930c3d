import {
  type Photo,
  type PhotoAnnotation,
  photoAnnotationSchema,
} from '../models/photo';
import { listPhotoLocations } from '../persistence/fileLocations';
import { commitChange, commitDeletion } from './commitChange';
import {
  assertOpen,
  requireInspection,
  updateInspection,
} from './inspectionRules';
import { assertValidLinks } from './photoRules';
import type { StoreDependencies } from './StoreDependencies';
import { userMessages } from './userMessages';

type PhotoReference = Pick<Photo, 'id' | 'inspectionId'>;

/** Photo records. An inspection's records load when it is first opened. */
export class PhotoStore {
  constructor(private readonly dependencies: StoreDependencies) {}

  /** In capture sequence. Empty until `loadPhotos` has finished. */
  getPhotos(inspectionId: string): readonly Photo[] {
    return this.dependencies.database.getPhotoList(inspectionId).value;
  }

  getLoadStatus(inspectionId: string): 'unloaded' | 'loaded' | 'unreadable' {
    return this.dependencies.database.getPhotoList(inspectionId).status;
  }

  async loadPhotos(inspectionId: string): Promise<void> {
    const { database, toasts } = this.dependencies;
    const photoList = database.getPhotoList(inspectionId);
    if (photoList.status === 'loaded') {
      return;
    }
    try {
      await database.load(photoList);
      if (photoList.invalidText !== null) {
        toasts.showError(userMessages.readFailed);
      }
    } catch (error) {
      toasts.reportError(error, userMessages.readFailed);
    }
  }

  /** The only way to change a photo. Allowed on a finalized inspection too. */
  annotatePhoto(
    { id, inspectionId }: PhotoReference,
    annotation: PhotoAnnotation,
  ): Promise<boolean> {
    const { database } = this.dependencies;
    return commitChange(this.dependencies, async (transaction) => {
      const change = omitUndefined(photoAnnotationSchema.parse(annotation));
      const inspections = await transaction.read(database.inspections);
      const inspection = requireInspection(inspections, inspectionId);
      assertValidLinks(inspection, inspections, annotation);
      await transaction.update(database.getPhotoList(inspectionId), (photos) =>
        photos.map((photo) =>
          photo.id === id ? { ...photo, ...change } : photo,
        ),
      );
    });
  }

  deletePhoto({ id, inspectionId }: PhotoReference): Promise<boolean> {
    const { database } = this.dependencies;
    return commitDeletion(this.dependencies, async (transaction) => {
      await updateInspection(
        transaction,
        database,
        inspectionId,
        (inspection) => {
          assertOpen(inspection);
          return {
            photoIds: inspection.photoIds.filter((photoId) => photoId !== id),
          };
        },
      );
      const photoList = database.getPhotoList(inspectionId);
      const photos = await transaction.read(photoList);
      const deletedPhoto = photos.find((photo) => photo.id === id);
      await transaction.update(photoList, () =>
        photos.filter((photo) => photo !== deletedPhoto),
      );
      return deletedPhoto ? listPhotoLocations(deletedPhoto) : [];
    });
  }
}

/** An explicit `undefined` would erase a stored field and void its record. */
function omitUndefined<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Partial<Fields>;
}
