import { existsSync } from 'node:fs';
import { Linking } from 'react-native';
import { nativeCamera } from '../../../src/services/native/nativeCamera';
import { ImagePicker } from '../support/imageModules';
import { isIos } from '../support/sandbox';
import { RNPermissions } from '../support/systemModules';

function setNextResponse(response: object) {
  ImagePicker.launchCamera.mockImplementationOnce(async (_options, callback) =>
    callback(response),
  );
}

test('takePhoto asks for a JPEG of at most 4096 pixels, outside the gallery', async () => {
  await nativeCamera.takePhoto();

  expect(ImagePicker.launchCamera.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    quality: 0.8,
    maxWidth: 4096,
    maxHeight: 4096,
    saveToPhotos: false,
    includeExtra: false,
    includeBase64: false,
    presentationStyle: 'fullScreen',
  });
});

test('takePhoto returns the path of the captured file', async () => {
  const result = await nativeCamera.takePhoto();

  expect(result.status === 'captured' && existsSync(result.filePath)).toBe(
    true,
  );
});

test("takePhoto percent-decodes the asset's URI", async () => {
  setNextResponse({ assets: [{ uri: 'file:///Jos%C3%A9%20Q/a.jpg' }] });

  expect(await nativeCamera.takePhoto()).toEqual({
    status: 'captured',
    filePath: '/José Q/a.jpg',
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [
    {
      errorCode: 'others',
      errorMessage:
        'This library does not require Manifest.permission.CAMERA, if you add this permission in manifest then you have to obtain the same.',
    },
    'denied',
  ],
  [
    {
      errorCode: 'others',
      errorMessage:
        'No Activity found to handle Intent { act=android.media.action.IMAGE_CAPTURE }',
    },
    'unavailable',
  ],
])('takePhoto maps %j to %s', async (response, status) => {
  setNextResponse(response);

  expect(await nativeCamera.takePhoto()).toEqual({ status });
});

test('takePhoto rejects on any other error', async () => {
  setNextResponse({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(nativeCamera.takePhoto()).rejects.toThrow('Activity error');
});

test("requestPermission names the platform's camera permission", async () => {
  await nativeCamera.requestPermission();

  expect(RNPermissions.request).toHaveBeenCalledWith(
    isIos ? 'ios.permission.CAMERA' : 'android.permission.CAMERA',
  );
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('requestPermission maps %s to %s', async (status, expected) => {
  RNPermissions.request.mockResolvedValueOnce(status);

  expect(await nativeCamera.requestPermission()).toBe(expected);
});

test('checkPermission shows no prompt', async () => {
  RNPermissions.check.mockResolvedValueOnce('blocked');

  expect(await nativeCamera.checkPermission()).toBe('denied');
  expect(RNPermissions.request).not.toHaveBeenCalled();
});

test("openSettings opens the app's page in the system settings", async () => {
  await nativeCamera.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
