/** No notification banner will cover the top of the screen. */
export const QUIET = { conditions: { notifications: 'denied' } } as const;

export const SMALL_AND_STILL = {
  ...QUIET,
  viewport: { width: 360, height: 640 },
  reducedMotion: 'reduce',
} as const;
