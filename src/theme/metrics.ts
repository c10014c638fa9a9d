export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const sizes = {
  screenMargin: 24,
  maxContentWidth: 640,
  /** Up to this width, crowded rows use smaller text. */
  narrowScreenWidth: 350,
  radius: 2,
  borderWidth: 1,
  touchTarget: 48,
  compactTouchTarget: 44,
  button: 52,
  row: 66,
  singleLineRow: 54,
  icon: 22,
  smallIcon: 18,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.35 } as const;
