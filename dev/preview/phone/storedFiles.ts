import { resolveFileUri } from '../../../src/persistence/fileLocations';
import { type AppStores, createStores } from '../../../src/stores/createStores';
import type { PhotoSelector } from '../PreviewControls';
import { previewServices } from './previewServices';

const { fileSystem } = previewServices;

/** Reads the records without the launch clean-up, as the app is running. */
async function loadStores(): Promise<AppStores> {
  const stores = createStores(previewServices);
  await stores.launch.reloadUnreadableData();
  return stores;
}

export async function findPhotoPath({
  inspectionTitle,
  photoIndex = -1,
}: PhotoSelector = {}): Promise<string> {
  const { inspections, photos } = await loadStores();
  const inspection = inspections.newestFirst.find(({ title, photoIds }) =>
    inspectionTitle ? title === inspectionTitle : photoIds.length > 0,
  );
  if (!inspection) {
    throw new Error(
      inspectionTitle
        ? `No inspection has the title "${inspectionTitle}"`
        : 'No inspection has a photo',
    );
  }
  await photos.loadPhotos(inspection.id);
  const photo = photos.getPhotos(inspection.id).at(photoIndex);
  if (!photo) {
    throw new Error(`"${inspection.title}" has no photoIndex ${photoIndex}`);
  }
  return resolveFileUri(fileSystem, photo);
}

export async function findNewestReportPath(): Promise<string> {
  const [report] = (await loadStores()).reports.newestFirst;
  if (!report) {
    throw new Error('No report has been generated');
  }
  return resolveFileUri(fileSystem, report);
}
