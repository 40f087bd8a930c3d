import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_MARK } from '../theme/brandMark';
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
      viewBox="0 0 100 100"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d={BRAND_MARK.cornersPath}
        stroke={cornerColor}
        strokeWidth={BRAND_MARK.cornersWidth}
      />
      <Circle
        cx={50}
        cy={50}
        r={BRAND_MARK.faceRadius}
        fill={lightPalette.primary}
      />
      <Path
        d={BRAND_MARK.handsPath}
        stroke={lightPalette.onPrimary}
        strokeWidth={BRAND_MARK.handsWidth}
      />
    </Svg>
  );
}
