import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';

interface CardProps {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

/** A surface with a divider between its children. */
export function Card({ children, style }: CardProps): ReactElement {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.surface, borderColor: palette.divider },
        style,
      ]}
    >
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && (
            <View
              style={[styles.divider, { backgroundColor: palette.divider }]}
            />
          )}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  divider: { height: 1 },
});
