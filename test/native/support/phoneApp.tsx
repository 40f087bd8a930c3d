import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { listFiles } from './projectFiles';
import { sandbox } from './sandbox';

/** The fakes use the real disk and encode real JPEGs, so timers are real too. */
export const WAIT_OPTIONS = { timeout: 20_000 };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [registeredName, getComponent] = registerComponent.mock.lastCall;
const PhoneApp = getComponent();

export const appName = registeredName;

/** As on a phone, a second call is a remount that keeps the services. */
export async function renderPhoneApp() {
  await render(<PhoneApp />);
}

/** A tab has the role `button` on iOS and `tab` on Android. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(
    await screen.findByRole(
      /^(button|tab)$/,
      { name, disabled: false },
      WAIT_OPTIONS,
    ),
  );
}

export async function createInspection(title: string) {
  await pressButton('New inspection');
  await fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await pressButton('Create');
}

/** Returns the photo's cell once its thumbnail and its report copy exist. */
export async function waitForPhoto() {
  await waitFor(
    () =>
      expect(listFiles(`${sandbox.cache}/copies`, /\.jpg$/)).toHaveLength(2),
    WAIT_OPTIONS,
  );
  return screen.findByRole('button', { name: /^Photo taken/ }, WAIT_OPTIONS);
}

export async function generateReport() {
  await pressButton('Generate report');
  await pressButton('Generate');
  await screen.findByText('Report saved', {}, WAIT_OPTIONS);
}
