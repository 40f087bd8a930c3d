import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { findTip } from '../../data/tipCatalog';
import { useAppStores } from '../../hooks/useAppStores';
import { useThumbnail } from '../../hooks/useThumbnail';
import { getCaptureTimestamp, type Photo } from '../../models/photo';
import { lightPalette } from '../../theme/palettes';
import type { TextVariant } from '../../theme/textStyles';
import { formatReportTimestamp } from '../../utils/timestampFormat';

interface PhotoMiniatureProps {
  readonly photo: Photo;
  readonly includeCaption: boolean;
}

/** One photo with its text, as it lies on a page of the report. */
export const PhotoMiniature = observer(function PhotoMiniature({
  photo,
  includeCaption,
}: PhotoMiniatureProps): ReactElement {
  const { showOffset } = useAppStores().preferences.settings;
  const { thumbnail } = useThumbnail(photo);
  const lines: [TextVariant, string | null | undefined][] = [
    [
      'monoCaption',
      formatReportTimestamp(getCaptureTimestamp(photo), showOffset),
    ],
    ['captionStrong', findTip(photo.tipId)?.text],
    ['caption', includeCaption ? photo.caption : null],
  ];
  return (
    <View style={styles.miniature}>
      {lines.map(([variant, text]) =>
        text ? (
          <Typography
            key={variant}
            variant={variant}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.line}
          >
            {text}
          </Typography>
        ) : null,
      )}
      {thumbnail.status === 'ready' && (
        <Image
          source={{ uri: thumbnail.uri }}
          resizeMode="contain"
          accessibilityIgnoresInvertColors
          style={[styles.image, { aspectRatio: photo.width / photo.height }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  miniature: { flex: 1 },
  line: {
    flexShrink: 0,
    fontSize: 6.5,
    lineHeight: 9,
    color: lightPalette.text,
  },
  image: { alignSelf: 'center', flexShrink: 1, width: '100%', marginTop: 3 },
});
