import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useThumbnail } from '../hooks/useThumbnail';
import type { PhotoFile } from '../models/photo';
import { userMessages } from '../stores/userMessages';
import { radius } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** Below this size, "File missing" has no room for an icon above it. */
const MIN_SIZE_FOR_ICON = 80;

interface ThumbnailProps {
  readonly photo: PhotoFile;
  /** The width. Also the height, unless `style` sets one. */
  readonly size: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** The 400 px copy of a photo, cropped to fill. Never loads the original. */
export const Thumbnail = observer(function Thumbnail({
  photo,
  size,
  style,
}: ThumbnailProps): ReactElement {
  const palette = usePalette();
  const { thumbnail, handleImageError } = useThumbnail(photo);
  const isMissing = thumbnail.status === 'missing';
  const isLarge = size >= MIN_SIZE_FOR_ICON;
  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: palette.surfaceMuted },
        style,
      ]}
    >
      {thumbnail.status === 'ready' && (
        <Image
          testID="thumbnail"
          source={{ uri: thumbnail.uri }}
          resizeMode="cover"
          accessibilityIgnoresInvertColors
          onError={handleImageError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(thumbnail.status === 'failed' || (isMissing && isLarge)) && (
        <Icon name="image-outline" size={22} color="textSecondary" />
      )}
      {isMissing && (
        <Typography
          variant={isLarge ? 'detail' : 'micro'}
          color="textSecondary"
          allowFontScaling={false}
          isCentered
        >
          {userMessages.fileMissing}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
});
