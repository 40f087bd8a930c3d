import { getTipCoverage, groupCoverageByArea } from '../../data/tipCoverage';
import { INSPECTION_TYPE_LABELS } from '../../models/inspection';
import { BRAND_MARK } from '../../theme/brandMark';
import { lightPalette as palette } from '../../theme/palettes';
import { formatCount } from '../../utils/quantityFormat';
import {
  BODY_TOP,
  getContentWidth,
  getFooterTop,
} from '../layout/pageGeometry';
import { collapseWhitespace, fitText, getLineHeight } from '../layout/textFit';
import { type CoverFact, listCoverFacts } from './coverFacts';
import {
  createGap,
  createParagraph,
  getFontStyle,
  type Markup,
  markup,
  stackBlocks,
  type TextBlock,
} from './markup';
import type { ReportContent } from './reportContent';

interface Density {
  readonly fontSize: number;
  readonly rowPadding: number;
  readonly sectionGap: number;
  readonly maxTitleHeight: number;
}

/** The cover takes the first density at which it fits on one page. */
const DENSITIES: readonly Density[] = [
  { fontSize: 14, rowPadding: 9, sectionGap: 44, maxTitleHeight: 112 },
  { fontSize: 14, rowPadding: 8, sectionGap: 32, maxTitleHeight: 112 },
  { fontSize: 14, rowPadding: 6, sectionGap: 24, maxTitleHeight: 96 },
  { fontSize: 13, rowPadding: 4, sectionGap: 20, maxTitleHeight: 84 },
  { fontSize: 12, rowPadding: 3, sectionGap: 16, maxTitleHeight: 76 },
  { fontSize: 11, rowPadding: 2, sectionGap: 12, maxTitleHeight: 68 },
  { fontSize: 10, rowPadding: 1, sectionGap: 10, maxTitleHeight: 60 },
];
const MAX_DENSITY: Density = {
  fontSize: 9,
  rowPadding: 1,
  sectionGap: 8,
  maxTitleHeight: 60,
};

const TITLE_FONT_SIZE = 40;
const LABEL_WIDTH_EM = 9.5;
const ROW_BORDER_WIDTH = 1;
/** From the signature lines to the footer. */
const SIGNATURE_LABEL_HEIGHT = 56;
/** The blank space above the signature lines. */
const SIGNATURE_HEIGHT = 48;

const LOGO = markup`<svg width="28" height="28" viewBox="0 0 100 100" fill="none" stroke="${palette.text}" stroke-linecap="round" stroke-linejoin="round">
  <path stroke-width="${BRAND_MARK.cornersWidth}" d="${BRAND_MARK.cornersPath}"/>
  <circle cx="50" cy="50" r="${BRAND_MARK.faceRadius}" fill="${palette.primary}" stroke="none"/>
  <path stroke-width="${BRAND_MARK.handsWidth}" d="${BRAND_MARK.handsPath}"/>
</svg>`;

export function createCoverPage(content: ReportContent): Markup {
  const signatureTop = getFooterTop(content.paper) - SIGNATURE_LABEL_HEIGHT;
  const summary = fitSummary(
    content,
    signatureTop - SIGNATURE_HEIGHT - BODY_TOP,
  );
  return markup`
    <header class="spread">
      <p class="brand serif">${LOGO}Asfound</p>
      <p>CONDITION REPORT</p>
    </header>
    <div class="body">${summary.content}</div>
    <div class="signatures" style="top:${signatureTop}px">
      <p>Documented by: name, signature, date</p>
      <p>Acknowledged by: name, signature, date</p>
    </div>`;
}

