export interface Paper {
  readonly widthPoints: number;
  readonly heightPoints: number;
  /** The page in CSS pixels, the unit of all layout. */
  readonly width: number;
  readonly height: number;
}

const LETTER: Paper = {
  widthPoints: 612,
  heightPoints: 792,
  width: 816,
  height: 1056,
};
const A4: Paper = {
  widthPoints: 595,
  heightPoints: 842,
  width: 794,
  height: 1123,
};

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

export function getPaper(countryCode: string): Paper {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER : A4;
}
