import pLimit from 'p-limit';
import type { PhotoFile } from '../models/photo';
import { COPY_SIZES, type CopySize } from '../models/resizedCopy';
import {
  getCopyLocation,
  resolveFileUri,
  resolveLocation,
} from '../persistence/fileLocations';
import {
  createParentDirectory,
  deleteIfExists,
} from '../persistence/fileOperations';
import type { DeviceServices } from '../services/DeviceServices';
import { getCopyScale } from './copyScale';
import { getUprightSize } from './exif';
import {
  findJpegHeader,
  InvalidJpegError,
  type JpegHeader,
  readJpegHeader,
} from './jpegHeader';
import { endsWithEndOfImage } from './jpegImageData';

/** A resize can hold a decoded 4096 px original, about 50 MB, in memory. */
export const MAX_CONCURRENT_RESIZE_COUNT = 2;

type RunExclusive = <T>(task: () => Promise<T>) => Promise<T>;

/** Makes resized copies on demand and keeps them in the cache directory. */
export class ResizedCopyCache {
  private readonly limitResizes = pLimit(MAX_CONCURRENT_RESIZE_COUNT);
  private readonly pendingCopiesByPath = new Map<string, Promise<JpegHeader>>();

  /**
   * `runExclusive` is the lock under which deletions run. No method of this
   * class may be awaited while that lock is held.
   */
  constructor(
    private readonly services: Pick<
      DeviceServices,
      'fileSystem' | 'imageResizer'
    >,
    private readonly runExclusive: RunExclusive,
  ) {}

  async getCopyPath(photo: PhotoFile, size: CopySize): Promise<string> {
    return (await this.getCopy(photo, size)).path;
  }

  /** Makes the copy if it is absent, truncated or not a JPEG. */
  getCopy(photo: PhotoFile, size: CopySize): Promise<JpegHeader> {
    const path = this.resolveCopyPath(photo, size);
    let copy = this.pendingCopiesByPath.get(path);
    if (copy === undefined) {
      copy = this.findOrCreateCopy(photo, size, path).finally(() =>
        this.pendingCopiesByPath.delete(path),
      );
      this.pendingCopiesByPath.set(path, copy);
    }
    return copy;
  }

  /**
   * Resizes the original as it is now, without reading or writing the cache.
   * The copy is deleted when `task` settles.
   */
  withTemporaryCopy<T>(
    photo: PhotoFile,
    size: CopySize,
    task: (copy: JpegHeader) => Promise<T>,
  ): Promise<T> {
    const sourcePath = resolveFileUri(this.services.fileSystem, photo);
    return this.withResizedFile(sourcePath, size, task);
  }

  private resolveCopyPath(photo: PhotoFile, size: CopySize): string {
    return resolveLocation(
      this.services.fileSystem,
      getCopyLocation(photo, size),
    );
  }

  private async findOrCreateCopy(
    photo: PhotoFile,
    size: CopySize,
    path: string,
  ): Promise<JpegHeader> {
    const cachedCopy = await this.findCompleteJpeg(path);
    if (cachedCopy !== null) {
      return cachedCopy;
    }
    const sourcePath = await this.selectSourcePath(photo, size);
    return this.withResizedFile(sourcePath, size, async (copy) => {
      await this.runExclusive(() => this.storeCopy(photo, copy.path, path));
      return { ...copy, path };
    });
  }

  /** Prefers the 1600 px copy, which has a sixth of a 12 MP original's pixels. */
  private async selectSourcePath(
    photo: PhotoFile,
    size: CopySize,
  ): Promise<string> {
    const { standard } = COPY_SIZES;
    const standardCopy =
      size.longEdgePixels < standard.longEdgePixels
        ? await this.findCompleteJpeg(this.resolveCopyPath(photo, standard))
        : null;
    return (
      standardCopy?.path ?? resolveFileUri(this.services.fileSystem, photo)
    );
  }

  private async withResizedFile<T>(
    sourcePath: string,
    size: CopySize,
    task: (copy: JpegHeader) => Promise<T>,
  ): Promise<T> {
    const path = await this.limitResizes(() =>
      this.resizeFile(sourcePath, size),
    );
    try {
      const copy = await this.findCompleteJpeg(path);
      if (copy === null) {
        throw new InvalidJpegError(path, 'the resizer output is incomplete');
      }
      return await task(copy);
    } finally {
      await deleteIfExists(this.services.fileSystem, path);
    }
  }

  private async findCompleteJpeg(path: string): Promise<JpegHeader | null> {
    const { fileSystem } = this.services;
    if (!(await fileSystem.exists(path))) {
      return null;
    }
    const header = await findJpegHeader(fileSystem, path);
    return header !== null && (await endsWithEndOfImage(fileSystem, header))
      ? header
      : null;
  }

  private async resizeFile(
    sourcePath: string,
    size: CopySize,
  ): Promise<string> {
    const { fileSystem, imageResizer } = this.services;
    const source = await readJpegHeader(fileSystem, sourcePath);
    return imageResizer.resizeImage({
      sourcePath,
      storedWidth: source.storedWidth,
      storedHeight: source.storedHeight,
      orientation: source.orientation,
      scale: getCopyScale(getUprightSize(source), size),
      quality: size.quality,
    });
  }

  private async storeCopy(
    photo: PhotoFile,
    temporaryPath: string,
    path: string,
  ): Promise<void> {
    const { fileSystem } = this.services;
    if (!(await fileSystem.exists(resolveFileUri(fileSystem, photo)))) {
      throw new Error(`${photo.fileUri} was deleted during its resize`);
    }
    await createParentDirectory(fileSystem, path);
    await deleteIfExists(fileSystem, path);
    await fileSystem.moveFile(temporaryPath, path);
  }
}
