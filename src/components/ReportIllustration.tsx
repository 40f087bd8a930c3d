import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme/usePalette';

const WIDTH = 220;
const HEIGHT = 190;

/** A cover and a photo page, with a tick if `isComplete`. */
export function ReportIllustration({
  isComplete = false,
}: {
  readonly isComplete?: boolean;
}): ReactElement {
  const palette = usePalette();
  const height = Math.min(HEIGHT, useWindowDimensions().height * 0.21);
  const line = { stroke: palette.text, strokeWidth: 2.5, fill: 'none' };
  const page = {
    ...line,
    width: 116,
    height: 152,
    rx: 9,
    fill: palette.surface,
  };
  return (
    <Svg
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      <G transform="translate(6 24) rotate(-7)">
        <Rect {...page} />
        <Circle cx={23} cy={24} r={8} fill={palette.primary} />
        <Path d="M18 50h52" stroke={palette.text} strokeWidth={7} />
        <Path
          d="M17 72h70M17 87h58M17 102h66M17 128h32"
          stroke={palette.divider}
          strokeWidth={5}
        />
      </G>
      <G transform="translate(98 16) rotate(6)">
        <Rect {...page} />
        <Rect
          x={12}
          y={13}
          width={64}
          height={15}
          rx={4}
          fill={palette.photoBackdrop}
        />
        <Path
          d="M19 20.5h11m6 0h11m6 0h11"
          stroke={palette.timestamp}
          strokeWidth={3}
        />
        <Rect
          x={12}
          y={37}
          width={92}
          height={76}
          rx={5}
          fill={palette.successContainer}
        />
        <Path d="M36 76v26h44V76L58 57z" {...line} fill={palette.surface} />
        <Path d="M52 102V85h12v17z" {...line} fill={palette.primary} />
        <Path d="M15 130h58" stroke={palette.divider} strokeWidth={5} />
      </G>
      {isComplete && (
        <G>
          <Circle
            cx={190}
            cy={162}
            r={24}
            fill={palette.success}
            stroke={palette.background}
            strokeWidth={5}
          />
          <Path
            d="M180 162l7 7 13-14"
            {...line}
            stroke={palette.surface}
            strokeWidth={4}
          />
        </G>
      )}
    </Svg>
  );
}
