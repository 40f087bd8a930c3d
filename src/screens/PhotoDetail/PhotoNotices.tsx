import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { Notice } from '../../components/Notice';
import { useAppStores } from '../../hooks/useAppStores';
import type { Photo } from '../../models/photo';

/** Checks the original against its SHA-256, and explains what is unusual. */
export const PhotoNotices = observer(function PhotoNotices({
  photo,
}: {
  readonly photo: Photo;
}): ReactElement {
  const { photoFiles } = useAppStores();
  const { revision } = photoFiles;
  useEffect(() => {
    void photoFiles.verifyOriginal(photo);
  }, [photo, photoFiles, revision]);

  const status = photoFiles.getOriginalStatus(photo.id);
  return (
    <>
      {status === 'changed' && (
        <Notice
          tone="error"
          icon="warning-outline"
          title="File changed since capture"
          message="The file no longer matches its fingerprint. Reports say so on this photo's page."
        />
      )}
      {status === 'missing' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="This photo's file is gone"
          message="Its time and caption are kept. New reports skip it, and say so on the cover."
        />
      )}
      {photo.isClockChanged && (
        <Notice
          tone="accent"
          icon="time-outline"
          title="Clock changed"
          message="This time is earlier than the photo before it or the start of the inspection, so the phone's clock was probably set back. Reports say so on this photo's page."
        />
      )}
    </>
  );
});
