import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { rowStyles } from './rowStyles';
import { TouchTarget } from './TouchTarget';
import { Typography } from './Typography';

interface LinkRowProps {
  readonly label: string;
  readonly value: string;
  readonly onPress: () => void;
  readonly leading?: ReactNode;
}

/** A card row that shows a labeled value and opens a chooser or a screen. */
export function LinkRow({
  label,
  value,
  onPress,
  leading,
}: LinkRowProps): ReactElement {
  return (
    <TouchTarget
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={rowStyles.row}
    >
      {leading}
      <View style={rowStyles.content}>
        <Typography variant="detail" color="textSecondary">
          {label}
        </Typography>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {value}
        </Typography>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </TouchTarget>
  );
}
