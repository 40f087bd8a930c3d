import { screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import type { Inspection } from '../../src/models/inspection';
import type { Photo } from '../../src/models/photo';
import { FakeDevice } from '../fakes/FakeDevice';
import { type InspectionSeed, seedInspection } from '../fakes/seedData';
import { renderApp } from './renderApp';
import { readStoredPhotos } from './storedRecords';
import { pressBack } from './systemEvents';
import { enterText, getRadio, press, withinTopLayer } from './userActions';

export const TITLE = 'Blue hatchback handover';

const CARD_LABEL_PATTERN = /, (Open|Finalized)$/;

export interface OpenedInspection {
  readonly device: FakeDevice;
  readonly inspection: Inspection;
  readonly photos: Photo[];
}

/** Stores an inspection and launches the app on the list. */
export async function launchWithSeed(
  seed: InspectionSeed = {},
  device = new FakeDevice(),
): Promise<OpenedInspection> {
  const inspection = seedInspection(device, seed);
  await renderApp(device);
  return { device, inspection, photos: readStoredPhotos(device, inspection) };
}

/** Stores an inspection, launches the app and opens that inspection. */
export async function launchOnDetail(
  seed: InspectionSeed = {},
  device = new FakeDevice(),
): Promise<OpenedInspection> {
  const opened = await launchWithSeed(seed, device);
  await openInspection(opened.inspection.title);
  return opened;
}

/** Like `launchOnDetail`, and then opens the first photo. */
export async function launchOnPhoto(
  seed: InspectionSeed = {},
): Promise<OpenedInspection> {
  const opened = await launchOnDetail({ photoCount: 1, ...seed });
  await openPhoto(0);
  return opened;
}

export function getLabel({ props }: TestInstance): string {
  return props['aria-label'] ?? props.accessibilityLabel;
}

export function queryInspectionCards(): TestInstance[] {
  return screen.queryAllByRole('button', { name: CARD_LABEL_PATTERN });
}

export function getInspectionCard(title = TITLE): TestInstance {
  const card = queryInspectionCards().find((element) =>
    getLabel(element).startsWith(`${title}, `),
  );
  if (!card) {
    throw new Error(`No inspection card has the title "${title}"`);
  }
  return card;
}

export function queryPhotoCells(): TestInstance[] {
  return withinTopLayer().queryAllByRole('button', { name: /^Photo taken / });
}

export function openInspection(title = TITLE): Promise<void> {
  return press(getInspectionCard(title));
}

export function openPhoto(index: number): Promise<void> {
  return press(queryPhotoCells()[index]!);
}

export function openTab(name: 'Inspections' | 'Reports'): Promise<void> {
  return press(name);
}

/** From the list to the new inspection's detail. */
export async function createInspection(
  typeLabel: string,
  title = TITLE,
): Promise<void> {
  await press('New inspection');
  await press(getRadio(typeLabel));
  await enterText('Title', title);
  await press('Create');
}

export async function finalizeInspection(): Promise<void> {
  await press('Finalize');
  await press('Finalize inspection');
}

/** From the inspection's detail to "Report saved". */
export async function generateReport(): Promise<void> {
  await press('Generate report');
  await press('Generate');
}

/** From Photo detail. */
export async function deletePhoto(): Promise<void> {
  await press('Delete');
  await press('Delete photo');
}

/** From the list, through Settings and back. */
export async function changeSetting(
  getControl: () => TestInstance,
): Promise<void> {
  await press('Settings');
  await press(getControl());
  await pressBack();
}

/** From the inspection's detail or from Edit. */
export async function deleteOpenInspection(): Promise<void> {
  await press('Delete this inspection');
  await press('Delete inspection');
}
