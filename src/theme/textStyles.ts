import type { TextStyle } from 'react-native';

/**
 * Each name is both a file name (Android) and a PostScript name (iOS). No
 * style sets `fontWeight`: Android would replace the font with the system's.
 */
export const fontFamilies = {
  heading: 'Bitter-Bold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  mono: 'IBMPlexMono-Medium',
} as const;

const { heading, regular, semiBold, mono } = fontFamilies;

export const textStyles = {
  display: { fontFamily: heading, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: heading, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: heading, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: regular, fontSize: 10, lineHeight: 12 },
  monoDisplay: { fontFamily: mono, fontSize: 28, lineHeight: 36 },
  monoBody: { fontFamily: mono, fontSize: 15, lineHeight: 22 },
  monoCaption: { fontFamily: mono, fontSize: 12, lineHeight: 16 },
  monoOverlay: { fontFamily: mono, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;

/** For text in a space that cannot grow, such as a header or a marker. */
export const MAX_CONFINED_FONT_SCALE = 1.2;

/** No line height: iOS draws a single-line input off center with one. */
export const inputTextStyle = { fontFamily: regular, fontSize: 16 } as const;

/** The width of one monospace character, as a fraction of the font size. */
export const MONO_ADVANCE_RATIO = 0.6;
