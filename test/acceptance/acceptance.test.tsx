import { screen, within } from '@testing-library/react-native';
import { getTips } from '../../src/data/tipCatalog';
import { FakeDevice } from '../fakes/FakeDevice';
import { seedInspection } from '../fakes/seedData';
import {
  createInspection,
  finalizeInspection,
  generateReport,
  getInspectionCard,
  getLabel,
  launchOnDetail,
  openInspection,
  openPhoto,
  openTab,
  queryInspectionCards,
  queryPhotoCells,
} from '../support/appFlows';
import { renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/storedRecords';
import { pressBack } from '../support/systemEvents';
import {
  getButton,
  performAccessibilityAction,
  press,
  queryButton,
  queryDialog,
} from '../support/userActions';
import { readSharedPdf, setUpChromiumRenderer } from './realPdf';

test('1. first launch shows the empty list and no sign-in', async () => {
  await renderApp();

  expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
  expect(getButton('New inspection')).toBeEnabled();
  expect(screen.queryByText(/sign.?(in|up)|log.?in/i)).toBeNull();
  expect(queryDialog()).toBeNull();
});

test('2. a new vehicle inspection shows its checklist and 0 photos', async () => {
  await renderApp();

  await createInspection('Vehicle', 'Blue hatchback handover');

  expect(
    screen.getByRole('heading', { name: 'Blue hatchback handover' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Vehicle · 0 photos')).toBeOnTheScreen();
  for (const { text } of getTips('vehicle')) {
    expect(getButton(`${text}, 0 photos`)).toBeOnTheScreen();
  }
});

test('3. the thumbnail and Photo detail show the capture time to the second', async () => {
  const { device } = await launchOnDetail();
  device.clock.setTime('2027-03-14T09:42:31Z', 'Europe/Berlin');

  await press('Capture');

  const [cell] = queryPhotoCells();
  expect(within(cell!).getByText('10:42:31 +01:00')).toBeOnTheScreen();
  await press(cell!);
  expect(screen.getByText('10:42:31')).toBeOnTheScreen();
});

test('4. Capture for this tip gives the tip a tick and a count of 1', async () => {
  await launchOnDetail({ type: 'house' });

  await press('Capture for this tip: Faucet leaks and drips');

  const row = getButton('Faucet leaks and drips, 1 photo, done');
  expect(within(row).getByText('1 photo')).toBeOnTheScreen();
});

test('5. 3 photos give a 4-page PDF with their timestamps, and the share sheet', async () => {
  const device = new FakeDevice();
  seedInspection(device, { photoCount: 3 });
  const { services, finishRender } = setUpChromiumRenderer(device);
  await renderApp(device, services);
  await openInspection();

  await generateReport();
  await finishRender();

  expect(device.sharedFiles).toMatchObject([
    {
      path: expect.stringMatching(
        /\/blue-hatchback-handover_20270314-1042\.pdf$/,
      ),
      mimeType: 'application/pdf',
    },
  ]);
  const { pages } = await readSharedPdf(device);
  expect(pages).toMatchObject([
    { text: expect.stringContaining('Blue hatchback handover') },
    ...['10:42:08', '10:42:09', '10:42:10'].map((time) => ({
      text: expect.stringContaining(`2027-03-14 ${time} +01:00`),
      images: [expect.anything()],
    })),
  ]);
});

test('6. a report of 0 photos is blocked', async () => {
  const { device } = await launchOnDetail();

  await press('Generate report');

  expect(screen.getByText('Add at least one photo first')).toBeOnTheScreen();
  expect(queryButton('Generate')).toBeNull();
  expect(readStoredRecords(device, 'reports')).toEqual([]);
});

test('7. finalizing hides Capture and photo Delete, and Generate still works', async () => {
  const { device } = await launchOnDetail({ photoCount: 2 });

  await finalizeInspection();

  expect(queryButton(/^Capture|^One more|marker/)).toBeNull();
  await openPhoto(0);
  expect(getButton('Share original')).toBeOnTheScreen();
  expect(queryButton('Delete')).toBeNull();
  await pressBack();
  await generateReport();
  expect(screen.getByText('Report saved')).toBeOnTheScreen();
  expect(device.sharedFiles).toHaveLength(1);
});

test('8. a denied camera shows the explanation with Open settings', async () => {
  const { device } = await launchOnDetail();
  device.camera.permission = 'denied';

  await press('Capture');
  await press('Open settings');

  expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
  expect(device.countCalls('camera.openSettings')).toBe(1);
  expect(device.loggedErrors).toEqual([]);
});

describe('with the network globals trapped', () => {
  const useNetwork = jest.fn(() => {
    throw new Error('The network is unavailable');
  });
  const { fetch, XMLHttpRequest, WebSocket, EventSource } = globalThis;
  const networkGlobals = { fetch, XMLHttpRequest, WebSocket, EventSource };

  beforeEach(() => {
    for (const name of Object.keys(networkGlobals)) {
      Object.assign(globalThis, { [name]: useNetwork });
    }
  });

  afterEach(() => {
    Object.assign(globalThis, networkGlobals);
  });

  test('9. creating, capturing and generating work offline', async () => {
    const device = await renderApp();

    await createInspection('General');
    await press('Capture');
    await generateReport();

    expect(screen.getByText('Report saved')).toBeOnTheScreen();
    expect(device.renderRequests[0]?.html).not.toMatch(/(src|href)="http/);
    expect(useNetwork).not.toHaveBeenCalled();
  });
});

test('10. deleting an inspection removes it from both tabs, with its files', async () => {
  const { device } = await launchOnDetail({ photoCount: 2 });
  await generateReport();
  await press('View reports');
  await openTab('Inspections');

  await performAccessibilityAction(getInspectionCard(), 'delete');
  expect(screen.getByText(/its 2 photos and 1 report\./)).toBeOnTheScreen();
  await press('Delete inspection');

  expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
  await openTab('Reports');
  expect(
    screen.getByText('Reports you generate appear here'),
  ).toBeOnTheScreen();
  expect(device.disk.listFiles()).toEqual([]);
});

test('11. inspections, photos and reports are unchanged after a relaunch', async () => {
  /** Starts and ends on the Reports tab. */
  async function readRecordLabels(): Promise<string[]> {
    const labels = [getLabel(getButton(/^Report of /))];
    await openTab('Inspections');
    labels.push(...queryInspectionCards().map(getLabel));
    await openInspection();
    return [...labels, ...queryPhotoCells().map(getLabel)];
  }
  const device = await renderApp();
  await createInspection('Vehicle');
  await press('Capture for this tip: Tire tread');
  await generateReport();
  await press('View reports');
  const labels = await readRecordLabels();
  const filePaths = device.disk.listFiles();

  await renderApp(device);
  await openTab('Reports');

  expect(labels).toHaveLength(3);
  expect(await readRecordLabels()).toEqual(labels);
  expect(device.disk.listFiles()).toEqual(filePaths);
});
