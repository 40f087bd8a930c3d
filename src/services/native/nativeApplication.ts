import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import type { Application } from '../DeviceServices';

export const nativeApplication: Application = {
  getVersion,
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  logError(error) {
    // An error can quote a title or a caption, and a release build's console
    // writes to the system log.
    if (__DEV__) {
      console.warn(error);
    }
  },
};
