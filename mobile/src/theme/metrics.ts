export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { bar: 4, control: 8, card: 12, panel: 16, pill: 999 } as const;

export const touch = { target: 44, button: 48, row: 56 } as const;

export const opacity = { pressed: 0.85, disabled: 0.6 } as const;

export const layout = {
  gutter: spacing.lg,
  cardGap: spacing.md,
  maxWidth: 720,
  formWidth: 420,
} as const;
