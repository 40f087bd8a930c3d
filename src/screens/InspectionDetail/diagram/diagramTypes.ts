import type { IconName } from '../../../components/Icon';

export const DIAGRAM_WIDTH = 360;
export const DIAGRAM_HEIGHT = 180;

/** An SVG path. Shapes are drawn in the order in which they are listed. */
export interface DiagramShape {
  readonly path: string;
  /** The shape fills in once this tip has a photo. */
  readonly tipId?: string;
  /** Its fill until then. The default is the card's surface. */
  readonly fill?: 'muted' | 'none';
  /** The default is a regular outline. */
  readonly stroke?: 'heavy' | 'light' | 'none';
}

export interface DiagramMarkerSpec {
  /** The marker stands for these tips, and captures for the first open one. */
  readonly tipIds: readonly string[];
  /** Shown in place of the tip's number. */
  readonly icon?: IconName;
  readonly x: number;
  readonly y: number;
  /** The point that a leader line joins the marker to. */
  readonly target?: readonly [x: number, y: number];
}

export interface Diagram {
  readonly shapes: readonly DiagramShape[];
  readonly markers: readonly DiagramMarkerSpec[];
}
