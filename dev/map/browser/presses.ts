import type { LeafletMouseEvent, Map as LeafletMap } from 'leaflet';

import { type Position, wrapLongitude } from '@/models/geo/position';

const HOLD_MS = 500;

interface PressHandlers {
  /** Whether the press hit something. */
  onPress(event: LeafletMouseEvent): boolean;
  onLongPress(position: Position): void;
}

/** Tells presses from long presses and double clicks, until the map is removed. */
export function watchPresses(map: LeafletMap, { onPress, onLongPress }: PressHandlers) {
  const listening = new AbortController();
  let timer: number | undefined;
  let held = false;

  const cancel = () => window.clearTimeout(timer);

  function hold(event: MouseEvent) {
    cancel();
    // A touch screen reports one long press twice: by our timer, and as a context menu.
    if (held) return;
    held = true;
    const { lat, lng } = map.mouseEventToLatLng(event);
    onLongPress({ lat, lon: wrapLongitude(lng) });
  }

  function begin(event: PointerEvent) {
    cancel();
    held = false;
    if (event.isPrimary && event.button === 0) timer = window.setTimeout(hold, HOLD_MS, event);
  }

  const { signal } = listening;
  map.getContainer().addEventListener('pointerdown', begin, { signal });
  window.addEventListener('pointerup', cancel, { signal });
  window.addEventListener('pointercancel', cancel, { signal });
  map.on('dragstart unload', cancel);
  map.on('unload', () => listening.abort());
  map.on('contextmenu', ({ originalEvent }) => hold(originalEvent));
  map.on('click', (event) => {
    const clicks = event.originalEvent.detail;
    if (clicks > 1 || (clicks === 1 && held)) return;
    // A double click on a marker is one press, and no zoom.
    if (onPress(event)) map.doubleClickZoom.disable();
    else map.doubleClickZoom.enable();
  });
}
