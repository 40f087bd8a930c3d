import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollingContent } from '../../components/ScrollingContent';
import { SwipePager } from '../../components/SwipePager';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { WholePhoto } from '../../components/WholePhoto';
import type { OpenedInspection } from '../../hooks/useOpenedInspection';
import { usePhotoPaging } from '../../hooks/usePhotoPaging';
import type { Photo } from '../../models/photo';
import type { StackNavigation } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { CaptionField } from './CaptionField';
import { CaptureTime } from './CaptureTime';
import { FingerprintRow } from './FingerprintRow';
import { PhotoAnnotations } from './PhotoAnnotations';
import { PhotoDeletionDialog } from './PhotoDeletionDialog';
import { PhotoHeaderActions } from './PhotoHeaderActions';
import { PhotoNotices } from './PhotoNotices';
import { useCaptionDrafts } from './useCaptionDrafts';

/** The photo's height follows its shape, within these window fractions. */
const MIN_HEIGHT_FRACTION = 0.25;
const MAX_HEIGHT_FRACTION = 0.58;

interface PhotoViewerProps extends OpenedInspection {
  readonly initialPhotoId: string;
}

export function PhotoViewer({
  initialPhotoId,
  ...opened
}: PhotoViewerProps): ReactElement {
  const { inspection, photos } = opened;
  const navigation = useNavigation<StackNavigation>();
  const { width, height } = useWindowDimensions();
  const { photo, index, setIndex } = usePhotoPaging(photos, initialPhotoId);
  const drafts = useCaptionDrafts(inspection.id);
  const [photoToDelete, setPhotoToDelete] = useState<Photo | null>(null);
  const title = photo ? `${index + 1} of ${photos.length}` : '';

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () =>
        photo && (
          <PhotoHeaderActions
            inspection={inspection}
            photo={photo}
            onDelete={setPhotoToDelete}
          />
        ),
    });
  }, [inspection, navigation, photo, title]);

  function turnPage(nextIndex: number): void {
    Keyboard.dismiss();
    void drafts.saveDrafts();
    setIndex(nextIndex);
  }

  if (!photo) {
    return <ScreenFrame />;
  }
  const photoHeight = clamp(
    (width * photo.height) / photo.width,
    height * MIN_HEIGHT_FRACTION,
    height * MAX_HEIGHT_FRACTION,
  );
  return (
    <ScreenFrame>
      <ScrollingContent reachesHomeBar style={styles.content}>
        <SwipePager
          items={photos}
          index={index}
          onIndexChange={turnPage}
          height={Math.round(photoHeight)}
          label="Photo"
          renderItem={(item, isActive) => (
            <WholePhoto photo={item} label="Whole photo" isActive={isActive} />
          )}
        />
        <View key={photo.id} style={styles.details}>
          <CaptureTime photo={photo} />
          <PhotoNotices photo={photo} />
          <PhotoAnnotations {...opened} photo={photo} />
          <CaptionField photo={photo} drafts={drafts} />
          <FingerprintRow sha256={photo.sha256} />
        </View>
      </ScrollingContent>
      {photoToDelete?.id === photo.id && (
        <PhotoDeletionDialog
          photo={photo}
          onClose={() => setPhotoToDelete(null)}
        />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={drafts.hasDrafts}
        saveChanges={drafts.saveDrafts}
        message="Your caption couldn't be saved."
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: 0, paddingTop: 0 },
  details: { gap: space.md, paddingHorizontal: space.lg },
});
