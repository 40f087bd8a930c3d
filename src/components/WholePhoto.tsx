import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAppStores } from '../hooks/useAppStores';
import { useThumbnail } from '../hooks/useThumbnail';
import type { Photo } from '../models/photo';
import { userMessages } from '../stores/userMessages';
import { usePalette } from '../theme/usePalette';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { ZoomableView } from './ZoomableView';

interface WholePhotoProps {
  readonly photo: Photo;
  readonly label: string;
  /** False for a page beside the visible one, to save memory. */
  readonly isActive?: boolean;
}

/** Fills its parent with the uncropped, zoomable original. */
export const WholePhoto = observer(function WholePhoto({
  photo,
  label,
  isActive = true,
}: WholePhotoProps): ReactElement {
  const palette = usePalette();
  const { photoFiles } = useAppStores();
  const { thumbnail, handleImageError } = useThumbnail(photo);
  if (
    thumbnail.status === 'missing' ||
    photoFiles.getOriginalStatus(photo.id) === 'missing'
  ) {
    return <PhotoPlaceholder message={userMessages.fileMissing} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.fill, { backgroundColor: palette.photoBackdrop }]}
    >
      <ZoomableView
        contentAspectRatio={photo.width / photo.height}
        isActive={isActive}
      >
        {/* The thumbnail shows while the original is being decoded. */}
        {thumbnail.status === 'ready' && (
          <Image
            source={{ uri: thumbnail.uri }}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            onError={handleImageError}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isActive && (
          <Image
            source={{ uri: photoFiles.getOriginalUri(photo) }}
            resizeMode="contain"
            resizeMethod="none"
            accessibilityIgnoresInvertColors
            style={styles.original}
          />
        )}
      </ZoomableView>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // An image is decoded at its view's size, which would blur the zoom. Android
  // has `resizeMethod`. iOS needs a larger view, scaled back down.
  original: {
    position: 'absolute',
    left: '-100%',
    top: '-100%',
    width: '300%',
    height: '300%',
    transform: [{ scale: 1 / 3 }],
  },
});
