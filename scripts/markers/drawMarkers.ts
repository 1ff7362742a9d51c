// Draws assets/markers. Run with: npx tsx scripts/markers/drawMarkers.ts

import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { pinPlate, type Plate, pointPlate } from '@/components/map/sceneLook';
import { SIZE } from '@/constants/theme';

const FOLDER = path.join(__dirname, '../../assets/markers');

/** `extent` is the picture's side in points. A native marker takes taps all over its picture. */
function draw(name: string, plate: Plate, extent = plate.side) {
  const { side, cornerRadius, turnDeg, fill, edge, edgeWidth } = plate;
  const inner = side - edgeWidth;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${extent}" height="${extent}">
    <rect x="${-inner / 2}" y="${-inner / 2}" width="${inner}" height="${inner}"
      rx="${cornerRadius - edgeWidth / 2}" fill="${fill}" stroke="${edge}" stroke-width="${edgeWidth}"
      transform="translate(${extent / 2} ${extent / 2}) rotate(${turnDeg})"/>
  </svg>`;
  for (const scale of [1, 2, 3]) {
    const picture = new Resvg(svg, { fitTo: { mode: 'zoom', value: scale } }).render();
    writeFileSync(
      path.join(FOLDER, `${name}${scale > 1 ? `@${scale}x` : ''}.png`),
      picture.asPng(),
    );
  }
}

for (const source of ['VIIRS', 'MODIS', 'hotspot'] as const) {
  draw(source.toLowerCase(), pointPlate({ source, older: false }), SIZE.touch);
  draw(`${source.toLowerCase()}-older`, pointPlate({ source, older: true }), SIZE.touch);
}
for (const scheme of ['light', 'dark'] as const) {
  draw(`place-${scheme}`, pinPlate('place', scheme));
  draw(`selection-${scheme}`, pinPlate('selection', scheme));
}
draw('user', pinPlate('user', 'light'));
