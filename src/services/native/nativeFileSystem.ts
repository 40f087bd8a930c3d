import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../DeviceServices';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import { convertPathToUri } from './fileUri';
import { getFreeByteCount } from './getFreeByteCount';

export const nativeFileSystem: FileSystem = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  exists,
  getByteSize: async (path) => (await stat(path)).size,
  readDirectory: async (path) =>
    (await readDir(path)).map((entry) => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      byteSize: entry.size,
    })),
  mkdir: (path) => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  copyFile,
  moveFile,
  unlink,
  readBase64: (path, byteOffset, byteCount) =>
    read(path, byteCount, byteOffset, 'base64'),
  writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
  appendBase64: (path, base64) => appendFile(path, base64, 'base64'),
  computeSha256: (path) => hash(path, 'sha256'),
  getFreeByteCount,
  deleteTemporaryFiles,
  getImageUri: convertPathToUri,
};
