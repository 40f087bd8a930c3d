import { fromByteArray } from 'base64-js';
import type { Photo } from '../models/photo';
import { resolveFileUri } from '../persistence/fileLocations';
import { createParentDirectory } from '../persistence/fileOperations';
import type { FileSystem } from '../services/DeviceServices';
import { appendRanges } from './byteRanges';
import { createOrientationSegment, getUprightSize } from './exif';
import { findJpegHeader, type JpegHeader, readJpegHeader } from './jpegHeader';
import {
  endsWithEndOfImage,
  getImageDataRanges,
  readImageEndOffset,
  START_OF_IMAGE,
} from './jpegImageData';

export { InvalidJpegError } from './jpegHeader';

export type OriginalStatus = 'intact' | 'changed' | 'missing';

/**
 * Copies a camera file into storage and leaves `sourcePath` in place. The copy
 * is byte-identical unless the source carries GPS. Rejects with
 * `InvalidJpegError` if the source is not a complete JPEG.
 */
export async function importOriginal(
  fileSystem: FileSystem,
  sourcePath: string,
  destinationPath: string,
): Promise<Pick<Photo, 'sha256' | 'width' | 'height'>> {
  const header = await readJpegHeader(fileSystem, sourcePath);
  if (!(await endsWithEndOfImage(fileSystem, header))) {
    // Rejects for a truncated file, and passes one that only has a trailer.
    await readImageEndOffset(fileSystem, header);
  }
  await createParentDirectory(fileSystem, destinationPath);
  if (header.hasGps) {
    await copyWithoutMetadata(fileSystem, header, destinationPath);
  } else {
    await fileSystem.copyFile(sourcePath, destinationPath);
  }
  const sha256 = await fileSystem.computeSha256(destinationPath);
  return { sha256, ...getUprightSize(header) };
}

/**
 * Keeps the compressed pixels and the orientation. All other metadata and any
 * trailer is dropped, because maker notes and video can repeat the position.
 */
async function copyWithoutMetadata(
  fileSystem: FileSystem,
  header: JpegHeader,
  destinationPath: string,
): Promise<void> {
  const endOffset = await readImageEndOffset(fileSystem, header);
  const firstBytes = Uint8Array.of(
    ...START_OF_IMAGE,
    ...createOrientationSegment(header.orientation),
  );
  await fileSystem.writeBase64(destinationPath, fromByteArray(firstBytes));
  await appendRanges(
    fileSystem,
    header.path,
    getImageDataRanges(header, endOffset),
    destinationPath,
  );
}

/**
 * A file that is empty or has no JPEG header counts as missing. A failed read
 * rejects, so that it cannot remove a photo from a report unnoticed.
 */
export async function checkOriginal(
  fileSystem: FileSystem,
  photo: Photo,
): Promise<OriginalStatus> {
  const path = resolveFileUri(fileSystem, photo);
  if (!(await fileSystem.exists(path))) {
    return 'missing';
  }
  if ((await fileSystem.computeSha256(path)) === photo.sha256) {
    return 'intact';
  }
  return (await findJpegHeader(fileSystem, path)) ? 'changed' : 'missing';
}
