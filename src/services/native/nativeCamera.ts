import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  type CameraOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {
  check,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Camera, CameraPermission, CameraResult } from '../DeviceServices';
import { convertUriToPath } from './fileUri';

const MAX_EDGE_PIXELS = 4096;

const CAMERA_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  saveToPhotos: false,
  presentationStyle: 'fullScreen',
};

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

/** Android reports both under `errorCode: 'others'`. */
const MISSING_PERMISSION_MESSAGE = 'Manifest.permission.CAMERA';
const MISSING_CAMERA_APP_MESSAGE = 'No Activity found';

export const nativeCamera: Camera = {
  checkPermission: async () =>
    PERMISSION_BY_STATUS[await check(CAMERA_PERMISSION)],
  requestPermission: async () =>
    PERMISSION_BY_STATUS[await request(CAMERA_PERMISSION)],
  openSettings: () => Linking.openSettings(),
  // The caller reads the clock when this resolves, so await nothing else here.
  takePhoto: async () => parseResponse(await launchCamera(CAMERA_OPTIONS)),
};

function parseResponse({
  assets,
  didCancel,
  errorCode,
  errorMessage = '',
}: ImagePickerResponse): CameraResult {
  const uri = assets?.[0]?.uri;
  if (uri) {
    return { status: 'captured', filePath: convertUriToPath(uri) };
  }
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (
    errorCode === 'permission' ||
    errorMessage.includes(MISSING_PERMISSION_MESSAGE)
  ) {
    return { status: 'denied' };
  }
  if (
    errorCode === 'camera_unavailable' ||
    errorMessage.includes(MISSING_CAMERA_APP_MESSAGE)
  ) {
    return { status: 'unavailable' };
  }
  throw new Error(
    `launchCamera returned no asset (errorCode: ${errorCode}, errorMessage: ${errorMessage})`,
  );
}
