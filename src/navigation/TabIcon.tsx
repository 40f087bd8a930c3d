import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { radius } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';

interface TabIconProps {
  readonly icon: IconName;
  readonly isSelected: boolean;
}

/** The selected tab has a pill, so that color is not its only sign. */
export function TabIcon({ icon, isSelected }: TabIconProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.pill,
        isSelected && { backgroundColor: palette.primaryContainer },
      ]}
    >
      <Icon
        name={icon}
        size={22}
        color={isSelected ? 'onPrimaryContainer' : 'textSecondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radius.pill,
  },
});
