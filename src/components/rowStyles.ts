import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, space } from '../theme/metrics';

/** The layout that rows inside a `Card` share. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: { flex: 1 },
});
