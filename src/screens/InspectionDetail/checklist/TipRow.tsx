import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CompletionMark } from '../../../components/CompletionMark';
import { PhotoCell } from '../../../components/PhotoCell';
import { rowStyles } from '../../../components/rowStyles';
import { Thumbnail } from '../../../components/Thumbnail';
import { TouchTarget } from '../../../components/TouchTarget';
import { Typography } from '../../../components/Typography';
import { isTipCovered, type TipCoverage } from '../../../data/tipCoverage';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import type { Photo } from '../../../models/photo';
import type { Tip } from '../../../models/tip';
import { MIN_TOUCH_SIZE, space } from '../../../theme/metrics';
import { formatCount } from '../../../utils/quantityFormat';
import { CameraButton } from '../CameraButton';

const PHOTO_SIZE = 116;

export interface TipActions {
  /** Absent if the inspection takes no more photos. */
  readonly onCapture?: (tip: Tip) => void;
  readonly onOpenPhoto: (photo: Photo) => void;
}

interface TipRowProps extends TipActions {
  readonly coverage: TipCoverage;
}

export function TipRow({
  coverage,
  onCapture,
  onOpenPhoto,
}: TipRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isTextLarge = useIsTextLarge();
  const { tip, photos } = coverage;
  const latestPhoto = photos.at(-1);
  const isCovered = isTipCovered(coverage);
  const photoCount = formatCount(photos.length, 'photo');
  return (
    <View>
      <View style={styles.header}>
        <TouchTarget
          aria-label={`${tip.text}, ${photoCount}${isCovered ? ', done' : ''}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[rowStyles.row, rowStyles.content, styles.summary]}
        >
          <CompletionMark isComplete={isCovered} />
          <View style={rowStyles.content}>
            <Typography variant="bodyStrong">{tip.text}</Typography>
            <Typography variant="detail" color="textSecondary">
              {photoCount}
            </Typography>
          </View>
          {latestPhoto && !isTextLarge && (
            <Thumbnail photo={latestPhoto} size={MIN_TOUCH_SIZE} />
          )}
        </TouchTarget>
        {onCapture && (
          <CameraButton
            label={`Capture for this tip: ${tip.text}`}
            onPress={() => onCapture(tip)}
          />
        )}
      </View>
      {isExpanded && (
        <View style={styles.details}>
          <Typography variant="detail" style={styles.inset}>
            {tip.hint}
          </Typography>
          {isCovered && (
            <FlatList
              horizontal
              data={photos}
              keyExtractor={({ id }) => id}
              initialNumToRender={4}
              windowSize={3}
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={[styles.inset, styles.photos]}
              renderItem={({ item }) => (
                <PhotoCell
                  photo={item}
                  size={PHOTO_SIZE}
                  onPress={onOpenPhoto}
                />
              )}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: 14,
  },
  summary: { paddingRight: 0 },
  details: { gap: space.sm, paddingBottom: space.md },
  inset: { paddingLeft: 52, paddingRight: 14 },
  photos: { gap: space.xs },
});
