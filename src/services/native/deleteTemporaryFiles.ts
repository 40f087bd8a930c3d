import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** The name of react-native-html-to-pdf's output on Android. */
const ANDROID_PDF_NAME_PATTERN = /^PDF_.+\.pdf$/;

/** The names that the libraries give to their output. */
const TEMPORARY_NAME_PATTERNS = [
  // react-native-image-picker on Android.
  /^rn_image_picker_lib_temp_/,
  ANDROID_PDF_NAME_PATTERN,
  // Both libraries on iOS, where each name starts with a UUID.
  /^[0-9A-F-]{36,}\.(jpg|pdf)$/,
  // image-editor: a file name prefix on Android and a directory on iOS.
  /^ReactNative_cropped_image_/,
];

/** Leaves the resized copies and the operating system's own caches alone. */
export function deleteTemporaryFiles(): Promise<void> {
  return deleteMatchingFiles(TEMPORARY_NAME_PATTERNS);
}

/** A failed render leaves a partial file on Android, and does not name it. */
export function deletePartialPdfs(): Promise<void> {
  return deleteMatchingFiles([ANDROID_PDF_NAME_PATTERN]);
}

async function deleteMatchingFiles(patterns: RegExp[]): Promise<void> {
  // The two paths are equal on Android.
  const directories = new Set([TemporaryDirectoryPath, CachesDirectoryPath]);
  for (const directory of directories) {
    for (const { name, path } of await readDir(directory)) {
      if (patterns.some((pattern) => pattern.test(name))) {
        await unlink(path);
      }
    }
  }
}
