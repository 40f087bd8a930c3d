import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompletionMark } from '../../../components/CompletionMark';
import { Icon, type IconName } from '../../../components/Icon';
import { TouchTarget } from '../../../components/TouchTarget';
import { Typography } from '../../../components/Typography';
import { isTipCovered, type TipCoverage } from '../../../data/tipCoverage';
import type { Tip } from '../../../models/tip';
import { MIN_TOUCH_SIZE, radius } from '../../../theme/metrics';
import { usePalette } from '../../../theme/usePalette';

const MARK_SIZE = 28;

interface DiagramMarkerProps {
  /** The tips that this marker stands for. */
  readonly coverage: readonly TipCoverage[];
  readonly currentTipId: string | undefined;
  readonly icon: IconName | undefined;
  readonly centerX: number;
  readonly centerY: number;
  /** Absent if the inspection takes no more photos. */
  readonly onCapture?: (tip: Tip) => void;
}

export function DiagramMarker({
  coverage,
  currentTipId,
  icon,
  centerX,
  centerY,
  onCapture,
}: DiagramMarkerProps): ReactElement | null {
  const palette = usePalette();
  const current = coverage.find(({ tip }) => tip.id === currentTipId);
  const uncovered = coverage.find((entry) => !isTipCovered(entry));
  const tip = (current ?? uncovered ?? coverage[0])?.tip;
  if (!tip) {
    return null;
  }
  const label = `${tip.text} marker, ${uncovered ? 'no photo yet' : 'done'}`;
  const style = [
    styles.marker,
    { left: centerX - MIN_TOUCH_SIZE / 2, top: centerY - MIN_TOUCH_SIZE / 2 },
  ];
  const colors = current
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  const color = current ? 'onPrimary' : 'textSecondary';
  const mark = uncovered ? (
    <View style={[styles.number, colors]}>
      {icon ? (
        <Icon name={icon} size={16} color={color} />
      ) : (
        <Typography
          variant="captionStrong"
          color={color}
          allowFontScaling={false}
        >
          {tip.order}
        </Typography>
      )}
    </View>
  ) : (
    <CompletionMark isComplete size={MARK_SIZE} />
  );

  return onCapture ? (
    <TouchTarget
      aria-label={label}
      accessibilityHint="Opens the camera for this tip"
      onPress={() => onCapture(tip)}
      style={style}
    >
      {mark}
    </TouchTarget>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {mark}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 1.25,
    borderRadius: radius.pill,
  },
});
