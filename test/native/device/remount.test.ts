import { act, screen, waitFor } from '@testing-library/react-native';
import { ImagePicker } from '../support/imageModules';
import {
  createInspection,
  pressButton,
  renderPhoneApp,
  WAIT_OPTIONS,
  waitForPhoto,
} from '../support/phoneApp';

test('a shot is saved when the root view is recreated behind the camera', async () => {
  const confirmShot = ImagePicker.launchCamera.getMockImplementation();
  ImagePicker.launchCamera.mockImplementationOnce(async () => {});
  await renderPhoneApp();
  await createInspection('Blue hatchback');
  await pressButton('Capture');
  await waitFor(
    () => expect(ImagePicker.launchCamera).toHaveBeenCalled(),
    WAIT_OPTIONS,
  );

  await screen.unmount();
  await renderPhoneApp();
  await act(() => confirmShot(...ImagePicker.launchCamera.mock.lastCall));

  await pressButton(/^Blue hatchback/);
  expect(await waitForPhoto()).toBeOnTheScreen();
});
