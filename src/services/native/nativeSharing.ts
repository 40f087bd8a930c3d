import Printer from 'react-native-print';
import Share from 'react-native-share';
import type { Sharing } from '../DeviceServices';
import { convertPathToUri } from './fileUri';

export const nativeSharing: Sharing = {
  // On Android, `path` must be listed in res/xml/share_download_paths.xml.
  async shareFile(path, mimeType) {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  // `print` exists only on the default export, and fails on a `file://` URI.
  async printFile(path, jobName) {
    await Printer.print({ filePath: path, jobName });
  },
};
