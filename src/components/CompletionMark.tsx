import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';

interface CompletionMarkProps {
  readonly isComplete: boolean;
  readonly size?: number;
}

/** An empty ring, or a filled circle with a tick. */
export function CompletionMark({
  isComplete,
  size = 26,
}: CompletionMarkProps): ReactElement {
  const palette = usePalette();
  const colors = isComplete
    ? { backgroundColor: palette.success, borderColor: palette.success }
    : { borderColor: palette.outline };
  return (
    <View style={[styles.mark, { width: size, height: size }, colors]}>
      {isComplete && (
        <Icon name="checkmark" size={Math.round(size * 0.66)} color="surface" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.25,
    borderRadius: radius.pill,
  },
});
