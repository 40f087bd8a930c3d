import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_COLUMNS = 300;

/** True if the system's text size leaves no room for side-by-side labels. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
