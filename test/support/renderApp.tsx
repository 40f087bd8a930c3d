import { act, cleanup, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import type { DeviceServices } from '../../src/services/DeviceServices';
import { FakeDevice } from '../fakes/FakeDevice';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

let currentDevice: FakeDevice;

/** Toasts, animations and list batches advance only when a test says so. */
export function installFakeTimers(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

beforeEach(() => {
  installFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});

afterEach(() => {
  jest.clearAllTimers();
  // React Native's mock components otherwise retain the props of every render.
  jest.clearAllMocks();
});

/**
 * Launches the app and waits until it is idle. A second call is a relaunch, or
 * a remount in the same process if it passes the same `services`.
 */
export async function renderApp(
  device = new FakeDevice(),
  services: DeviceServices = device.launch(),
): Promise<FakeDevice> {
  await cleanup();
  currentDevice = device;
  await runUntilIdle(() => render(<App services={services} />));
  return device;
}

/** Runs `action`, then every render and device call that follows from it. */
export async function runUntilIdle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await currentDevice.waitUntilIdle();
  });
  let callCount: number;
  do {
    callCount = currentDevice.calls.length;
    await act(async () => {
      await currentDevice.waitUntilIdle();
      await jest.advanceTimersByTimeAsync(1);
      await currentDevice.waitUntilIdle();
    });
  } while (currentDevice.calls.length > callCount);
}

export function advanceTimers(milliseconds: number): Promise<void> {
  return runUntilIdle(() => jest.advanceTimersByTime(milliseconds));
}
