import { getTips } from '../../../src/data/tipCatalog';
import { inspectionTypeSchema } from '../../../src/models/inspection';
import { device } from '../deviceClient';
import { Seeder } from './Seeder';

const MINUTES_PER_DAY = 24 * 60;
const SMALL_LONG_EDGE_PIXELS = 1024;
const TITLE_PREFIXES = {
  house: 'Apartment',
  vehicle: 'Van',
  general: 'Parcel',
};

/** Adds one inspection a day, ending yesterday. */
export async function seedInspections(inspectionCount: number): Promise<void> {
  const seeder = await Seeder.launch();
  const types = inspectionTypeSchema.options;
  for (let index = 0; index < inspectionCount; index++) {
    const type = types[index % types.length]!;
    const title = `${TITLE_PREFIXES[type]} ${index + 1}`;
    await seeder.createInspection(
      { type },
      { title, locationLabel: '', note: '' },
      (inspectionCount - index) * MINUTES_PER_DAY,
    );
  }
}

/** Links the photos to the house tips in turn, so 16 complete the checklist. */
export async function seedPhotos(photoCount: number): Promise<void> {
  const seeder = await Seeder.launch();
  const sourceNames = await device.listCameraSources();
  const tips = getTips('house');
  const inspectionId = await seeder.createInspection(
    { type: 'house' },
    { title: 'Whole-house inventory', locationLabel: '', note: '' },
    photoCount + 1,
  );
  for (let index = 0; index < photoCount; index++) {
    await seeder.capturePhoto(inspectionId, {
      sourceName: sourceNames[index % sourceNames.length]!,
      maxLongEdgePixels: SMALL_LONG_EDGE_PIXELS,
      tipId: tips[index % tips.length]!.id,
    });
  }
}
