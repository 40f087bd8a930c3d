import { useAppStores } from '../../hooks/useAppStores';
import { type Inspection, MAX_PHOTO_COUNT } from '../../models/inspection';
import type { Photo } from '../../models/photo';
import type { Tip } from '../../models/tip';

export interface CaptureActions {
  readonly captureWithoutTip: () => void;
  readonly captureForTip: (tip: Tip) => void;
  readonly retakePhoto: (baselinePhoto: Photo) => void;
}

/** Returns null if the inspection is finalized or full. */
export function useCaptureActions({
  id: inspectionId,
  status,
  photoIds,
}: Inspection): CaptureActions | null {
  const { capture } = useAppStores();
  if (status === 'finalized' || photoIds.length >= MAX_PHOTO_COUNT) {
    return null;
  }
  return {
    captureWithoutTip: () => capture.capturePhoto({ inspectionId }),
    captureForTip: ({ id: tipId }) =>
      capture.capturePhoto({ inspectionId, tipId }),
    retakePhoto: ({ id: baselinePhotoId, tipId }) =>
      capture.capturePhoto({ inspectionId, tipId, baselinePhotoId }),
  };
}
