import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { usePalette } from '../../theme/usePalette';
import { FullScreenFrame } from './FullScreenFrame';

/** Lies under the native splash, so that no blank frame can show. */
export function SplashScreen(): ReactElement {
  const palette = usePalette();
  return (
    <FullScreenFrame>
      <View style={styles.center}>
        <BrandMark size={112} cornerColor={palette.text} />
      </View>
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
