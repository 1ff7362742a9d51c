import type { LatLng, Map as LeafletMap, Point } from 'leaflet';

import type { Position } from '@/models/geo/position';

import { type Copy, createCopies } from './copies';

/**
 * Pins elements to positions, later ones on top. Leaflet's own markers each take a compositor
 * layer, while these share their pane's.
 */
export function createPinboard<Item extends Position & { key: string }>(
  map: LeafletMap,
  pane: HTMLElement,
  draw: (item: Item, copy: Copy) => HTMLElement,
) {
  const copies = createCopies(map, { lonOf: (item: Item) => item.lon, draw });

  function pin(entries: ReturnType<typeof copies.drawn>, zoom: number, origin: Point) {
    for (const { item, shift, drawing } of entries) {
      const { x, y } = map.project([item.lat, item.lon + shift], zoom).round();
      drawing.style.left = `${x - origin.x}px`;
      drawing.style.top = `${y - origin.y}px`;
    }
  }

  function originAt(centre: LatLng, zoom: number) {
    const middle = map.containerPointToLayerPoint(map.getSize().divideBy(2));
    return map.project(centre, zoom).subtract(middle).round();
  }

  map.on('zoom viewreset', () => pin(copies.drawn(), map.getZoom(), map.getPixelOrigin()));
  map.on('zoomanim', ({ center, zoom }) => pin(copies.drawn(), zoom, originAt(center, zoom)));

  function show(items: readonly Item[]) {
    copies.show(items);
    const added = copies.drawn().filter(({ drawing }) => !drawing.parentNode);
    for (const { drawing } of added) drawing.classList.add('map-pinned');
    pin(added, map.getZoom(), map.getPixelOrigin());
    let next = pane.firstChild;
    for (const { drawing } of copies.drawn()) {
      if (drawing === next) next = next.nextSibling;
      else pane.insertBefore(drawing, next);
    }
  }

  return { show, drawn: copies.drawn };
}
