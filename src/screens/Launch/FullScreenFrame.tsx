import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/usePalette';

/** The frame of a screen that is shown outside the navigator. */
export function FullScreenFrame({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const palette = usePalette();
  return (
    <SafeAreaView
      style={[styles.frame, { backgroundColor: palette.background }]}
    >
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