function fitSummary(content: ReportContent, maxHeight: number): TextBlock {
  const facts = listCoverFacts(content);
  const width = getContentWidth(content.paper);
  const createSummary = (density: Density): TextBlock =>
    stackBlocks([
      createGap(density.sectionGap),
      createTitle(content, density),
      createGap(density.sectionGap - density.rowPadding),
      ...facts.map((fact) => createFactRow(fact, width, density)),
      ...createCoverage(content, density),
    ]);
  for (const density of DENSITIES) {
    const summary = createSummary(density);
    if (summary.height <= maxHeight) {
      return summary;
    }
  }
  return createSummary(MAX_DENSITY);
}

function createTitle(
  { source: { inspection }, paper }: ReportContent,
  { fontSize, maxTitleHeight }: Density,
): TextBlock {
  const width = getContentWidth(paper);
  const titleStyle = { fontSize: TITLE_FONT_SIZE, isBold: true };
  const title = fitText(inspection.title, titleStyle, width, maxTitleHeight);
  const subtitle = fitText(
    [INSPECTION_TYPE_LABELS[inspection.type], inspection.locationLabel]
      .filter((text) => text !== null)
      .join(' · '),
    { fontSize: fontSize + 2 },
    width,
  );
  return stackBlocks([
    createParagraph(title, 'serif'),
    createParagraph(subtitle, 'secondary'),
  ]);
}

function createRow(
  cells: Markup,
  textHeight: number,
  { fontSize, rowPadding }: Density,
): TextBlock {
  return {
    content: markup`<div class="row" style="${getFontStyle(fontSize)};padding:${rowPadding}px 0">${cells}</div>`,
    height: ROW_BORDER_WIDTH + 2 * rowPadding + textHeight,
  };
}

function createFactRow(
  { label, parts }: CoverFact,
  width: number,
  density: Density,
): TextBlock {
  const { fontSize } = density;
  const labelWidth = Math.round(LABEL_WIDTH_EM * fontSize);
  // A timestamp is one unbreakable word, and each character is a digit wide.
  const measuredText = parts
    .map(({ text, isTimestamp }) =>
      isTimestamp ? '0'.repeat(text.length) : text,
    )
    .join(' ');
  const { height } = fitText(measuredText, { fontSize }, width - labelWidth);
  const value = parts.map(({ text, isTimestamp }) =>
    isTimestamp
      ? markup`<span class="time">${text}</span> `
      : markup`<bdi>${collapseWhitespace(text)}</bdi> `,
  );
  return createRow(
    markup`<p class="secondary" style="width:${labelWidth}px">${label}</p><p class="value">${value}</p>`,
    height,
    density,
  );
}

/** Counts the photos that the report shows. Empty for a type without tips. */
function createCoverage(
  { source, pages }: ReportContent,
  density: Density,
): TextBlock[] {
  const photos = pages.map(({ photo }) => photo);
  const areas = groupCoverageByArea(
    getTipCoverage(source.inspection.type, photos),
  );
  if (areas.length === 0) {
    return [];
  }
  const createAreaRow = (
    area: string,
    tipSummary: string,
    photoCount: number,
  ): TextBlock =>
    createRow(
      markup`<p style="width:54%">${area}</p><p class="value secondary">${tipSummary}</p><p>${formatCount(photoCount, 'photo')}</p>`,
      getLineHeight(density.fontSize),
      density,
    );
  const otherPhotoCount = areas.reduce(
    (count, { photoCount }) => count - photoCount,
    photos.length,
  );
  const headingFontSize = density.fontSize + 4;

  return [
    createGap(density.sectionGap - density.rowPadding),
    {
      content: markup`<h2 class="serif" style="${getFontStyle(headingFontSize)}">What was photographed</h2>`,
      height: getLineHeight(headingFontSize),
    },
    createGap(density.rowPadding),
    ...areas.map(({ area, tips, coveredTipCount, photoCount }) =>
      createAreaRow(
        area,
        `${coveredTipCount} of ${formatCount(tips.length, 'tip')}`,
        photoCount,
      ),
    ),
    ...(otherPhotoCount > 0
      ? [createAreaRow('Other photos', '', otherPhotoCount)]
      : []),
  ];
}
