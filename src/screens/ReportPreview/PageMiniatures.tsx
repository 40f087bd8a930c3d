import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Typography } from '../../components/Typography';
import type { ReportPage } from '../../report/reportTypes';
import { radius, space } from '../../theme/metrics';
import { lightPalette } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { PhotoMiniature } from './PhotoMiniature';

const MAX_PHOTO_PAGE_COUNT = 5;
const COVER_LINE_WIDTHS = ['92%', '72%', '84%', '60%', '88%', '52%'] as const;

interface PageMiniaturesProps {
  readonly title: string;
  readonly pages: readonly ReportPage[];
  readonly includeCaptions: boolean;
}

/** Small pictures of the cover and the first pages. Paper is always light. */
export function PageMiniatures({
  title,
  pages,
  includeCaptions,
}: PageMiniaturesProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of the first pages"
      style={[styles.tray, { backgroundColor: palette.surfaceMuted }]}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pages}
      >
        <View style={[styles.page, styles.cover]}>
          <BrandMark size={16} cornerColor={lightPalette.text} />
          <Typography
            variant="heading"
            numberOfLines={3}
            allowFontScaling={false}
            style={styles.title}
          >
            {title}
          </Typography>
          {COVER_LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
        {pages
          .slice(0, MAX_PHOTO_PAGE_COUNT)
          .map(({ photo, baselinePhoto }) => (
            <View key={photo.id} testID="page-miniature" style={styles.page}>
              {baselinePhoto && (
                <PhotoMiniature
                  photo={baselinePhoto}
                  includeCaption={includeCaptions}
                />
              )}
              <PhotoMiniature photo={photo} includeCaption={includeCaptions} />
            </View>
          ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { borderRadius: radius.card, overflow: 'hidden' },
  pages: { gap: 10, padding: space.lg },
  page: {
    gap: space.xs,
    width: 130,
    height: 168,
    padding: 10,
    borderRadius: 3,
    backgroundColor: lightPalette.surface,
    boxShadow: '0 1px 4px rgba(34, 30, 26, 0.2)',
  },
  cover: { gap: 6 },
  title: {
    marginTop: space.sm,
    fontSize: 12,
    lineHeight: 15,
    color: lightPalette.text,
  },
  line: { height: 3, borderRadius: 2, backgroundColor: lightPalette.divider },
});
