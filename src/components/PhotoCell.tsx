import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { findTip } from '../data/tipCatalog';
import { useAppStores } from '../hooks/useAppStores';
import { getCaptureTimestamp, type Photo } from '../models/photo';
import { radius, space } from '../theme/metrics';
import { MONO_ADVANCE_RATIO, textStyles } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';
import { formatCalendarDate, formatTimeOfDay } from '../utils/timestampFormat';
import { Badge } from './Badge';
import { PhotoBadges } from './PhotoBadges';
import { listPhotoMarks } from './photoLabels';
import { Thumbnail } from './Thumbnail';
import { TouchTarget } from './TouchTarget';
import { Typography } from './Typography';

const OVERLAY_PADDING = 5;

interface PhotoCellProps {
  readonly photo: Photo;
  readonly size: number;
  readonly isSelected?: boolean;
  /** Keep its identity stable, so that only a changed cell renders again. */
  readonly onPress: (photo: Photo) => void;
}

/** A thumbnail with its timestamp overlay and badges. */
export const PhotoCell = observer(function PhotoCell({
  photo,
  size,
  isSelected = false,
  onPress,
}: PhotoCellProps): ReactElement {
  const palette = usePalette();
  const { fontScale, scale } = useWindowDimensions();
  const { preferences, photoFiles } = useAppStores();
  const timestamp = getCaptureTimestamp(photo);
  const date = formatCalendarDate(timestamp);
  const time = formatTimeOfDay(timestamp, preferences.settings);

  // The time is never wrapped or cut, so its size follows the cell's width.
  const characterCount = Math.max(date.length, time.length);
  const fittedSize = Math.min(
    textStyles.monoOverlay.fontSize * fontScale,
    (size - 2 * OVERLAY_PADDING) / (characterCount * MONO_ADVANCE_RATIO),
  );
  // Android rounds the size up to a whole pixel, and then each glyph's width.
  const fontSize = Math.floor(fittedSize * scale - 0.5) / scale;
  const lineHeight = Math.ceil(fontSize * 1.25);

  const label = [
    `Photo taken ${date} ${time}`,
    findTip(photo.tipId)?.text,
    ...listPhotoMarks(photo, photoFiles.getThumbnail(photo.id)),
    isSelected && 'Selected',
  ].filter(Boolean);

  return (
    <TouchTarget
      aria-label={label.join(', ')}
      onPress={() => onPress(photo)}
      style={styles.cell}
    >
      <Thumbnail
        photo={photo}
        size={size}
        style={{ paddingBottom: 2 * lineHeight + space.xs }}
      />
      <PhotoBadges photo={photo} inset={space.xs}>
        {isSelected && (
          <Badge label="Selected" tone="success" icon="checkmark" />
        )}
      </PhotoBadges>
      <View
        style={[
          styles.overlay,
          { backgroundColor: palette.timestampContainer },
        ]}
      >
        {[date, time].map((line) => (
          <Typography
            key={line}
            variant="monoOverlay"
            color="timestamp"
            allowFontScaling={false}
            style={{ fontSize, lineHeight }}
          >
            {line}
          </Typography>
        ))}
      </View>
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  cell: { borderRadius: radius.thumbnail, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: OVERLAY_PADDING,
    paddingVertical: 3,
  },
});
