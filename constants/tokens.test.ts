import { DARK_COLORS, LIGHT_COLORS, TONES } from './tokens';
import type { ColorName } from './tokens';

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_BACKGROUNDS: ColorName[] = ['canvas', 'surface', 'fill', 'divider', 'primaryTint'];

const TEXT_PAIRS: ColorPair[] = [
  ...TEXT_BACKGROUNDS.flatMap((background): ColorPair[] => [
    ['text', background],
    ['textSecondary', background],
  ]),
  ...Object.values(TONES).map(({ foreground, background }): ColorPair => [foreground, background]),
  ['primary', 'surface'],
  ['primaryText', 'canvas'],
  ['successText', 'surface'],
  ['warningText', 'surface'],
  ['errorText', 'surface'],
  ['errorText', 'canvas'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'errorText'],
  ['inverseText', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function calculateContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('calculates the reference ratio of 4.54 for #767676 on white', () => {
  expect(calculateContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test('the outline of an unchecked control has a contrast of at least 3', () => {
    expect(calculateContrastRatio(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
