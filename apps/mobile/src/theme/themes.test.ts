import { avatarColors, medalColors, type ColorName } from './colors';
import { darkTheme, lightTheme } from './themes';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function computeLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrastRatio(foreground: string, background: string): number {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findMinContrastRatio(foregrounds: string[], backgrounds: string[]): number {
  return Math.min(
    ...foregrounds.flatMap((foreground) =>
      backgrounds.map((background) => computeContrastRatio(foreground, background)),
    ),
  );
}

describe.each([lightTheme, darkTheme])('$scheme theme contrast', ({ colors, tints }) => {
  it.each(Object.entries(tints))('is at least 4.5 for text on the %s tint', (_name, tint) => {
    const actual = findMinContrastRatio([colors.text, colors.secondaryText], Object.values(tint));

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each<ColorName>(['text', 'secondaryText', 'primary', 'success', 'warning', 'error'])(
    'is at least 4.5 for %s on the background, surface and card',
    (name) => {
      const actual = findMinContrastRatio(
        [colors[name]],
        [colors.background, colors.surface, colors.card],
      );

      expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  it.each<[ColorName, ColorName]>([
    ['onPrimary', 'primary'],
    ['onError', 'error'],
    ['primary', 'primarySurface'],
    ['success', 'successSurface'],
    ['warning', 'warningSurface'],
    ['error', 'errorSurface'],
    ['secondaryText', 'fill'],
    ['secondaryText', 'warningSurface'],
  ])('is at least 4.5 for %s on %s', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it('is at least 4.5 for the rank on every medal', () => {
    expect(findMinContrastRatio([colors.onMedal], medalColors)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it('is at least 4.5 for the initial on every avatar colour', () => {
    expect(findMinContrastRatio([colors.onAvatar], avatarColors)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
