import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { listPhotoMarks } from '../../components/photoLabels';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollingContent } from '../../components/ScrollingContent';
import { SwipePager } from '../../components/SwipePager';
import { Typography } from '../../components/Typography';
import { findTip } from '../../data/tipCatalog';
import { useAppStores } from '../../hooks/useAppStores';
import { useGoBack } from '../../hooks/useGoBack';
import { usePhotoPaging } from '../../hooks/usePhotoPaging';
import { findBaselinePhoto } from '../../models/pairing';
import { getCaptureTimestamp, type Photo } from '../../models/photo';
import type { StackNavigation } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { formatElapsedTime } from '../../utils/elapsedTimeFormat';
import { formatScreenTimestamp } from '../../utils/timestampFormat';
import { PairHalf } from './PairHalf';

/** The height of the header, the description and the footer together. */
const RESERVED_HEIGHT = 310;
const MIN_PAGER_HEIGHT = 330;

interface PairViewerProps {
  readonly retakes: readonly Photo[];
  readonly baselinePhotos: readonly Photo[];
  readonly initialPhotoId: string | undefined;
}

export const PairViewer = observer(function PairViewer({
  retakes,
  baselinePhotos,
  initialPhotoId,
}: PairViewerProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { photos, photoFiles, preferences } = useAppStores();
  const goBack = useGoBack();
  const { height } = useWindowDimensions();
  const { photo, index, setIndex } = usePhotoPaging(retakes, initialPhotoId);
  const title = `Compare · ${index + 1} of ${retakes.length}`;

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!photo) {
    return <ScreenFrame />;
  }
  const baselinePhoto = findBaselinePhoto(photo, baselinePhotos);
  const describeHalf = (half: Photo | undefined): string =>
    half
      ? [
          formatScreenTimestamp(
            getCaptureTimestamp(half),
            preferences.settings,
          ),
          ...listPhotoMarks(half, photoFiles.getThumbnail(half.id)),
        ].join(', ')
      : 'no longer available';
  const tip = findTip(photo.tipId);
  const isLast = index === retakes.length - 1;

  return (
    <ScreenFrame
      footer={
        <ButtonRow>
          <ActionButton
            label={photo.isDamage ? 'Unmark damage' : 'Mark as damage'}
            appearance={photo.isDamage ? 'dangerOutline' : 'outline'}
            onPress={() =>
              photos.annotatePhoto(photo, { isDamage: !photo.isDamage })
            }
          />
          <ActionButton
            label={isLast ? 'Done' : 'Next photo'}
            onPress={() => (isLast ? goBack() : setIndex(index + 1))}
          />
        </ButtonRow>
      }
    >
      <ScrollingContent style={styles.content}>
        <SwipePager
          items={retakes}
          index={index}
          onIndexChange={setIndex}
          height={Math.max(MIN_PAGER_HEIGHT, height - RESERVED_HEIGHT)}
          label={`Before ${describeHalf(baselinePhoto)}, after ${describeHalf(photo)}`}
          renderItem={(retake, isActive) => (
            <View style={styles.pair}>
              <PairHalf
                label="Before"
                photo={findBaselinePhoto(retake, baselinePhotos)}
                isActive={isActive}
              />
              <PairHalf label="After" photo={retake} isActive={isActive} />
            </View>
          )}
        />
        <View style={styles.description}>
          {tip && <Typography variant="bodyStrong">{tip.text}</Typography>}
          {baselinePhoto && (
            <Typography variant="detail" color="textSecondary">
              {formatElapsedTime(
                getCaptureTimestamp(baselinePhoto),
                getCaptureTimestamp(photo),
              )}
            </Typography>
          )}
          {photo.caption !== null && (
            <Typography variant="detail">{photo.caption}</Typography>
          )}
        </View>
      </ScrollingContent>
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: 0, paddingTop: 0 },
  pair: { flex: 1, gap: space.sm, paddingHorizontal: space.lg },
  description: { gap: 2, paddingHorizontal: space.lg },
});
