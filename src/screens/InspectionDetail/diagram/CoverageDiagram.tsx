import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { isTipCovered, type TipCoverage } from '../../../data/tipCoverage';
import type { Tip } from '../../../models/tip';
import { space } from '../../../theme/metrics';
import { usePalette } from '../../../theme/usePalette';
import { DiagramMarker } from './DiagramMarker';
import {
  type Diagram,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  type DiagramShape,
} from './diagramTypes';

const STROKE_WIDTHS = { heavy: 2, regular: 1.4, light: 1.1, none: 0 };

interface CoverageDiagramProps {
  readonly diagram: Diagram;
  readonly coverage: readonly TipCoverage[];
  readonly currentTipId: string | undefined;
  readonly onCapture?: (tip: Tip) => void;
}

/** A drawing whose parts fill in as their tips get photos. */
export function CoverageDiagram({
  diagram,
  coverage,
  currentTipId,
  onCapture,
}: CoverageDiagramProps): ReactElement {
  const palette = usePalette();
  const cardWidth = useWindowDimensions().width - 2 * space.lg - 2;
  const scale = Math.min(1.1, cardWidth / DIAGRAM_WIDTH);
  const size = { width: DIAGRAM_WIDTH * scale, height: DIAGRAM_HEIGHT * scale };
  const coveredTipIds = new Set(
    coverage.filter(isTipCovered).map(({ tip }) => tip.id),
  );

  function getFill({ tipId, fill }: DiagramShape): string {
    if (tipId !== undefined && coveredTipIds.has(tipId)) {
      return palette.diagramCovered;
    }
    if (tipId !== undefined && tipId === currentTipId) {
      return palette.diagramCurrent;
    }
    if (fill === undefined) {
      return palette.surface;
    }
    return fill === 'muted' ? palette.surfaceMuted : 'none';
  }

  return (
    <View style={[styles.diagram, size]}>
      <Svg
        aria-hidden
        {...size}
        viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {diagram.shapes.map((shape, index) => (
          <Path
            key={index}
            testID={shape.tipId && `diagram-${shape.tipId}`}
            d={shape.path}
            fill={getFill(shape)}
            stroke={shape.stroke === 'light' ? palette.outline : palette.text}
            strokeWidth={STROKE_WIDTHS[shape.stroke ?? 'regular']}
          />
        ))}
        {diagram.markers.map(
          ({ x, y, target }, index) =>
            target && (
              <G key={index}>
                <Line
                  x1={x}
                  y1={y}
                  x2={target[0]}
                  y2={target[1]}
                  stroke={palette.outline}
                  strokeDasharray="1 3"
                />
                <Circle
                  cx={target[0]}
                  cy={target[1]}
                  r={1.8}
                  fill={palette.outline}
                />
              </G>
            ),
        )}
      </Svg>
      {diagram.markers.map(({ tipIds, icon, x, y }, index) => (
        <DiagramMarker
          key={index}
          coverage={coverage.filter(({ tip }) => tipIds.includes(tip.id))}
          currentTipId={currentTipId}
          icon={icon}
          centerX={x * scale}
          centerY={y * scale}
          onCapture={onCapture}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignSelf: 'center', marginVertical: space.xs },
});
