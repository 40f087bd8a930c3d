import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { TipCoverage } from '../../data/tipCoverage';
import type { OpenedInspection } from '../../hooks/useOpenedInspection';
import type { StackNavigation } from '../../navigation/routes';
import { RetakeGuide } from './guide/RetakeGuide';
import { TipGuide } from './guide/TipGuide';
import type { CaptureActions } from './useCaptureActions';

interface InspectionGuideProps extends OpenedInspection {
  readonly coverage: readonly TipCoverage[];
  readonly captureActions: CaptureActions | null;
}

/** A follow-up walks the earlier photos. Other inspections walk their tips. */
export function InspectionGuide({
  inspection: { id: inspectionId, type },
  photos,
  baselinePhotos,
  coverage,
  captureActions,
}: InspectionGuideProps): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const openReport = (): void =>
    navigation.navigate('ReportPreview', { inspectionId });

  if (baselinePhotos.length > 0) {
    return (
      <RetakeGuide
        photos={photos}
        baselinePhotos={baselinePhotos}
        onRetake={captureActions?.retakePhoto}
        onCompare={() => navigation.navigate('Compare', { inspectionId })}
        onOpenReport={openReport}
      />
    );
  }
  if (type === 'general') {
    return null;
  }
  return (
    <TipGuide
      type={type}
      coverage={coverage}
      latestPhoto={photos.at(-1)}
      onCapture={captureActions?.captureForTip}
      onOpenReport={openReport}
    />
  );
}
