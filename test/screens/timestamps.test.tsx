import { within } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import { computeSha256 } from '../fakes/fakeFileSystem';
import { getReportPages } from '../fakes/scenarios';
import {
  changeSetting,
  finalizeInspection,
  generateReport,
  getLabel,
  launchOnDetail,
  launchOnPhoto,
  launchWithSeed,
  openInspection,
  openPhoto,
  openTab,
  queryPhotoCells,
} from '../support/appFlows';
import { renderApp } from '../support/renderApp';
import {
  expectNoText,
  expectTexts,
  getVisibleText,
} from '../support/screenAssertions';
import { leaveAndResumeApp, pressBack } from '../support/systemEvents';
import { getRadio, getSwitch, press } from '../support/userActions';

async function captureAt(
  instant: string,
  timeZone: string,
): Promise<FakeDevice> {
  const { device } = await launchOnDetail({ type: 'general' });
  device.clock.setTime(instant, timeZone);
  await press('Capture');
  return device;
}

/** Starts on the inspection, and generates a report on the way. */
async function readFirstPhotoTexts(device: FakeDevice): Promise<{
  thumbnail: string;
  photoDetail: string;
  reportPage: string;
}> {
  const thumbnail = getVisibleText(queryPhotoCells()[0]);
  await openPhoto(0);
  const photoDetail = getVisibleText();
  await pressBack();
  await generateReport();
  return { thumbnail, photoDetail, reportPage: getReportPages(device)[1]! };
}

describe('the capture time', () => {
  test.each([
    ['America/Sao_Paulo', '13:00:00', '-03:00'],
    ['Asia/Kathmandu', '21:45:00', '+05:45'],
    ['UTC', '16:00:00', '+00:00'],
  ])(
    'from %s is the same everywhere after a move to Bogota',
    async (timeZone, time, offset) => {
      const device = await captureAt('2027-03-14T16:00:00Z', timeZone);
      expectTexts(`Saved 14 Mar 2027 ${time}`);
      device.clock.setTime('2027-03-20T08:00:00Z', 'America/Bogota');
      await renderApp(device);
      await openInspection();

      expect(await readFirstPhotoTexts(device)).toEqual({
        thumbnail: `14 Mar 2027 ${time} ${offset}`,
        photoDetail: expect.stringMatching(
          new RegExp(`${time} \\${offset} .*Sunday, 14 Mar 2027`),
        ),
        reportPage: expect.stringContaining(`2027-03-14 ${time} ${offset}`),
      });
    },
  );

  test('in 12 h changes on screens but not in the report', async () => {
    const device = await captureAt('2027-03-14T23:00:05Z', 'Europe/Berlin');
    await pressBack();
    await changeSetting(() => getRadio('12 h'));
    await openInspection();

    expect(await readFirstPhotoTexts(device)).toEqual({
      thumbnail: '15 Mar 2027 12:00:05 AM +01:00',
      photoDetail: expect.stringContaining('12:00:05 AM +01:00'),
      reportPage: expect.stringContaining('2027-03-15 00:00:05 +01:00'),
    });
  });

  test('in 12 h is also on the toast', async () => {
    const { device } = await launchWithSeed({ type: 'general' });
    await changeSetting(() => getRadio('12 h'));
    await openInspection();
    device.clock.setTime('2027-03-14T11:00:00Z');

    await press('Capture');

    expectTexts('Saved 14 Mar 2027 12:00:00 PM');
  });

  test('with the offset off has none on screens or in the report', async () => {
    const { device } = await launchWithSeed({ type: 'general', photoCount: 1 });
    await changeSetting(() => getSwitch('Show UTC offset'));
    await openInspection();

    const texts = await readFirstPhotoTexts(device);

    for (const text of Object.values(texts)) {
      expect(text).toContain('10:42:08');
      expect(text).not.toContain('+01:00');
    }
  });

  test('keeps the true order in the hour that repeats in autumn', async () => {
    const device = await captureAt('2027-10-31T00:50:00Z', 'Europe/Berlin');
    device.clock.setTime('2027-10-31T01:10:00Z');

    await press('Capture');

    expect(queryPhotoCells().map(getLabel)).toEqual([
      'Photo taken 31 Oct 2027 02:50:00 +02:00',
      'Photo taken 31 Oct 2027 02:10:00 +01:00',
    ]);
  });
});

test('the created, finalized and generated times each keep their own offset', async () => {
  const { device } = await launchOnDetail({ type: 'general', photoCount: 1 });
  device.clock.setTime('2027-03-15T16:00:00Z', 'Asia/Kathmandu');
  await finalizeInspection();
  device.clock.setTime('2027-03-16T16:00:00Z', 'America/Sao_Paulo');
  await generateReport();
  device.clock.timeZone = 'Pacific/Auckland';
  await renderApp(device);

  await openInspection();
  expectTexts(
    '14 Mar 2027 10:42:07 +01:00',
    'Finalized 15 Mar 2027 21:45:00 +05:45',
  );
  await pressBack();
  await openTab('Reports');
  expectTexts('Generated 16 Mar 2027 13:00:00 -03:00');
});

describe('a photo earlier than its inspection', () => {
  beforeEach(() => captureAt('2027-03-13T09:00:00Z', 'Europe/Berlin'));

  test('saves with the "clock changed" badge', () => {
    const [cell] = queryPhotoCells();

    expect(within(cell!).getByText('clock changed')).toBeOnTheScreen();
    expect(getLabel(cell!)).toContain('clock changed');
  });

  test('is explained in Photo detail', async () => {
    await openPhoto(0);

    expectTexts('Clock changed', /clock was probably set back/);
  });
});

describe('the original', () => {
  const FILE_CHANGED = 'File changed since capture';

  test('Fingerprint expands to an explanation and the whole SHA-256', async () => {
    const { device, photos } = await launchOnPhoto({ type: 'general' });
    const bytes = device.disk.readFile(device.getFilePath(photos[0]!));

    await press('Fingerprint');

    expectTexts(/Any change to the file gives a different code/);
    expect(getVisibleText().replaceAll(' ', '')).toContain(
      computeSha256(bytes),
    );
  });

  test('is marked once its file no longer matches', async () => {
    const { device, photos } = await launchOnPhoto({ type: 'general' });
    expectNoText(FILE_CHANGED);
    device.disk.writeFile(
      device.getFilePath(photos[0]!),
      device.camera.createShot(),
    );

    await leaveAndResumeApp();

    expectTexts(FILE_CHANGED);
  });

  test('is shared byte for byte, named with its capture time', async () => {
    const { device, photos } = await launchOnPhoto({ type: 'general' });

    await press('Share original');

    expect(device.sharedFiles).toEqual([
      {
        path: expect.stringMatching(/_20270314-104208_UTC\+0100\.jpg$/),
        mimeType: 'image/jpeg',
        bytes: device.disk.readFile(device.getFilePath(photos[0]!)),
      },
    ]);
  });
});
