import type { InspectionType } from '../models/inspection';
import type { Photo } from '../models/photo';
import type { Tip } from '../models/tip';
import { getTips } from './tipCatalog';

export interface TipCoverage {
  readonly tip: Tip;
  /** The photos linked to `tip`, in capture sequence. */
  readonly photos: readonly Photo[];
}

export interface AreaCoverage {
  readonly area: string;
  readonly tips: readonly TipCoverage[];
  readonly coveredTipCount: number;
  readonly photoCount: number;
}

export function isTipCovered({ photos }: TipCoverage): boolean {
  return photos.length > 0;
}

export function getTipCoverage(
  type: InspectionType,
  photos: readonly Photo[],
): TipCoverage[] {
  return getTips(type).map((tip) => ({
    tip,
    photos: photos.filter((photo) => photo.tipId === tip.id),
  }));
}

export function groupCoverageByArea(
  coverage: readonly TipCoverage[],
): AreaCoverage[] {
  const areas = new Set(coverage.map(({ tip }) => tip.area));
  return [...areas].map((area) => {
    const tips = coverage.filter(({ tip }) => tip.area === area);
    return {
      area,
      tips,
      coveredTipCount: tips.filter(isTipCovered).length,
      photoCount: tips.reduce((sum, { photos }) => sum + photos.length, 0),
    };
  });
}
