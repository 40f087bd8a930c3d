/** The mark on a 100 by 100 canvas: four corners around a clock. */
export const BRAND_MARK = {
  cornersPath:
    'M4 27V18A14 14 0 0 1 18 4H27M73 4H82A14 14 0 0 1 96 18V27M96 73V82A14 14 0 0 1 82 96H73M27 96H18A14 14 0 0 1 4 82V73',
  cornersWidth: 8,
  faceRadius: 28,
  handsPath: 'M50 35.5V50.5L60 57',
  handsWidth: 6.5,
} as const;
