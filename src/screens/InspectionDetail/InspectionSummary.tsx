import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { INSPECTION_TYPE_ICONS } from '../../components/inspectionTypeIcons';
import { rowStyles } from '../../components/rowStyles';
import { StatusBadge } from '../../components/StatusBadge';
import { Typography } from '../../components/Typography';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import {
  type Inspection,
  INSPECTION_TYPE_LABELS,
} from '../../models/inspection';
import { space } from '../../theme/metrics';
import { formatCount } from '../../utils/quantityFormat';

export function InspectionSummary({
  inspection: { title, type, status, photoIds },
}: {
  readonly inspection: Inspection;
}): ReactElement {
  const isNarrow = useIsNarrow();
  const photoCount = formatCount(photoIds.length, 'photo');
  return (
    <View style={styles.summary}>
      <Typography
        role="heading"
        variant={isNarrow ? 'heading' : 'title'}
        numberOfLines={isNarrow ? 2 : 3}
      >
        {title}
      </Typography>
      <View style={styles.facts}>
        {!isNarrow && (
          <Icon
            name={INSPECTION_TYPE_ICONS[type]}
            size={16}
            color="textSecondary"
          />
        )}
        <Typography
          variant="detail"
          color="textSecondary"
          style={rowStyles.content}
        >
          {`${INSPECTION_TYPE_LABELS[type]} · ${photoCount}`}
        </Typography>
        <StatusBadge status={status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
