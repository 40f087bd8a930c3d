import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { TouchTarget } from './TouchTarget';
import { Typography } from './Typography';

interface SegmentedRowProps<Value> {
  readonly label: string;
  readonly options: readonly { value: Value; label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A card row with a label above a choice of two or three options. */
export function SegmentedRow<const Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedRowProps<Value>): ReactElement {
  const palette = usePalette();
  const selectedStyle = {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
  };
  return (
    <View style={styles.row}>
      <Typography variant="bodyStrong">{label}</Typography>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: palette.surfaceMuted }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <TouchTarget
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && selectedStyle]}
            >
              <Typography
                variant="detailStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </Typography>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: 14, paddingVertical: space.md },
  track: { flexDirection: 'row', padding: 2, borderRadius: radius.button },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.field,
  },
});
