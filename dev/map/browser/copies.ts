import type { Map as LeafletMap } from 'leaflet';

import { worldSize } from '@/models/geo/mercator';

/** Where an item is drawn on a map that repeats sideways. */
export interface Copy {
  /** Degrees to add to the item's longitudes: a whole number of turns. */
  shift: number;
  /** A repeat in a view wider than the world. Tests and screen readers meet each item once. */
  echo: boolean;
}

/** Points past the edge of the view within which echoes are drawn. */
const ECHO_MARGIN = 60;

function copiesOf(lon: number, centreLon: number, reach: number): Copy[] {
  const nearest = Math.round((centreLon - lon) / 360);
  const copies = [{ shift: nearest * 360, echo: false }];
  const last = (centreLon + reach - lon) / 360;
  for (let turn = Math.ceil((centreLon - reach - lon) / 360); turn <= last; turn++) {
    if (turn !== nearest) copies.push({ shift: turn * 360, echo: true });
  }
  return copies;
}

interface Artist<Item, Drawing> {
  lonOf(item: Item): number;
  draw(item: Item, copy: Copy): Drawing;
}

/** Keeps items drawn on the copies of the world in view, and redraws only those that changed. */
export function createCopies<Item extends { key: string }, Drawing extends { remove(): unknown }>(
  map: LeafletMap,
  { lonOf, draw }: Artist<Item, Drawing>,
) {
  let drawn = new Map<string, Copy & { item: Item; drawing: Drawing }>();

  function show(items: readonly Item[]) {
    const centreLon = map.getCenter().lng;
    const reach = (360 * (map.getSize().x / 2 + ECHO_MARGIN)) / worldSize(map.getZoom());
    const before = drawn;
    drawn = new Map();
    for (const item of items) {
      for (const copy of copiesOf(lonOf(item), centreLon, reach)) {
        const key = `${item.key} ${copy.shift} ${copy.echo}`;
        if (drawn.has(key)) continue;
        const kept = before.get(key);
        drawn.set(key, kept?.item === item ? kept : { ...copy, item, drawing: draw(item, copy) });
      }
    }
    for (const [key, entry] of before) if (drawn.get(key) !== entry) entry.drawing.remove();
  }

  return { show, drawn: () => [...drawn.values()] };
}
