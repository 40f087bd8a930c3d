export const lightPalette = {
  background: '#F6F1E8',
  surface: '#FFFDF9',
  surfaceMuted: '#ECE4D6',
  divider: '#E4DACA',
  outline: '#8C806F',
  text: '#221E1A',
  textSecondary: '#675D51',
  primary: '#F98A3C',
  onPrimary: '#221E1A',
  primaryContainer: '#FFE6D3',
  /** Also the color of links. */
  onPrimaryContainer: '#A3440A',
  success: '#35624F',
  successContainer: '#DDE9E1',
  error: '#B3261E',
  errorContainer: '#FBE3DF',
  inverseSurface: '#221E1A',
  onInverseSurface: '#FFFDF9',
  timestamp: '#FFB067',
  timestampLabel: '#FFFDF9',
  /** 85% opaque, because it lies over photos. */
  timestampContainer: '#16130FD9',
  photoBackdrop: '#16130F',
  scrim: '#16130F85',
};

export type Palette = Readonly<typeof lightPalette>;
export type ColorRole = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  background: '#1B1815',
  surface: '#27221E',
  surfaceMuted: '#342E28',
  divider: '#3A332C',
  outline: '#85796A',
  text: '#F3EEE6',
  textSecondary: '#B7AC9D',
  primaryContainer: '#43291A',
  onPrimaryContainer: '#FFA96F',
  success: '#9CC7B1',
  successContainer: '#24372E',
  error: '#FF9A8F',
  errorContainer: '#45221F',
  inverseSurface: '#F3EEE6',
  onInverseSurface: '#221E1A',
  photoBackdrop: '#0F0D0B',
  scrim: '#000000A6',
};
