import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStores } from '../hooks/useAppStores';
import { getCaptureTimestamp, type Photo } from '../models/photo';
import { space } from '../theme/metrics';
import { MAX_CONFINED_FONT_SCALE } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';
import { formatScreenTimestamp } from '../utils/timestampFormat';
import { Typography } from './Typography';

interface TimestampStripProps {
  readonly label: 'Before' | 'After';
  readonly photo: Photo;
}

/** The label and capture time under one photo of a pair. */
export const TimestampStrip = observer(function TimestampStrip({
  label,
  photo,
}: TimestampStripProps): ReactElement {
  const palette = usePalette();
  const { settings } = useAppStores().preferences;
  return (
    <View style={[styles.strip, { backgroundColor: palette.photoBackdrop }]}>
      <Typography
        variant="captionStrong"
        color="timestampLabel"
        maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
      >
        {label}
      </Typography>
      <Typography
        variant="monoCaption"
        color="timestamp"
        maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
      >
        {formatScreenTimestamp(getCaptureTimestamp(photo), settings)}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 7,
  },
});
