import type { PhotoFile } from '../models/photo';
import { COPY_SIZES, type CopySize } from '../models/resizedCopy';
import type { FileSystem } from '../services/DeviceServices';

/**
 * A path relative to one of the app's two private directories. Only relative
 * paths are stored, because iOS moves both directories when the app updates.
 */
export interface FileLocation {
  readonly root: 'documents' | 'cache';
  readonly path: string;
}

const PHOTOS_DIRECTORY: FileLocation = {
  root: 'documents',
  path: 'photos',
};
export const REPORTS_DIRECTORY: FileLocation = {
  root: 'documents',
  path: 'reports',
};
export const COPIES_DIRECTORY: FileLocation = { root: 'cache', path: 'copies' };

export const DATA_DIRECTORIES = [
  PHOTOS_DIRECTORY,
  REPORTS_DIRECTORY,
  COPIES_DIRECTORY,
];

export function joinLocation(
  directory: FileLocation,
  ...names: string[]
): FileLocation {
  return { root: directory.root, path: [directory.path, ...names].join('/') };
}

export function resolveLocation(
  fileSystem: FileSystem,
  { root, path }: FileLocation,
): string {
  const rootDirectory =
    root === 'documents'
      ? fileSystem.documentsDirectory
      : fileSystem.cacheDirectory;
  return `${rootDirectory}/${path}`;
}

/** Returns the absolute path of a photo's original or a report's PDF. */
export function resolveFileUri(
  fileSystem: FileSystem,
  { fileUri }: { readonly fileUri: string },
): string {
  return resolveLocation(fileSystem, { root: 'documents', path: fileUri });
}

export function getOriginalLocation({ fileUri }: PhotoFile): FileLocation {
  return { root: 'documents', path: fileUri };
}

export function getPhotoFile(inspectionId: string, photoId: string): PhotoFile {
  const { path } = joinLocation(
    PHOTOS_DIRECTORY,
    inspectionId,
    `${photoId}.jpg`,
  );
  return { id: photoId, inspectionId, fileUri: path };
}

export function getCopyLocation(
  photo: PhotoFile,
  size: CopySize,
): FileLocation {
  const fileName = `${photo.id}-${size.longEdgePixels}.jpg`;
  return joinLocation(COPIES_DIRECTORY, photo.inspectionId, fileName);
}

/** Holds the renamed duplicate of an original that the user has shared. */
export function getSharedCopyDirectory(photo: PhotoFile): FileLocation {
  return joinLocation(COPIES_DIRECTORY, photo.inspectionId, photo.id);
}

/** One directory a report, so that equal file names cannot collide. */
export function getReportDirectory(reportId: string): FileLocation {
  return joinLocation(REPORTS_DIRECTORY, reportId);
}

export function listPhotoLocations(photo: PhotoFile): FileLocation[] {
  return [
    getOriginalLocation(photo),
    ...Object.values(COPY_SIZES).map((size) => getCopyLocation(photo, size)),
    getSharedCopyDirectory(photo),
  ];
}

export function listInspectionLocations(inspectionId: string): FileLocation[] {
  return [
    joinLocation(PHOTOS_DIRECTORY, inspectionId),
    joinLocation(COPIES_DIRECTORY, inspectionId),
  ];
}
