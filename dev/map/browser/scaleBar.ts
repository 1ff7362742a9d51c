import { FONTS, SPACE } from '@/constants/theme';
import { latToY, worldSize, yToLat } from '@/models/geo/mercator';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@/models/geo/position';
import type { Insets, Viewport } from '@/models/map/camera';
import { inUnit } from '@/models/units';

import type { TileStyle } from '../tiles';
import { createPen, INKS, write } from './ink';
import type { Patch } from './labelLayout';
import { fontsLoaded } from './lettering';

const BOX = { width: 96, height: 32 };
const LEFT = 2.5;
const LONGEST = 90;

/** Kilometres above the line and miles below it. */
const UNITS = [
  { unit: 'km', small: { name: 'm', per: 1000 }, side: -1 },
  { unit: 'mi', small: { name: 'ft', per: 5280 }, side: 1 },
] as const;

function roundDown(length: number): number {
  const power = 10 ** Math.floor(Math.log10(length));
  return power * ([5, 3, 2].find((step) => step * power <= length) ?? 1);
}

/** Mercator's scale changes with latitude, so it is taken in the middle of the uncovered part. */
function kmPerPoint(view: Viewport, covered: Insets): number {
  const scale = worldSize(view.zoom);
  const lat = yToLat(latToY(view.lat) + (covered.top - covered.bottom) / 2 / scale);
  return (360 * KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / scale;
}

export function createScaleBar(container: HTMLElement) {
  const pen = createPen(BOX);
  pen.canvas.className = 'map-scale';
  container.append(pen.canvas);

  function draw(longestKm: number, style: TileStyle) {
    const middle = BOX.height / 2;
    const bar = new Path2D();
    pen.clearRect(0, 0, BOX.width, BOX.height);
    pen.font = `9.5px ${FONTS.semibold}, sans-serif`;
    pen.textAlign = 'left';
    pen.fillStyle = INKS[style].plain;
    pen.strokeStyle = INKS[style].halo;
    for (const { unit, small, side } of UNITS) {
      const whole = inUnit(longestKm, unit);
      const [longest, name] = whole < 1 ? [whole * small.per, small.name] : [whole, unit];
      const length = roundDown(longest);
      bar.addPath(new Path2D(`M${LEFT} ${middle}h${(LONGEST * length) / longest}v${side * 5}`));
      write(pen, `${length} ${name}`, LEFT, middle + side * 8.5 + 0.5);
    }
    pen.stroke(bar);
    pen.lineWidth = 1;
    pen.strokeStyle = INKS[style].plain;
    pen.stroke(bar);
  }

  /** Returns the room that it takes. */
  function show(view: Viewport, covered: Insets, style: TileStyle): Patch {
    const left = covered.left + SPACE.md;
    const top = view.height - covered.bottom - SPACE.xs - BOX.height;
    Object.assign(pen.canvas.style, { left: `${left}px`, top: `${top}px` });
    void fontsLoaded().then(() => draw(LONGEST * kmPerPoint(view, covered), style));
    return { x: left + BOX.width / 2, y: top + BOX.height / 2, ...BOX };
  }

  return { show, remove: () => pen.canvas.remove() };
}
