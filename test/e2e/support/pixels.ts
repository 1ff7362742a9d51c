import type { PNG } from 'pngjs';

/** The map snapshot fills the top of the share card, centred on the detection. */
export const CARD_MAP_HEIGHT = 240;

/** Per channel, out of 255. */
const COLOR_TOLERANCE = 12;

/** The "#RRGGBB" colour of each pixel in the rectangle. */
export function readPixels(
  image: PNG,
  { x = 0, y = 0, width = image.width, height = image.height - y },
) {
  return Array.from({ length: width * height }, (_, index) => {
    const offset = 4 * ((y + Math.floor(index / width)) * image.width + x + (index % width));
    return `#${image.data.toString('hex', offset, offset + 3).toUpperCase()}`;
  });
}

export function countMatchingPixels(pixels: string[], expectedColor: string): number {
  const parseChannels = (color: string) => Buffer.from(color.slice(1), 'hex');
  const expected = parseChannels(expectedColor);
  return pixels.filter((pixel) =>
    parseChannels(pixel).every(
      (value, index) => Math.abs(value - expected[index]!) <= COLOR_TOLERANCE,
    ),
  ).length;
}
