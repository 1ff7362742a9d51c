import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

import { lens, LENS_DIAMETER, SILHOUETTE, tile } from './artwork';

interface Picture {
  art: string;
  pixels: number;
  /** The lens's diameter as a share of the picture's side. */
  lensShare: number;
  /** The App Store refuses an icon with an alpha channel. */
  opaque?: boolean;
}

const ICON_SHARE = 0.78;
/** A launcher shows at most the middle 72 of 108 dp. The lens stays within the safe 66. */
const ADAPTIVE_SHARE = (ICON_SHARE * 72) / 108;
const IOS_ROUNDING = 0.225;

const PICTURES: Record<string, Picture> = {
  icon: { art: tile(0) + lens('dark'), pixels: 1024, lensShare: ICON_SHARE, opaque: true },
  'adaptive-foreground': { art: lens('dark'), pixels: 1024, lensShare: ADAPTIVE_SHARE },
  'adaptive-monochrome': { art: SILHOUETTE, pixels: 1024, lensShare: ADAPTIVE_SHARE },
  'splash-light': { art: lens('light'), pixels: 576, lensShare: 0.98 },
  'splash-dark': { art: lens('dark'), pixels: 576, lensShare: 0.98 },
  favicon: { art: lens('light'), pixels: 48, lensShare: 1 },
  mark: { art: tile(IOS_ROUNDING) + lens('dark'), pixels: 144, lensShare: ICON_SHARE },
};

const RGB_COLOR_TYPE = 2;

function render({ art, pixels, lensShare, opaque }: Picture): Buffer {
  const side = LENS_DIAMETER / lensShare;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${art}</svg>`;
  const png = new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
  return opaque ? PNG.sync.write(PNG.sync.read(png), { colorType: RGB_COLOR_TYPE }) : png;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const file = `assets/identity/${name}.png`;
  writeFileSync(file, render(picture));
  console.log(`Wrote ${file}`);
}
