import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { DeletionDialog } from '../../components/DeletionDialog';
import { useAppStores } from '../../hooks/useAppStores';
import { isRetaken } from '../../models/pairing';
import type { Photo } from '../../models/photo';

interface PhotoDeletionDialogProps {
  readonly photo: Photo;
  readonly onClose: () => void;
}

/** The photos of the inspection's follow-ups must be loaded. */
export const PhotoDeletionDialog = observer(function PhotoDeletionDialog({
  photo,
  onClose,
}: PhotoDeletionDialogProps): ReactElement {
  const { inspections, photos } = useAppStores();
  const followUp = inspections
    .getFollowUps(photo.inspectionId)
    .find(({ id }) => isRetaken(photo.id, photos.getPhotos(id)));
  return (
    <DeletionDialog
      subject="photo"
      message="The photo and its time will be removed from this phone. This can't be undone."
      comparisonWarning={
        followUp
          ? `“${followUp.title}” uses this photo as a Before. It keeps its own photo.`
          : null
      }
      onDelete={() => photos.deletePhoto(photo)}
      onClose={onClose}
    />
  );
});
