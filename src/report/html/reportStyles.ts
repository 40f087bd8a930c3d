import { lightPalette as palette } from '../../theme/palettes';
import {
  BODY_TOP,
  FOOTER_HEIGHT,
  getBlockHeight,
  PAGE_MARGIN,
  SHA256_GAP,
  SHA256_LINE_HEIGHT,
} from '../layout/pageGeometry';
import type { Paper } from '../layout/paper';
import type { Markup } from './markup';

export const BADGE_ROW_HEIGHT = 30;

// System fonts only: the renderer does not wait for a web font to load.
const SANS_FONTS = '"Helvetica Neue", Roboto, "Noto Sans", sans-serif';
const SERIF_FONTS = 'Charter, "Noto Serif", Georgia, serif';
const MONO_FONTS = 'Menlo, "Noto Sans Mono", monospace';

/** No rule uses a background, because iOS can omit backgrounds. */
export function createStyleSheet(paper: Paper): Markup {
  return {
    html: `
@page { margin: 0; }
* { margin: 0; box-sizing: border-box; }
body {
  width: ${paper.width}px;
  color: ${palette.text};
  font: 14px/20px ${SANS_FONTS};
  font-variant-ligatures: no-common-ligatures;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
}
section { position: relative; height: ${getBlockHeight(paper)}px; overflow: hidden; }
section + section { page-break-before: always; }
header, footer, .body, .sha256, .signatures {
  position: absolute;
  left: ${PAGE_MARGIN}px;
  right: ${PAGE_MARGIN}px;
}
header, footer, .signatures { color: ${palette.textSecondary}; font-size: 12px; line-height: 18px; }
header { top: ${PAGE_MARGIN}px; }
footer { bottom: 0; height: ${FOOTER_HEIGHT}px; padding-top: 9px; border-top: 1px solid ${palette.divider}; }
.body { top: ${BODY_TOP}px; }
.spread { display: flex; justify-content: space-between; align-items: center; }
.serif { font-family: ${SERIF_FONTS}; }
.time, .sha256 { font-family: ${MONO_FONTS}; }
.time, .unbroken, .badge, .sha256 { white-space: nowrap; }
.secondary, .sha256 { color: ${palette.textSecondary}; }
.alert { color: ${palette.error}; }
.running-title { margin-right: 24px; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.sha256 { bottom: ${FOOTER_HEIGHT + SHA256_GAP}px; font-size: 10px; line-height: ${SHA256_LINE_HEIGHT}px; }
.sha256 span { display: inline-block; width: 48px; }
.badges { display: flex; align-items: center; height: ${BADGE_ROW_HEIGHT}px; }
.badge { padding: 2px 10px; border: 1px solid; border-radius: 12px; font-size: 12px; line-height: 18px; font-weight: 700; }
.badge + .badge { margin-left: 6px; }
.brand { display: flex; align-items: center; color: ${palette.text}; font-size: 19px; line-height: 28px; font-weight: 700; }
.brand svg { margin-right: 10px; }
.row { display: flex; border-top: 1px solid ${palette.divider}; }
.row > * { flex: none; }
.row > .value { flex: 1; min-width: 0; }
.signatures { display: flex; justify-content: space-between; }
.signatures p { width: 47%; padding-top: 6px; border-top: 1px solid ${palette.text}; }
`,
  };
}
