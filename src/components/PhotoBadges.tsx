import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../models/photo';
import { Badge } from './Badge';
import { CLOCK_CHANGED_LABEL, DAMAGE_LABEL } from './photoLabels';

interface PhotoBadgesProps {
  readonly photo: Photo;
  /** The distance from the top and sides of the parent. */
  readonly inset: number;
  readonly children?: ReactNode;
}

/** Lies over the top left corner of a photo. */
export function PhotoBadges({
  photo,
  inset,
  children,
}: PhotoBadgesProps): ReactElement {
  return (
    <View style={[styles.badges, { top: inset, left: inset, right: inset }]}>
      {children}
      {photo.isDamage && <Badge label={DAMAGE_LABEL} tone="error" />}
      {photo.isClockChanged && (
        <Badge label={CLOCK_CHANGED_LABEL} tone="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: 2,
    pointerEvents: 'none',
  },
});
