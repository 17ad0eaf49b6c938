export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 };

export const radii = {
  tile: 12,
  field: 14,
  button: 20,
  card: 20,
  bubble: 20,
  sheet: 28,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  field: 52,
  button: 54,
  /** Space after a list's last row, which keeps it clear of the raised centre tab. */
  scrollEndPadding: 40,
};

export const opacities = { pressed: 0.7, disabled: 0.45 };
