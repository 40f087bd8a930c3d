import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import type { ColorRole } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';

export type IconName = IoniconsIconName;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorRole;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  );
}
