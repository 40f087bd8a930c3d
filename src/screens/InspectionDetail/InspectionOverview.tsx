import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Typography } from '../../components/Typography';
import { getTipCoverage, groupCoverageByArea } from '../../data/tipCoverage';
import type { OpenedInspection } from '../../hooks/useOpenedInspection';
import { useRelatedInspections } from '../../hooks/useRelatedInspections';
import { MAX_PHOTO_COUNT } from '../../models/inspection';
import type { Photo } from '../../models/photo';
import type { StackNavigation } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { AreaCard } from './checklist/AreaCard';
import { FinalizeButton } from './FinalizeButton';
import { InspectionGuide } from './InspectionGuide';
import { InspectionNotices } from './InspectionNotices';
import { InspectionSummary } from './InspectionSummary';
import { useCaptureActions } from './useCaptureActions';

interface InspectionOverviewProps extends OpenedInspection {
  readonly onOpenPhoto: (photo: Photo) => void;
}

/** Everything above the photo grid. */
export const InspectionOverview = observer(function InspectionOverview({
  onOpenPhoto,
  ...opened
}: InspectionOverviewProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { inspection, photos } = opened;
  const related = useRelatedInspections(inspection);
  const captureActions = useCaptureActions(inspection);
  const coverage = getTipCoverage(inspection.type, photos);
  const photoCount = inspection.photoIds.length;
  return (
    <View style={styles.overview}>
      <InspectionSummary inspection={inspection} />
      <InspectionNotices {...opened} />
      <InspectionGuide
        {...opened}
        coverage={coverage}
        captureActions={captureActions}
      />
      {photoCount > 0 && (
        <ButtonRow>
          {inspection.status === 'open' && (
            <FinalizeButton inspection={inspection} />
          )}
          <ActionButton
            label="Start follow-up"
            icon="repeat-outline"
            appearance="muted"
            isCompact
            onPress={() =>
              navigation.navigate('NewInspection', {
                baselineInspectionId: inspection.id,
              })
            }
          />
        </ButtonRow>
      )}
      {related.length > 0 && (
        <Card>
          {related.map(({ relation, inspection: { id, title } }) => (
            <LinkRow
              key={id}
              label={relation}
              value={title}
              onPress={() =>
                navigation.navigate(
                  'InspectionDetail',
                  { inspectionId: id },
                  { pop: true },
                )
              }
            />
          ))}
        </Card>
      )}
      {groupCoverageByArea(coverage).map((areaCoverage) => (
        <AreaCard
          key={areaCoverage.area}
          coverage={areaCoverage}
          onCapture={captureActions?.captureForTip}
          onOpenPhoto={onOpenPhoto}
        />
      ))}
      <View style={styles.gridHeading}>
        <Typography role="heading" variant="heading">
          Photos
        </Typography>
        <Typography variant="detail" color="textSecondary">
          {`${photoCount} of ${MAX_PHOTO_COUNT}`}
        </Typography>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: space.md, paddingBottom: space.sm },
  gridHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.xs,
  },
});
