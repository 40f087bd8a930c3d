import type { Inspection } from '../../src/models/inspection';
import type { Photo } from '../../src/models/photo';
import type { FakeDevice } from '../fakes/FakeDevice';

export function readStoredPhotos(
  device: FakeDevice,
  { id }: Pick<Inspection, 'id'>,
): Photo[] {
  return JSON.parse(device.storedValues.get(`photos/${id}`) ?? '[]');
}

export function readStoredRecords<StoredRecord>(
  device: FakeDevice,
  key: 'inspections' | 'reports',
): StoredRecord[] {
  return JSON.parse(device.storedValues.get(key) ?? '[]');
}

/** Replaces an inspection's photo records, for the next launch. */
export function storePhotos(
  device: FakeDevice,
  { id }: Pick<Inspection, 'id'>,
  photos: readonly Photo[],
): void {
  device.storedValues.set(`photos/${id}`, JSON.stringify(photos));
}
