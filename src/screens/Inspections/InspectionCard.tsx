import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { INSPECTION_TYPE_ICONS } from '../../components/inspectionTypeIcons';
import { rowStyles } from '../../components/rowStyles';
import { STATUS_LABELS, StatusBadge } from '../../components/StatusBadge';
import { Typography } from '../../components/Typography';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRelatedInspections } from '../../hooks/useRelatedInspections';
import {
  getCreatedTimestamp,
  type Inspection,
  INSPECTION_TYPE_LABELS,
} from '../../models/inspection';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, space } from '../../theme/metrics';
import { formatCount } from '../../utils/quantityFormat';
import { formatCalendarDate } from '../../utils/timestampFormat';
import { PhotoStrip } from './PhotoStrip';
import { SwipeToDelete } from './SwipeToDelete';

/**
 * Android reports a TalkBack or keyboard press at 0, 0, which gesture-handler's
 * Pressable counts as outside unless it has a hit slop.
 */
const TALKBACK_HIT_SLOP = 1;

interface InspectionCardProps {
  readonly inspection: Inspection;
  readonly onOpen: (inspectionId: string) => void;
  readonly onDelete: (inspectionId: string) => void;
}

export const InspectionCard = observer(function InspectionCard({
  inspection,
  onOpen,
  onDelete,
}: InspectionCardProps): ReactElement {
  const { id, title, type, status, photoIds } = inspection;
  const related = useRelatedInspections(inspection);
  const hasSecondRow = useIsNarrow() || photoIds.length > 0;
  const photoCount = formatCount(photoIds.length, 'photo');
  const createdDate = formatCalendarDate(getCreatedTimestamp(inspection));
  const label = [
    title,
    INSPECTION_TYPE_LABELS[type],
    photoCount,
    createdDate,
    STATUS_LABELS[status],
  ];
  return (
    <SwipeToDelete onDelete={() => onDelete(id)}>
      <Card>
        <Pressable
          accessibilityRole="button"
          hitSlop={TALKBACK_HIT_SLOP}
          accessibilityLabel={label.join(', ')}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') {
              onDelete(id);
            }
          }}
          onPress={() => onOpen(id)}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
          <View style={styles.header}>
            <IconTile icon={INSPECTION_TYPE_ICONS[type]} />
            <View style={rowStyles.content}>
              <Typography variant="heading" numberOfLines={2}>
                {title}
              </Typography>
              <Typography variant="detail" color="textSecondary">
                {`${photoCount} · ${createdDate}`}
              </Typography>
            </View>
            {!hasSecondRow && <StatusBadge status={status} />}
          </View>
          {hasSecondRow && (
            <View style={styles.photos}>
              <PhotoStrip inspection={inspection} />
              <StatusBadge status={status} />
            </View>
          )}
        </Pressable>
        {related.map(({ relation, inspection: other }) => (
          <Pressable
            key={other.id}
            accessibilityRole="button"
            hitSlop={TALKBACK_HIT_SLOP}
            accessibilityLabel={`${relation}: ${other.title}`}
            onPress={() => onOpen(other.id)}
            style={({ pressed }) => [styles.link, pressed && styles.pressed]}
          >
            <Icon name="repeat-outline" size={16} color="textSecondary" />
            <Typography
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              style={rowStyles.content}
            >
              {`${relation} `}
              <Typography variant="detailStrong">{other.title}</Typography>
            </Typography>
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </Pressable>
        ))}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  summary: { gap: space.md, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
