import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { rowStyles } from '../../../components/rowStyles';
import { Typography } from '../../../components/Typography';
import { isRetaken } from '../../../models/pairing';
import type { Photo } from '../../../models/photo';
import { space } from '../../../theme/metrics';
import { NextRetakePanel } from './NextRetakePanel';
import { useWalk } from './useWalk';
import { WalkEndPanel } from './WalkEndPanel';

interface RetakeGuideProps {
  readonly photos: readonly Photo[];
  readonly baselinePhotos: readonly Photo[];
  /** Absent if the inspection takes no more photos. */
  readonly onRetake?: (baselinePhoto: Photo) => void;
  readonly onCompare: () => void;
  readonly onOpenReport: () => void;
}

/** The walk of a follow-up through the earlier photos not yet retaken. */
export function RetakeGuide({
  photos,
  baselinePhotos,
  onRetake,
  onCompare,
  onOpenReport,
}: RetakeGuideProps): ReactElement {
  const openPhotos = baselinePhotos.filter(({ id }) => !isRetaken(id, photos));
  const retakenCount = baselinePhotos.length - openPhotos.length;
  const walk = useWalk(openPhotos);
  const nextPhoto = onRetake && walk.nextStep;
  return (
    <Card>
      {nextPhoto && (
        <NextRetakePanel
          baselinePhoto={nextPhoto}
          photoNumber={baselinePhotos.indexOf(nextPhoto) + 1}
          onRetake={() => onRetake(nextPhoto)}
          onSkip={walk.skipNextStep}
        />
      )}
      {onRetake && !nextPhoto && (
        <WalkEndPanel
          stepNoun="photo"
          completionMessage="Every earlier photo has been retaken."
          skippedCount={walk.skippedCount}
          onRevisit={walk.revisitSkippedSteps}
          onOpenReport={onOpenReport}
        />
      )}
      <View style={[rowStyles.row, styles.progress]}>
        <Typography variant="bodyStrong" style={rowStyles.content}>
          {`${retakenCount} of ${baselinePhotos.length} retaken`}
        </Typography>
        {retakenCount > 0 && (
          <ActionButton
            label="Compare"
            icon="copy-outline"
            appearance="link"
            isCompact
            onPress={onCompare}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: space.xs, paddingRight: space.xs },
});
