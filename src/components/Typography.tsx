import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports -- The one wrapper of Text.
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../theme/palettes';
import {
  MAX_FONT_SCALE,
  textStyles,
  type TextVariant,
} from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';

interface TypographyProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  readonly isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.base,
        textStyles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of pushing its neighbors off the screen.
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
