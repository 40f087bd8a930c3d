import { action, makeObservable, observable, runInAction } from 'mobx';
import { checkOriginal, type OriginalStatus } from '../images/originalFile';
import type { Inspection } from '../models/inspection';
import {
  getCaptureTimestamp,
  type Photo,
  type PhotoFile,
} from '../models/photo';
import { COPY_SIZES } from '../models/resizedCopy';
import {
  getPhotoFile,
  getSharedCopyDirectory,
  joinLocation,
  resolveFileUri,
  resolveLocation,
} from '../persistence/fileLocations';
import {
  createParentDirectory,
  deleteIfExists,
} from '../persistence/fileOperations';
import { createOriginalFileName } from '../report/fileNames';
import type { StoreDependencies } from './StoreDependencies';
import { userMessages } from './userMessages';

export type ThumbnailState =
  | { readonly status: 'loading' | 'missing' | 'failed' }
  | { readonly status: 'ready'; readonly uri: string };

const LOADING_THUMBNAIL: ThumbnailState = { status: 'loading' };

/** What is on disk for each photo: its thumbnail and its original. */
export class PhotoFileStore {
  /** Changes when files may have changed, so that views check them again. */
  revision = 0;

  private readonly thumbnails = observable.map<string, ThumbnailState>([], {
    deep: false,
  });
  private readonly originalStatuses = observable.map<string, OriginalStatus>();

  constructor(private readonly dependencies: StoreDependencies) {
    makeObservable(this, { revision: observable, invalidate: action });
  }

  invalidate(): void {
    this.revision += 1;
  }

  /** Locates an inspection's first photos without loading their records. */
  getFirstPhotoFiles({ id, photoIds }: Inspection, count: number): PhotoFile[] {
    return photoIds.slice(0, count).map((photoId) => getPhotoFile(id, photoId));
  }

  getThumbnail(photoId: string): ThumbnailState {
    return this.thumbnails.get(photoId) ?? LOADING_THUMBNAIL;
  }

  /** Checks that the original exists, and rebuilds a purged thumbnail. */
  async loadThumbnail(photo: PhotoFile): Promise<void> {
    const { resizedCopies, services } = this.dependencies;
    const { fileSystem, application } = services;
    try {
      if (!(await fileSystem.exists(resolveFileUri(fileSystem, photo)))) {
        this.setThumbnail(photo, { status: 'missing' });
        return;
      }
      const path = await resizedCopies.getCopyPath(photo, COPY_SIZES.thumbnail);
      const uri = fileSystem.getImageUri(path);
      this.setThumbnail(photo, { status: 'ready', uri });
    } catch (error) {
      application.logError(error);
      this.setThumbnail(photo, { status: 'failed' });
    }
  }

  /** For a thumbnail whose URI failed to load. */
  reloadThumbnail(photo: PhotoFile): Promise<void> {
    this.setThumbnail(photo, LOADING_THUMBNAIL);
    return this.loadThumbnail(photo);
  }

  getOriginalUri(photo: PhotoFile): string {
    const { fileSystem } = this.dependencies.services;
    return fileSystem.getImageUri(resolveFileUri(fileSystem, photo));
  }

  /** Undefined until `verifyOriginal` has finished. */
  getOriginalStatus(photoId: string): OriginalStatus | undefined {
    return this.originalStatuses.get(photoId);
  }

  /** Hashes the original and compares the result with its record. */
  async verifyOriginal(photo: Photo): Promise<void> {
    const { fileSystem, application } = this.dependencies.services;
    try {
      const status = await checkOriginal(fileSystem, photo);
      runInAction(() => this.originalStatuses.set(photo.id, status));
    } catch (error) {
      application.logError(error);
      runInAction(() => this.originalStatuses.delete(photo.id));
    }
  }

  /** Shares an exact duplicate, because recipients see the name on disk. */
  async shareOriginal(photo: Photo, inspectionTitle: string): Promise<void> {
    const { database, services, toasts } = this.dependencies;
    const { fileSystem, sharing } = services;
    const fileName = createOriginalFileName(
      inspectionTitle,
      getCaptureTimestamp(photo),
    );
    const path = resolveLocation(
      fileSystem,
      joinLocation(getSharedCopyDirectory(photo), fileName),
    );
    try {
      await database.runExclusive(async () => {
        await deleteIfExists(fileSystem, path);
        await createParentDirectory(fileSystem, path);
        await fileSystem.copyFile(resolveFileUri(fileSystem, photo), path);
      });
      await sharing.shareFile(path, 'image/jpeg');
    } catch (error) {
      toasts.reportError(error, userMessages.shareFailed);
    }
  }

  private setThumbnail({ id }: PhotoFile, state: ThumbnailState): void {
    runInAction(() => {
      // A photo's URI is constant, so an equal status is an equal state.
      if (this.getThumbnail(id).status !== state.status) {
        this.thumbnails.set(id, state);
      }
    });
  }
}
