export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = {
  thumbnail: 8,
  field: 10,
  button: 12,
  card: 14,
  dialog: 24,
  pill: 999,
} as const;

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Reanimated skips the animation when the system's Reduce Motion is on. */
export const ANIMATION_TIMING = { duration: 180 };
