import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { findTip } from '../../../data/tipCatalog';
import { isTipCovered, type TipCoverage } from '../../../data/tipCoverage';
import type { Photo } from '../../../models/photo';
import type { Tip } from '../../../models/tip';
import { CameraButton } from '../CameraButton';
import { CoverageDiagram } from '../diagram/CoverageDiagram';
import { HOUSE_DIAGRAM } from '../diagram/houseDiagram';
import { VEHICLE_DIAGRAM } from '../diagram/vehicleDiagram';
import { OneMoreRow } from './OneMoreRow';
import { UpNextPanel } from './UpNextPanel';
import { useWalk } from './useWalk';
import { WalkEndPanel } from './WalkEndPanel';

const DIAGRAMS = { house: HOUSE_DIAGRAM, vehicle: VEHICLE_DIAGRAM };

interface TipGuideProps {
  readonly type: Tip['inspectionType'];
  readonly coverage: readonly TipCoverage[];
  readonly latestPhoto: Photo | undefined;
  /** Absent if the inspection takes no more photos. */
  readonly onCapture?: (tip: Tip) => void;
  readonly onOpenReport: () => void;
}

/** The diagram, and the walk through the tips that have no photo yet. */
export function TipGuide({
  type,
  coverage,
  latestPhoto,
  onCapture,
  onOpenReport,
}: TipGuideProps): ReactElement {
  const walk = useWalk(
    coverage.filter((entry) => !isTipCovered(entry)).map(({ tip }) => tip),
  );
  const nextTip = onCapture && walk.nextStep;
  const latestTip = findTip(latestPhoto?.tipId ?? null);
  return (
    <Card>
      <CoverageDiagram
        diagram={DIAGRAMS[type]}
        coverage={coverage}
        currentTipId={nextTip?.id}
        onCapture={onCapture}
      />
      {nextTip && (
        <UpNextPanel
          position={`${nextTip.order} of ${coverage.length}`}
          title={nextTip.text}
          description={nextTip.hint}
          captureButton={
            <CameraButton
              label={`Capture up next: ${nextTip.text}`}
              isLarge
              onPress={() => onCapture(nextTip)}
            />
          }
          onSkip={walk.skipNextStep}
        />
      )}
      {onCapture && !nextTip && (
        <WalkEndPanel
          stepNoun="tip"
          completionMessage={`All ${coverage.length} tips have a photo.`}
          skippedCount={walk.skippedCount}
          onRevisit={walk.revisitSkippedSteps}
          onOpenReport={onOpenReport}
        />
      )}
      {onCapture && latestPhoto && latestTip && (
        <OneMoreRow
          photo={latestPhoto}
          tip={latestTip}
          onCapture={() => onCapture(latestTip)}
        />
      )}
    </Card>
  );
}
