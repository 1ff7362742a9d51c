import { FONTS } from '@/constants/theme';
import type { Size } from '@/models/map/camera';

import type { Label, TileStyle } from '../tiles';
import { INKS, write } from './ink';
import { DOT_RADIUS, type Placement, type Spot } from './labelLayout';

export type MeasuredLabel = Label & Size;
export type PlacedLabel = MeasuredLabel & Placement & { key: string; style: TileStyle };

const LETTERING = {
  country: { font: `11px ${FONTS.semibold}`, spacing: 1.4, ink: 'plain' },
  province: { font: `9px ${FONTS.semibold}`, spacing: 1.1, ink: 'faint' },
  city: { font: `12px ${FONTS.semibold}`, spacing: 0, ink: 'strong' },
  town: { font: `11.5px ${FONTS.medium}`, spacing: 0, ink: 'plain' },
} as const;

const LINE_HEIGHT = 13;

export const isTown = ({ kind }: Label) => kind === 'city' || kind === 'town';

/** A canvas does not redraw its text when a font arrives. */
export const fontsLoaded = () =>
  Promise.allSettled(Object.values(LETTERING).map(({ font }) => document.fonts.load(font)));

/** A region's name is in capitals, on lines of about a dozen letters. */
function linesOf(label: Label): string[] {
  if (isTown(label)) return [label.name];
  return label.name.toUpperCase().match(/\S.{0,12}(?=\s|$)|\S+/g) ?? [];
}

function takeUp(pen: CanvasRenderingContext2D, { kind }: Label) {
  pen.font = `${LETTERING[kind].font}, sans-serif`;
  pen.letterSpacing = `${LETTERING[kind].spacing}px`;
}

export function measure(pen: CanvasRenderingContext2D, label: Label): MeasuredLabel {
  takeUp(pen, label);
  const widths = linesOf(label).map((line) => pen.measureText(line).width);
  return { ...label, width: Math.ceil(Math.max(...widths)), height: widths.length * LINE_HEIGHT };
}

export function drawLabel(pen: CanvasRenderingContext2D, label: PlacedLabel, { x, y }: Spot) {
  const inks = INKS[label.style];
  pen.save();
  takeUp(pen, label);
  pen.fillStyle = inks[LETTERING[label.kind].ink];
  pen.strokeStyle = inks.halo;
  const top = y + label.offset.y - label.height / 2;
  linesOf(label).forEach((line, index) =>
    write(pen, line, x + label.offset.x, top + (index + 0.5) * LINE_HEIGHT),
  );
  if (label.dot) {
    pen.beginPath();
    pen.arc(x, y, DOT_RADIUS, 0, 2 * Math.PI);
    pen.stroke();
    pen.fill();
  }
  pen.restore();
}
