import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSingleFlight } from '../hooks/useSingleFlight';
import type { ColorRole } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => unknown;
  readonly color?: ColorRole;
  readonly size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
}: IconButtonProps): ReactElement {
  const { runAction } = useSingleFlight(onPress);
  return (
    <TouchTarget aria-label={label} onPress={runAction} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
