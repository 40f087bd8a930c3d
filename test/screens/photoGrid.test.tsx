import { fireEvent, screen, within } from '@testing-library/react-native';
import type { FakeDevice } from '../fakes/FakeDevice';
import {
  getLabel,
  launchOnDetail,
  launchWithSeed,
  openInspection,
  openPhoto,
  queryPhotoCells,
  TITLE,
} from '../support/appFlows';
import { renderApp, runUntilIdle } from '../support/renderApp';
import {
  getHeaderTitle,
  getImages,
  getImageUris,
} from '../support/screenAssertions';
import { leaveAndResumeApp } from '../support/systemEvents';
import { getSwitch, press } from '../support/userActions';

function isFileOnDisk(device: FakeDevice, uri: string): boolean {
  return device.disk.exists(uri.replace('file://', ''));
}

describe('a grid of 300 photos', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    ({ device } = await launchOnDetail({ photoCount: 300 }));
  });

  test('mounts at most 60 thumbnails at first', () => {
    expect(queryPhotoCells().length).toBeGreaterThan(0);
    expect(getImages().length).toBeLessThanOrEqual(60);
  });

  test('loads only resized copies', () => {
    const directories = getImageUris().map((uri) => uri.split('/copies/')[0]);

    expect(new Set(directories)).toEqual(
      new Set([`file://${device.disk.cacheDirectory}`]),
    );
  });

  test('has Finalize above its first photo', () => {
    const labels = screen.getAllByRole('button').map(getLabel);

    expect(
      labels.slice(0, labels.indexOf(getLabel(queryPhotoCells()[0]!))),
    ).toContain('Finalize');
  });
});

test('editing one photo renders only its own cell again', async () => {
  await launchOnDetail({ photoCount: 6 });
  const cells = queryPhotoCells();
  // A cell's host element gets a new props object each time that it renders.
  const previousProps = cells.map(({ props }) => props);
  await openPhoto(4);

  await press(getSwitch('Mark as damage'));

  expect(
    cells.map(({ props }, index) => props !== previousProps[index]),
  ).toEqual([false, false, false, false, true, false]);
});

describe('after the system clears the cache', () => {
  test.each([
    ['returning to the app', leaveAndResumeApp],
    [
      'an image error',
      () =>
        runUntilIdle(() =>
          fireEvent(getImages(queryPhotoCells()[0])[0]!, 'error'),
        ),
    ],
  ])('%s brings the thumbnail back', async (_name, triggerReload) => {
    const { device } = await launchOnDetail({ type: 'general', photoCount: 1 });
    device.disk.purgeCaches();

    await triggerReload();

    const [uri] = getImageUris(queryPhotoCells()[0]);
    expect(isFileOnDisk(device, uri!)).toBe(true);
  });
});

test('a thumbnail says "File missing" although its resized copy remains', async () => {
  const { device, photos } = await launchWithSeed({
    type: 'general',
    photoCount: 2,
  });
  const [copyUri] = getImageUris();
  device.disk.delete(device.getFilePath(photos[0]!));

  await openInspection();

  const [missingCell, intactCell] = queryPhotoCells();
  expect(isFileOnDisk(device, copyUri!)).toBe(true);
  expect(within(missingCell!).getByText('File missing')).toBeOnTheScreen();
  expect(getImages(missingCell)).toEqual([]);
  expect(getImages(intactCell)).toHaveLength(1);
});

test('no file is missing after the documents directory has moved', async () => {
  const { device } = await launchWithSeed({ type: 'general', photoCount: 1 });
  device.disk.moveContainer();
  await renderApp(device);

  await openInspection();

  const [uri] = getImageUris(queryPhotoCells()[0]);
  expect(isFileOnDisk(device, uri!)).toBe(true);
});

test('the header shows the title once the large one has scrolled away', async () => {
  await launchOnDetail({ type: 'general', photoCount: 6 });
  expect(getHeaderTitle()).toBe('');
  const list = screen.container
    .queryAll(({ type }) => type === 'RCTScrollView')
    .at(-1)!;

  await fireEvent.scroll(list, { nativeEvent: { contentOffset: { y: 200 } } });

  expect(getHeaderTitle()).toBe(TITLE);
});
