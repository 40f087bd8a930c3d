import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Inspection } from '../../models/inspection';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

const TILE_SIZE = 54;

/** An inspection's first thumbnails, and a count of the rest. */
export function PhotoStrip({
  inspection,
}: {
  readonly inspection: Inspection;
}): ReactElement {
  const palette = usePalette();
  const { photoFiles } = useAppStores();
  const tileCount = useIsNarrow() ? 3 : 4;
  const photoCount = inspection.photoIds.length;
  const shownCount = photoCount > tileCount ? tileCount - 1 : photoCount;
  return (
    <View style={styles.strip}>
      {photoFiles.getFirstPhotoFiles(inspection, shownCount).map((photo) => (
        <Thumbnail key={photo.id} photo={photo} size={TILE_SIZE} />
      ))}
      {photoCount > shownCount && (
        <View style={[styles.tile, { backgroundColor: palette.surfaceMuted }]}>
          <Typography
            variant="detailStrong"
            color="textSecondary"
            allowFontScaling={false}
          >
            {`+${photoCount - shownCount}`}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.thumbnail,
  },
});
