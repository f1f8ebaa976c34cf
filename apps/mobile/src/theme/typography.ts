import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 44, lineHeight: 52, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.3 },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.2 },
  bodyLarge: { fontSize: 16, lineHeight: 23, fontWeight: '400', letterSpacing: -0.2 },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600', letterSpacing: -0.1 },
  metadata: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.1 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionBold: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Font scale limit for titles, which start large, and for text inside a fixed shape. */
export const LIMITED_FONT_SCALE = 1.3;
