import type { ColorRole } from './palettes';

export type Tone = 'neutral' | 'accent' | 'success' | 'error';

/** The tinted background of each tone, and the color of what lies on it. */
export const TONE_COLORS: Record<
  Tone,
  { readonly container: ColorRole; readonly content: ColorRole }
> = {
  neutral: { container: 'surfaceMuted', content: 'text' },
  accent: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  success: { container: 'successContainer', content: 'success' },
  error: { container: 'errorContainer', content: 'error' },
};
