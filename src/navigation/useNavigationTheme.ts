import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { darkPalette } from '../theme/palettes';
import { fontFamilies } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';

// Each font file is one weight. Asking for another makes Android replace it.
const REGULAR_FONT = {
  fontFamily: fontFamilies.regular,
  fontWeight: 'normal',
} as const;
const SEMI_BOLD_FONT = { ...REGULAR_FONT, fontFamily: fontFamilies.semiBold };

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      dark: palette === darkPalette,
      colors: {
        ...DefaultTheme.colors,
        primary: palette.onPrimaryContainer,
        background: palette.background,
        card: palette.background,
        text: palette.text,
        border: palette.divider,
      },
      fonts: {
        regular: REGULAR_FONT,
        medium: SEMI_BOLD_FONT,
        bold: SEMI_BOLD_FONT,
        heavy: SEMI_BOLD_FONT,
      },
    }),
    [palette],
  );
}
