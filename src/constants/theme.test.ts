import { PALETTES } from './theme';

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'muted', 'accent', 'danger', 'caution'],
  card: ['text', 'muted', 'accent', 'danger', 'caution'],
  glass: ['text', 'muted', 'accent', 'caution'],
  land: ['text', 'muted'],
  well: ['muted'],
  raised: ['text'],
  text: ['background'],
  accent: ['onAccent'],
  accentTint: ['text', 'muted', 'accent', 'caution'],
  danger: ['onDanger'],
  dangerTint: ['danger'],
  cautionTint: ['caution'],
  viirs: ['onViirs'],
  modis: ['onModis'],
  canadaDeep: ['onCanada'],
};

/** WCAG relative luminance of `hex` composited over `backdropGrey` (0 to 1). */
function getLuminance(hex, backdropGrey) {
  const [red, green, blue, alpha = 1] = hex.match(/\w\w/g).map((byte) => parseInt(byte, 16) / 255);
  const [r, g, b] = [red, green, blue]
    .map((channel) => channel * alpha + backdropGrey * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** The lower of the ratios over a black and a white backdrop, since `background` may be translucent. */
function getContrastRatio(foreground, background) {
  const ratios = [0, 1].map((backdropGrey) => {
    const pair = [foreground, background].map((color) => getLuminance(color, backdropGrey) + 0.05);
    return Math.max(...pair) / Math.min(...pair);
  });
  return Math.min(...ratios);
}

test('getContrastRatio gives the known contrasts of black and mid grey on white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(Object.entries(PALETTES))('all text keeps a contrast of 4.5 in %s', (_, colors) => {
  const failingPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND)
    .flatMap(([background, foregrounds]) =>
      foregrounds.map((foreground) => ({
        foreground,
        background,
        ratio: getContrastRatio(colors[foreground], colors[background]),
      })),
    )
    .filter(({ ratio }) => ratio < 4.5);
  expect(failingPairs).toEqual([]);
});
