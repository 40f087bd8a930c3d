import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { lightPalette } from '../theme/palettes';

interface BrandMarkProps {
  readonly size: number;
  readonly cornerColor: string;
}

/** A viewfinder's four corners around an orange clock. */
export function BrandMark({ size, cornerColor }: BrandMarkProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M4 14v-4a6 6 0 0 1 6-6h4M34 4h4a6 6 0 0 1 6 6v4M44 34v4a6 6 0 0 1-6 6h-4M14 44h-4a6 6 0 0 1-6-6v-4"
        stroke={cornerColor}
        strokeWidth={3.5}
      />
      <Circle cx={24} cy={24} r={12} fill={lightPalette.primary} />
      <Path d="M24 17v7l5 3" stroke={lightPalette.onPrimary} strokeWidth={3} />
    </Svg>
  );
}
