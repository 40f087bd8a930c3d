import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path/posix';
import { getTips } from '../../src/data/tipCatalog';
import type { Inspection } from '../../src/models/inspection';
import type { Photo } from '../../src/models/photo';
import { SCHEMA_VERSION } from '../../src/persistence/Database';
import { getPhotoFile } from '../../src/persistence/fileLocations';
import { readTimestamp } from '../../src/utils/readTimestamp';
import type { FakeDevice } from './FakeDevice';
import { computeSha256 } from './fakeFileSystem';

export interface InspectionSeed extends Partial<
  Pick<
    Inspection,
    'type' | 'title' | 'locationLabel' | 'note' | 'baselineInspectionId'
  >
> {
  readonly photoCount?: number;
  /** The caption of every photo. */
  readonly caption?: string;
}

/**
 * Adds open inspections and their originals directly to `device`, which is
 * much faster than capturing. The photos cycle through the tips of their type,
 * one second apart. Call it before the launch that should see the data.
 */
export function seedInspections(
  device: FakeDevice,
  seeds: readonly InspectionSeed[],
): Inspection[] {
  const { storedValues } = device;
  const inspections = seeds.map((seed) => createSeededInspection(device, seed));
  const existing = JSON.parse(storedValues.get('inspections') ?? '[]');
  storedValues.set(
    'inspections',
    JSON.stringify([...existing, ...inspections]),
  );
  storedValues.set('schemaVersion', String(SCHEMA_VERSION));
  return inspections;
}

export function seedInspection(
  device: FakeDevice,
  seed: InspectionSeed = {},
): Inspection {
  return seedInspections(device, [seed])[0]!;
}

function createSeededInspection(
  device: FakeDevice,
  { photoCount = 0, caption, type = 'vehicle', ...fields }: InspectionSeed,
): Inspection {
  const id = randomUUID();
  const { instant, utcOffsetMinutes } = readTimestamp(device.clock);
  const tips = getTips(type);
  const photos = Array.from({ length: photoCount }, (_, index): Photo => {
    const photoFile = getPhotoFile(id, randomUUID());
    const path = device.getFilePath(photoFile);
    const bytes = device.camera.createShot({ width: 64, height: 48 });
    device.disk.createDirectory(dirname(path));
    device.disk.writeFile(path, bytes);
    device.clock.advanceSeconds(1);
    return {
      ...photoFile,
      capturedAt: new Date(device.clock.getEpochMilliseconds()).toISOString(),
      utcOffsetMinutes,
      isClockChanged: false,
      sha256: computeSha256(bytes),
      width: 64,
      height: 48,
      tipId: tips[index % tips.length]?.id ?? null,
      caption: caption ?? null,
      isDamage: false,
      baselinePhotoId: null,
    };
  });
  device.storedValues.set(`photos/${id}`, JSON.stringify(photos));
  return {
    id,
    type,
    title: 'Blue hatchback handover',
    locationLabel: null,
    note: null,
    status: 'open',
    createdAt: instant,
    createdUtcOffsetMinutes: utcOffsetMinutes,
    finalizedAt: null,
    finalizedUtcOffsetMinutes: null,
    photoIds: photos.map((photo) => photo.id),
    baselineInspectionId: null,
    ...fields,
  };
}
