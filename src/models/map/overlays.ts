import { pointMarker } from './markers';
import { instrumentOf } from '../fires/feeds';
import type { Position } from '../geo/position';
import { type PanelStack, topOf } from '../panels';
import type { MarkSource, PinMarker, SceneCircle, SceneMarker } from './scene';

export const MAX_PINS = 4;

/** The pins and circles that belong to the open sheets and to the user's position. */
export function overlaysOf(
  stack: PanelStack,
  user: (Position & { accuracyM: number | null }) | null,
) {
  const pins: SceneMarker[] = [];
  const circles: SceneCircle[] = [];
  const pin = (kind: PinMarker['kind'], { lat, lon }: Position) =>
    pins.push({ kind, key: kind, lat, lon });
  const circle = (kind: SceneCircle['kind'], { lat, lon }: Position, radiusKm: number) =>
    circles.push({ kind, key: kind, lat, lon, radiusKm });

  for (const panel of stack) {
    if (panel.kind === 'locate' && user) circle('ring', user, panel.radiusKm);
    if (panel.kind !== 'place') continue;
    circle('ring', panel.place, panel.radiusKm);
    pin('place', panel.place);
  }
  const top = topOf(stack);
  // The open point is drawn again here, since a cluster or its neighbours may hide it.
  const highlight = (position: Position, source: MarkSource) => {
    pins.push(pointMarker('selected', position, source, false));
    pin('selection', position);
  };
  if (top?.kind === 'detection')
    highlight(top.sighting, instrumentOf(top.sighting.slice.block.feed));
  if (top?.kind === 'hotspot') highlight(top.hotspot, 'hotspot');
  if (top?.kind === 'spot') pin('selection', top.spot);
  if (user) pin('user', user);
  if (user?.accuracyM) circle('accuracy', user, user.accuracyM / 1000);
  return { pins, circles };
}
