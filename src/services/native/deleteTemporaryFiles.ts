import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** The names that the libraries give to their output. */
const TEMPORARY_NAME_PATTERNS = [
  // react-native-image-picker on Android.
  /^rn_image_picker_lib_temp_/,
  // react-native-html-to-pdf on Android.
  /^PDF_.+\.pdf$/,
  // Both libraries on iOS, where each name starts with a UUID.
  /^[0-9A-F-]{36,}\.(jpg|pdf)$/,
  // image-editor: a file name prefix on Android and a directory on iOS.
  /^ReactNative_cropped_image_/,
];

/** Leaves the resized copies and the operating system's own caches alone. */
export async function deleteTemporaryFiles(): Promise<void> {
  // The two paths are equal on Android.
  const directories = new Set([TemporaryDirectoryPath, CachesDirectoryPath]);
  for (const directory of directories) {
    for (const { name, path } of await readDir(directory)) {
      if (TEMPORARY_NAME_PATTERNS.some((pattern) => pattern.test(name))) {
        await unlink(path);
      }
    }
  }
}
