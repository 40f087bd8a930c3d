import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

/** Returns the palette for the system's light or dark appearance. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}
