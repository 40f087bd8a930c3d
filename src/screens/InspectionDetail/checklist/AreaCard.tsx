import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { rowStyles } from '../../../components/rowStyles';
import { TouchTarget } from '../../../components/TouchTarget';
import { Typography } from '../../../components/Typography';
import type { AreaCoverage } from '../../../data/tipCoverage';
import { type TipActions, TipRow } from './TipRow';

interface AreaCardProps extends TipActions {
  readonly coverage: AreaCoverage;
}

/** Starts collapsed if it is complete or can take no more photos. */
export function AreaCard({
  coverage: { area, tips, coveredTipCount },
  ...tipActions
}: AreaCardProps): ReactElement {
  const isComplete = coveredTipCount === tips.length;
  const [isExpanded, setIsExpanded] = useState(
    !isComplete && tipActions.onCapture !== undefined,
  );
  const progress = `${coveredTipCount} of ${tips.length}`;
  return (
    <Card>
      <TouchTarget
        aria-label={`${area}, ${progress}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[rowStyles.row, styles.header]}
      >
        <Typography variant="heading" style={rowStyles.content}>
          {area}
        </Typography>
        {isComplete && <Icon name="checkmark-circle" color="success" />}
        <Typography variant="detail" color="textSecondary">
          {progress}
        </Typography>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="textSecondary"
        />
      </TouchTarget>
      {isExpanded &&
        tips.map((coverage) => (
          <TipRow key={coverage.tip.id} coverage={coverage} {...tipActions} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
});
