import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/metrics';
import { MAX_CONFINED_FONT_SCALE } from '../theme/textStyles';
import { TouchTarget } from './TouchTarget';
import { Typography } from './Typography';

interface HeaderTextButtonProps {
  readonly label: string;
  readonly onPress: () => void;
}

export function HeaderTextButton({
  label,
  onPress,
}: HeaderTextButtonProps): ReactElement {
  return (
    <TouchTarget aria-label={label} onPress={onPress} style={styles.button}>
      <Typography
        variant="bodyStrong"
        color="onPrimaryContainer"
        maxFontSizeMultiplier={MAX_CONFINED_FONT_SCALE}
      >
        {label}
      </Typography>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: space.md },
});
