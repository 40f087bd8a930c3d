import type { Photo } from '../../../src/models/photo';
import { device } from '../deviceClient';
import {
  MOVE_IN_SHOTS,
  PARCEL_SHOTS,
  RETAKE_ANNOTATIONS,
  type SampleShot,
  VEHICLE_SHOTS,
} from './sampleShots';
import { Seeder } from './Seeder';

const MINUTES_PER_DAY = 24 * 60;

/**
 * Returns the scene itself. Among sample photos, returns one whose name has
 * the scene's first word (`vehicle`, `home`, `parcel`), or else any.
 */
function selectSource(
  sourceNames: readonly string[],
  sceneName: string,
  shotIndex: number,
): string {
  const [category = ''] = sceneName.split('-');
  const scene = sourceNames.find((name) => name.endsWith(`${sceneName}.svg`));
  const matches = sourceNames.filter((name) => name.includes(category));
  const candidates = matches.length > 0 ? matches : sourceNames;
  return scene ?? candidates[shotIndex % candidates.length]!;
}

async function captureShots(
  seeder: Seeder,
  inspectionId: string,
  shots: readonly SampleShot[],
): Promise<Photo[]> {
  const sourceNames = await device.listCameraSources();
  const photos: Photo[] = [];
  for (const [index, shot] of shots.entries()) {
    const sourceName = selectSource(sourceNames, shot.sceneName, index);
    photos.push(
      await seeder.capturePhoto(inspectionId, { ...shot, sourceName }),
    );
  }
  return photos;
}

export async function loadSampleData(): Promise<void> {
  const seeder = await Seeder.launch();
  const locationLabel = '14 Maple Street, apartment 3';

  const moveInId = await seeder.createInspection(
    { type: 'house' },
    {
      title: 'Maple Street move-in',
      locationLabel,
      note: 'Taken on the day of the key handover, before anything was moved in.',
    },
    182 * MINUTES_PER_DAY + 95,
  );
  const moveInPhotos = await captureShots(seeder, moveInId, MOVE_IN_SHOTS);
  await seeder.finalizeInspection(moveInId);
  await seeder.generateReport(moveInId);

  const parcelId = await seeder.createInspection(
    { type: 'general' },
    { title: 'Desk lamp delivery', locationLabel: 'Front step', note: '' },
    12 * MINUTES_PER_DAY - 140,
  );
  await captureShots(seeder, parcelId, PARCEL_SHOTS);

  const moveOutId = await seeder.createInspection(
    { baselineInspectionId: moveInId },
    { title: 'Maple Street move-out', locationLabel, note: '' },
    2 * MINUTES_PER_DAY + 50,
  );
  const retakes = RETAKE_ANNOTATIONS.map((annotation, index) => ({
    ...annotation,
    sceneName: MOVE_IN_SHOTS[index]!.sceneName,
    tipId: moveInPhotos[index]!.tipId,
    baselinePhotoId: moveInPhotos[index]!.id,
  }));
  await captureShots(seeder, moveOutId, retakes);

  const vehicleId = await seeder.createInspection(
    { type: 'vehicle' },
    {
      title: 'Blue hatchback handover',
      locationLabel: 'Station car park, bay 12',
      note: 'Three-day rental. One key and a parking disc.',
    },
    12,
  );
  await captureShots(seeder, vehicleId, VEHICLE_SHOTS);
}
