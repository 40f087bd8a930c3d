import { useEffect, useRef } from 'react';
import type { PhotoFile } from '../models/photo';
import type { ThumbnailState } from '../stores/PhotoFileStore';
import { useAppStores } from './useAppStores';

interface LoadedThumbnail {
  readonly thumbnail: ThumbnailState;
  /** Rebuilds the file once, in case the system has purged the cache. */
  readonly handleImageError: () => void;
}

/** For `observer` components. */
export function useThumbnail({
  id,
  inspectionId,
  fileUri,
}: PhotoFile): LoadedThumbnail {
  const { photoFiles } = useAppStores();
  const { revision } = photoFiles;
  const hasReloaded = useRef(false);

  useEffect(() => {
    hasReloaded.current = false;
    void photoFiles.loadThumbnail({ id, inspectionId, fileUri });
  }, [fileUri, id, inspectionId, photoFiles, revision]);

  function handleImageError(): void {
    if (!hasReloaded.current) {
      hasReloaded.current = true;
      void photoFiles.reloadThumbnail({ id, inspectionId, fileUri });
    }
  }

  return { thumbnail: photoFiles.getThumbnail(id), handleImageError };
}
