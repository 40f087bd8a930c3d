import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useAppStores } from '../../hooks/useAppStores';
import type { Inspection } from '../../models/inspection';
import type { Photo } from '../../models/photo';

interface PhotoHeaderActionsProps {
  readonly inspection: Inspection;
  readonly photo: Photo;
  readonly onDelete: (photo: Photo) => void;
}

export const PhotoHeaderActions = observer(function PhotoHeaderActions({
  inspection,
  photo,
  onDelete,
}: PhotoHeaderActionsProps): ReactElement {
  const { inspections, photos, photoFiles } = useAppStores();

  async function requestDeletion(): Promise<void> {
    // The confirmation needs them to tell whether a comparison will be lost.
    for (const { id } of inspections.getFollowUps(inspection.id)) {
      await photos.loadPhotos(id);
    }
    onDelete(photo);
  }

  return (
    <View style={styles.actions}>
      {photoFiles.getOriginalStatus(photo.id) !== 'missing' && (
        <IconButton
          icon="share-outline"
          label="Share original"
          onPress={() => photoFiles.shareOriginal(photo, inspection.title)}
        />
      )}
      {inspection.status === 'open' && (
        <IconButton
          icon="trash-outline"
          label="Delete"
          onPress={requestDeletion}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
