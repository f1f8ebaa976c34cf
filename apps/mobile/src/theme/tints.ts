/** Backgrounds for artwork. The text and secondaryText colours are readable on all three. */
export interface Tint {
  tile: string;
  gradientStart: string;
  gradientEnd: string;
}

export const lightTints = {
  amber: { tile: '#FEF1DC', gradientStart: '#FDE3B8', gradientEnd: '#FFF7EA' },
  yellow: { tile: '#FDF4D3', gradientStart: '#FBEBAE', gradientEnd: '#FFFAE8' },
  orange: { tile: '#FDEADC', gradientStart: '#FFE0C7', gradientEnd: '#FFF5EC' },
  coral: { tile: '#FCE6DE', gradientStart: '#FFDED2', gradientEnd: '#FEF3EF' },
  red: { tile: '#FCE4E4', gradientStart: '#FFDDDC', gradientEnd: '#FFF3F2' },
  pink: { tile: '#FCE4EC', gradientStart: '#FFDCE8', gradientEnd: '#FFF3F7' },
  violet: { tile: '#EBE6FC', gradientStart: '#E7E0FF', gradientEnd: '#F6F3FF' },
  blue: { tile: '#E2EDFC', gradientStart: '#D6E7FF', gradientEnd: '#F1F7FF' },
  teal: { tile: '#DEF0F5', gradientStart: '#CDEBF3', gradientEnd: '#EFF9FB' },
  green: { tile: '#E2F3E5', gradientStart: '#D0EED7', gradientEnd: '#F1FAF3' },
  brown: { tile: '#F3EAE2', gradientStart: '#F0E2D5', gradientEnd: '#FAF6F1' },
  grey: { tile: '#EFF0F3', gradientStart: '#E4E6EC', gradientEnd: '#F7F8FA' },
} satisfies Record<string, Tint>;

export type TintName = keyof typeof lightTints;

export const darkTints: Record<TintName, Tint> = {
  amber: { tile: '#382A12', gradientStart: '#4A3309', gradientEnd: '#1C1405' },
  yellow: { tile: '#352D10', gradientStart: '#44380A', gradientEnd: '#1A1605' },
  orange: { tile: '#3B2515', gradientStart: '#502A0C', gradientEnd: '#1E1107' },
  coral: { tile: '#3C2119', gradientStart: '#522212', gradientEnd: '#1F0E08' },
  red: { tile: '#3C1D1F', gradientStart: '#521A1D', gradientEnd: '#1F0B0C' },
  pink: { tile: '#3A1C29', gradientStart: '#4F1930', gradientEnd: '#1E0A13' },
  violet: { tile: '#292145', gradientStart: '#32235F', gradientEnd: '#140F26' },
  blue: { tile: '#172941', gradientStart: '#12335C', gradientEnd: '#091524' },
  teal: { tile: '#132F37', gradientStart: '#0D3B48', gradientEnd: '#06181D' },
  green: { tile: '#17301E', gradientStart: '#133D1F', gradientEnd: '#08190D' },
  brown: { tile: '#31271F', gradientStart: '#402E20', gradientEnd: '#19120D' },
  grey: { tile: '#292A2F', gradientStart: '#31333B', gradientEnd: '#141518' },
};
