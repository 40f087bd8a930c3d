import { createStores } from '../../src/stores/createStores';
import { selectRead } from '../fakes/deviceCalls';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchStores } from '../fakes/scenarios';

test('the first launch is empty and shows no message', async () => {
  const app = await launchStores();

  expect(app.launch.isLoaded).toBe(true);
  expect(app.inspections.newestFirst).toEqual([]);
  expect(app.toasts.current).toBeNull();
});

test('the first launch writes nothing', async () => {
  const { device } = await launchStores();

  expect(device.storedValues.size).toBe(0);
});

test('two calls of launchApp launch once', async () => {
  const device = new FakeDevice();
  const { launch } = createStores(device.launch());

  await Promise.all([launch.launchApp(), launch.launchApp()]);

  expect(device.countCalls(selectRead('inspections'))).toBe(1);
  expect(device.countCalls('fileSystem.deleteTemporaryFiles')).toBe(1);
});

test('a launch deletes the temporary files of earlier runs', async () => {
  const device = new FakeDevice();
  device.disk.writeTemporaryFile('jpg', Buffer.from('left behind'));

  await launchStores(device);

  expect(device.disk.listFiles()).toEqual([]);
});

test('a launch finishes even if every call fails', async () => {
  const device = new FakeDevice();
  device.faults.failEveryCall(() => true);

  const app = await launchStores(device);

  expect(app.launch.isLoaded).toBe(true);
  expect(app.launch.hasUnreadableData).toBe(true);
});
