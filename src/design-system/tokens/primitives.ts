/** Each key is a multiple of the 4-point grid: `spacing[4]` is 16 points. */
export const spacing = { 0.5: 2, 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32, 10: 40, 12: 48 } as const;

export const radii = { small: 8, medium: 12, large: 18, card: 24, sheet: 28, pill: 999 } as const;

export const sizes = { pageMargin: spacing[4], touchTarget: 44, button: 52, listRow: 52 } as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

/** Reanimated skips these animations when the system's reduced motion setting is on. */
export const motion = {
  durations: { short: 120, medium: 220 },
  springs: {
    press: { damping: 13, stiffness: 380, mass: 0.6 },
    progress: { damping: 18, stiffness: 150, mass: 1 },
    selection: { damping: 32, stiffness: 320, mass: 0.8 },
  },
} as const;
