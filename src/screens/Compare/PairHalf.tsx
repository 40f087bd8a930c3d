import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoBadges } from '../../components/PhotoBadges';
import { PhotoPlaceholder } from '../../components/PhotoPlaceholder';
import { TimestampStrip } from '../../components/TimestampStrip';
import { WholePhoto } from '../../components/WholePhoto';
import type { Photo } from '../../models/photo';
import { radius, space } from '../../theme/metrics';

interface PairHalfProps {
  readonly label: 'Before' | 'After';
  /** Undefined if the earlier photo has been deleted. */
  readonly photo: Photo | undefined;
  readonly isActive: boolean;
}

export function PairHalf({
  label,
  photo,
  isActive,
}: PairHalfProps): ReactElement {
  if (!photo) {
    return (
      <View style={styles.half}>
        <PhotoPlaceholder message="Earlier photo no longer available" />
      </View>
    );
  }
  return (
    <View style={styles.half}>
      <WholePhoto photo={photo} label={`${label} photo`} isActive={isActive} />
      <TimestampStrip label={label} photo={photo} />
      <PhotoBadges photo={photo} inset={space.sm} />
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
});
