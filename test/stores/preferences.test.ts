import { launchStores } from '../fakes/scenarios';

let app;

beforeEach(async () => {
  app = await launchStores();
});

async function readSettingsAfterRelaunch() {
  return (await launchStores(app.device)).preferences.settings;
}

test('the defaults are 24 hours with the offset shown', () => {
  expect(app.preferences.settings).toEqual({
    clock24h: true,
    showOffset: true,
  });
});

test('overlapping changes both survive a relaunch', async () => {
  await Promise.all([
    app.preferences.updateSettings({ clock24h: false }),
    app.preferences.updateSettings({ showOffset: false }),
  ]);

  expect(await readSettingsAfterRelaunch()).toEqual({
    clock24h: false,
    showOffset: false,
  });
});

test('a failed write leaves the setting as it was', async () => {
  app.device.faults.failCall('storage.multiSet');

  await app.preferences.updateSettings({ clock24h: false });

  expect(app.preferences.settings.clock24h).toBe(true);
});

test('an undefined value does not invalidate the stored settings', async () => {
  await app.preferences.updateSettings({ clock24h: false });

  await app.preferences.updateSettings({ showOffset: undefined });

  expect(await readSettingsAfterRelaunch()).toEqual({
    clock24h: false,
    showOffset: true,
  });
});
