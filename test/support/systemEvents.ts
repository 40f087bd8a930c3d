import { fireEvent } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  BackHandler,
} from 'react-native';
import { runUntilIdle } from './renderApp';
import { queryDialog } from './userActions';

type Listener = (state?: AppStateStatus) => unknown;

/** Returns the live set of listeners that are added to `emitter`. */
function trackListeners(emitter: {
  addEventListener: (eventName: never, listener: never) => unknown;
}): Set<Listener> {
  const listeners = new Set<Listener>();
  jest
    .spyOn(emitter, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return listeners;
}

const appStateListeners = trackListeners(AppState);
const backListeners = trackListeners(BackHandler);
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

export function setAppState(state: AppStateStatus): Promise<void> {
  return runUntilIdle(() =>
    [...appStateListeners].forEach((listener) => listener(state)),
  );
}

export async function leaveAndResumeApp(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

/** Android's back button. An open dialog receives it instead of the app. */
export function pressBack(): Promise<void> {
  const dialog = queryDialog();
  return runUntilIdle(() =>
    dialog
      ? fireEvent(dialog, 'requestClose')
      : [...backListeners].reverse().some((listener) => listener()),
  );
}

/** Everything that a screen reader was asked to say during this test. */
export function getAnnouncements(): string[] {
  return announce.mock.calls.map(([message]) => message);
}
