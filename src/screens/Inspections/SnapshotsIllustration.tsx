import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fontFamilies } from '../../theme/textStyles';
import { usePalette } from '../../theme/usePalette';

const WIDTH = 270;
const HEIGHT = 196;

/** Two instant photos, of a house and of a car with a date stamp. */
export function SnapshotsIllustration(): ReactElement {
  const palette = usePalette();
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(HEIGHT, windowHeight * 0.23);
  const outline = {
    fill: palette.surface,
    stroke: palette.text,
    strokeWidth: 2.5,
  };
  return (
    <Svg
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      <G transform="translate(4 22) rotate(-7)">
        <Rect width={138} height={158} rx={11} {...outline} />
        <Rect
          x={11}
          y={11}
          width={116}
          height={106}
          rx={5}
          fill={palette.successContainer}
        />
        <Path d="M35 64v42h68V64L69 34z" {...outline} />
        <Path d="M27 71l42-37 42 37" {...outline} fill="none" />
        <Path d="M59 106V79h20v27z" {...outline} fill={palette.primary} />
        <Path d="M16 137h62" stroke={palette.divider} strokeWidth={8} />
      </G>
      <G transform="translate(128 18) rotate(6)">
        <Rect width={138} height={158} rx={11} {...outline} />
        <Rect
          x={11}
          y={11}
          width={116}
          height={100}
          rx={5}
          fill={palette.primaryContainer}
        />
        <Path
          d="M20 84V72q0-7 8-9l7-1 10-15q2-3 6-3h30q4 0 7 3l13 15 10 2q7 2 7 9v11z"
          {...outline}
        />
        <Path d="M35 62h66M66 44v18" {...outline} strokeWidth={2} />
        <Circle cx={43} cy={85} r={9} {...outline} fill={palette.success} />
        <Circle cx={96} cy={85} r={9} {...outline} fill={palette.success} />
        <Rect
          x={11}
          y={120}
          width={116}
          height={27}
          rx={6}
          fill={palette.photoBackdrop}
        />
        <SvgText
          x={69}
          y={139}
          textAnchor="middle"
          fontFamily={fontFamilies.mono}
          fontSize={15}
          fill={palette.timestamp}
        >
          10:42:07
        </SvgText>
      </G>
    </Svg>
  );
}
