export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { small: 8, button: 12, tile: 12, dialog: 16, card: 20, full: 999 };

/** Minimum width and height of a touch target, in points. */
export const MIN_TOUCH_SIZE = 44;

/** Values for the boxShadow style. */
export const shadows = {
  card: '0px 8px 24px rgba(0, 0, 0, 0.08)',
  floating: '0px 4px 16px rgba(0, 0, 0, 0.16)',
  pin: '0px 1px 4px rgba(0, 0, 0, 0.28)',
};
