import { checkOriginal, type OriginalStatus } from '../images/originalFile';
import type { Photo } from '../models/photo';
import { COPY_SIZES } from '../models/resizedCopy';
import { throwIfCancelled } from './cancellation';
import type { ReportJob } from './reportJob';

/** Hashing is native and streams, so a few files can be read at once. */
const BATCH_SIZE = 4;

export interface VerifiedOriginals {
  readonly missingPhotos: ReadonlySet<Photo>;
  readonly changedPhotos: ReadonlySet<Photo>;
}

export async function verifyOriginals(
  job: ReportJob,
  photos: readonly Photo[],
): Promise<VerifiedOriginals> {
  const statuses: OriginalStatus[] = [];
  while (statuses.length < photos.length) {
    throwIfCancelled(job.signal);
    job.onProgress({
      phase: 'preparing',
      photoNumber: statuses.length + 1,
      photoCount: photos.length,
    });
    const batch = photos.slice(statuses.length, statuses.length + BATCH_SIZE);
    statuses.push(
      ...(await Promise.all(batch.map((photo) => verifyOriginal(job, photo)))),
    );
  }
  const selectPhotos = (status: OriginalStatus): Set<Photo> =>
    new Set(photos.filter((_, index) => statuses[index] === status));
  return {
    missingPhotos: selectPhotos('missing'),
    changedPhotos: selectPhotos('changed'),
  };
}

/** A changed file that can no longer be decoded counts as missing. */
async function verifyOriginal(
  { fileSystem, resizedCopies }: ReportJob,
  photo: Photo,
): Promise<OriginalStatus> {
  const status = await checkOriginal(fileSystem, photo);
  if (status !== 'changed') {
    return status;
  }
  try {
    return await resizedCopies.withTemporaryCopy(
      photo,
      COPY_SIZES.thumbnail,
      async () => status,
    );
  } catch {
    return 'missing';
  }
}
