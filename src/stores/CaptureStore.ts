import { action, makeObservable, observableRef } from 'mobx';
import { InvalidJpegError } from '../images/originalFile';
import type { Photo, PhotoFile } from '../models/photo';
import { COPY_SIZES } from '../models/resizedCopy';
import { deleteIfExists } from '../persistence/fileOperations';
import type { CameraResult } from '../services/DeviceServices';
import { BYTES_PER_MEGABYTE } from '../utils/quantityFormat';
import { readTimestamp } from '../utils/readTimestamp';
import { formatScreenTimestamp } from '../utils/timestampFormat';
import { assertAcceptsPhoto, requireInspection } from './inspectionRules';
import { assertValidLinks } from './photoRules';
import { RefusedActionError } from './RefusedActionError';
import {
  commitShot,
  releasePhotoFile,
  reservePhotoFile,
  type Shot,
  storeOriginal,
} from './shotPersistence';
import type { StoreDependencies } from './StoreDependencies';
import { userMessages } from './userMessages';

export const MIN_FREE_MEGABYTES = 50;

export interface CaptureRequest {
  readonly inspectionId: string;
  readonly tipId?: string | null;
  readonly baselinePhotoId?: string | null;
}

export type CaptureBlocker = 'denied' | 'unavailable' | 'lowStorage';

export type CaptureState =
  | { readonly status: 'idle' | 'capturing' | 'saving' }
  | { readonly status: 'blocked'; readonly blocker: CaptureBlocker }
  /** The shot keeps its file and its time until it is retried or discarded. */
  | { readonly status: 'unsaved' | 'retrying'; readonly shot: Shot };

/** The capture flow, one shot at a time. */
export class CaptureStore {
  state: CaptureState = { status: 'idle' };

  constructor(private readonly dependencies: StoreDependencies) {
    makeObservable<this, 'setState'>(this, {
      state: observableRef,
      setState: action,
    });
  }

  get isBusy(): boolean {
    return this.state.status !== 'idle' && this.state.status !== 'blocked';
  }

  /** Returns the saved photo, or null if none was saved. */
  async capturePhoto(request: CaptureRequest): Promise<Photo | null> {
    if (this.isBusy) {
      return null;
    }
    this.setState({ status: 'capturing' });
    // The last photo's "Saved" must not read as the result of this one.
    this.dependencies.toasts.dismiss();
    try {
      const blocker = await this.findBlocker(request);
      if (blocker) {
        this.setState({ status: 'blocked', blocker });
        return null;
      }
      const photoFile = await reservePhotoFile(
        this.dependencies,
        request.inspectionId,
      );
      return await this.takeShot(request, photoFile);
    } catch (error) {
      this.dependencies.toasts.reportError(error, userMessages.saveFailed);
      this.setState({ status: 'idle' });
      return null;
    }
  }

  async retryUnsavedShot(): Promise<Photo | null> {
    if (this.state.status !== 'unsaved') {
      return null;
    }
    const { shot } = this.state;
    this.setState({ status: 'retrying', shot });
    return this.saveShot(shot);
  }

  async discardUnsavedShot(): Promise<void> {
    if (this.state.status === 'unsaved') {
      await this.discardShot(this.state.shot);
    }
  }

  dismissBlocker(): void {
    if (this.state.status === 'blocked') {
      this.setState({ status: 'idle' });
    }
  }

  async openSettings(): Promise<void> {
    const { services, toasts } = this.dependencies;
    try {
      await services.camera.openSettings();
    } catch (error) {
      this.dismissBlocker();
      toasts.reportError(error, userMessages.openSettingsFailed);
    }
  }

  /** Closes the permission panel if the user has allowed the camera since. */
  async recheckPermission(): Promise<void> {
    if (this.state.status !== 'blocked' || this.state.blocker !== 'denied') {
      return;
    }
    const { camera, application } = this.dependencies.services;
    const permission = await camera
      .checkPermission()
      .catch(application.logError);
    if (permission === 'granted') {
      this.dismissBlocker();
    }
  }

  private async findBlocker(
    request: CaptureRequest,
  ): Promise<CaptureBlocker | null> {
    const { database, services } = this.dependencies;
    const inspections = database.inspections.value;
    const inspection = requireInspection(inspections, request.inspectionId);
    assertAcceptsPhoto(inspection);
    assertValidLinks(inspection, inspections, request);

    const freeByteCount = await services.fileSystem.getFreeByteCount();
    if (
      freeByteCount !== null &&
      freeByteCount < MIN_FREE_MEGABYTES * BYTES_PER_MEGABYTE
    ) {
      return 'lowStorage';
    }
    const permission = await services.camera.requestPermission();
    return permission === 'granted' ? null : permission;
  }

  private async takeShot(
    { tipId = null, baselinePhotoId = null }: CaptureRequest,
    photoFile: PhotoFile,
  ): Promise<Photo | null> {
    const { services, toasts } = this.dependencies;
    let result: CameraResult;
    try {
      result = await services.camera.takePhoto();
    } catch (error) {
      toasts.reportError(error, userMessages.cameraFailed);
      result = { status: 'cancelled' };
    }

    if (result.status === 'captured') {
      // No await may come between the camera's result and this clock reading.
      const timestamp = readTimestamp(services.clock);
      const temporaryPath = result.filePath;
      this.setState({ status: 'saving' });
      return this.saveShot({
        photoFile,
        tipId,
        baselinePhotoId,
        temporaryPath,
        timestamp,
        original: null,
      });
    }

    await releasePhotoFile(this.dependencies, photoFile);
    this.setState(
      result.status === 'cancelled'
        ? { status: 'idle' }
        : { status: 'blocked', blocker: result.status },
    );
    return null;
  }

  private async saveShot(shot: Shot): Promise<Photo | null> {
    const { database, services, toasts } = this.dependencies;
    // A retry reuses a stored original: the camera's file may be purged by then.
    let { original } = shot;
    let photo: Photo;
    try {
      original ??= await storeOriginal(this.dependencies, shot);
      photo = await commitShot(this.dependencies, shot, original);
    } catch (error) {
      const isPermanent =
        error instanceof RefusedActionError ||
        error instanceof InvalidJpegError;
      if (isPermanent) {
        toasts.reportError(error, userMessages.cameraFailed);
        await this.discardShot(shot);
      } else {
        services.application.logError(error);
        this.setState({ status: 'unsaved', shot: { ...shot, original } });
      }
      return null;
    }

    const settings = { ...database.settings.value, showOffset: false };
    toasts.showSuccess(
      `Saved ${formatScreenTimestamp(shot.timestamp, settings)}`,
    );
    await this.deleteTemporaryFile(shot);
    this.setState({ status: 'idle' });
    this.prepareCopies(photo).catch(services.application.logError);
    return photo;
  }

  private async discardShot(shot: Shot): Promise<void> {
    this.setState({ status: 'saving' });
    await this.deleteTemporaryFile(shot);
    await releasePhotoFile(this.dependencies, shot.photoFile);
    this.setState({ status: 'idle' });
  }

  private deleteTemporaryFile({ temporaryPath }: Shot): Promise<void> {
    const { fileSystem, application } = this.dependencies.services;
    return deleteIfExists(fileSystem, temporaryPath).catch(
      application.logError,
    );
  }

  private async prepareCopies(photo: Photo): Promise<void> {
    const { resizedCopies } = this.dependencies;
    await resizedCopies.getCopyPath(photo, COPY_SIZES.thumbnail);
    await resizedCopies.getCopyPath(photo, COPY_SIZES.standard);
  }

  private setState(state: CaptureState): void {
    this.state = state;
  }
}
