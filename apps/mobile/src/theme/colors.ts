export const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  /** Cards, chips, sheets and dialogs. */
  card: '#FFFFFF',
  cardBorder: '#ECECEC',
  /** Secondary buttons, skeletons and progress tracks. */
  fill: '#E9E9EB',
  text: '#000000',
  secondaryText: '#666666',
  primary: '#0066D6',
  onPrimary: '#FFFFFF',
  primarySurface: '#E3EEFC',
  primaryHalo: 'rgba(0, 102, 214, 0.2)',
  divider: '#E0E0E0',
  controlBorder: '#8E8E93',
  success: '#1E7B34',
  successSurface: '#E4F3E7',
  warning: '#B25000',
  warningSurface: '#FDF0E3',
  error: '#D70015',
  onError: '#FFFFFF',
  errorSurface: '#FDECEC',
  tabBar: 'rgba(255, 255, 255, 0.97)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  switchThumb: '#FFFFFF',
  onMedal: '#000000',
  onAvatar: '#FFFFFF',
  photoBackdrop: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.6)',
  onPhoto: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#000000',
  surface: '#1C1C1E',
  card: '#1C1C1E',
  cardBorder: '#2C2C2E',
  fill: '#2C2C2E',
  text: '#FFFFFF',
  secondaryText: '#ABABAB',
  primary: '#0A84FF',
  onPrimary: '#000000',
  primarySurface: '#051B33',
  primaryHalo: 'rgba(10, 132, 255, 0.3)',
  divider: '#38383A',
  controlBorder: '#6C6C70',
  success: '#32D74B',
  successSurface: '#0B2810',
  warning: '#FF9F0A',
  warningSurface: '#2F1E04',
  error: '#FF453A',
  onError: '#000000',
  errorSurface: '#330D0B',
  tabBar: 'rgba(22, 22, 24, 0.97)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Backgrounds of ranks 1, 2 and 3. */
export const medalColors = ['#FFCF40', '#D5D8DE', '#EDB48A'];

export const avatarColors = [
  '#5856D6',
  '#B25000',
  '#1E7B34',
  '#0066D6',
  '#C2255C',
  '#0B7285',
  '#862E9C',
  '#7A5C3E',
];

export type MapTier = 'top3' | 'top10' | 'other';

export const lightTierColors: Record<MapTier, string> = {
  top3: '#F2B100',
  top10: '#0066D6',
  other: '#8E8E93',
};
export const darkTierColors: Record<MapTier, string> = {
  top3: '#FFCF40',
  top10: '#0A84FF',
  other: '#8E8E93',
};
