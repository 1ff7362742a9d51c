/* The rules of Leaflet's stylesheet that this map needs. Metro warns of the pictures in the rest. */

.leaflet-container {
  position: absolute;
  inset: 0;
  contain: strict;
  isolation: isolate;
  overflow: hidden;
  outline-offset: -2px;
  cursor: grab;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.leaflet-dragging .leaflet-container {
  cursor: grabbing;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.map-pinned {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}

.leaflet-tile-pane {
  z-index: 1;
}

.leaflet-overlay-pane {
  z-index: 2;
}

.leaflet-label-pane {
  z-index: 3;
}

.leaflet-marker-pane {
  z-index: 4;
}

.leaflet-tile {
  visibility: hidden;
  /* Closes the seams between tiles at fractional zooms. */
  mix-blend-mode: plus-lighter;
}

/* Mercator ends at 85°N. Above the top row of tiles, the sea goes on. */
.leaflet-tile:is([src$='/0/light.svg'], [src$='/0/dark.svg']) {
  box-shadow:
    0 -1000px var(--sea),
    0 -512px var(--sea);
}

.leaflet-tile-loaded {
  visibility: inherit;
}

.leaflet-zoom-animated {
  transform-origin: 0 0;
}

.leaflet-zoom-anim .leaflet-zoom-animated {
  transition: transform 0.25s cubic-bezier(0, 0, 0.25, 1);
}

.leaflet-zoom-anim .map-pinned {
  transition: translate 0.25s cubic-bezier(0, 0, 0.25, 1);
}

.leaflet-interactive,
.map-marker[role='button'] {
  cursor: pointer;
  pointer-events: auto;
}

/* Labels and strokes suit one zoom, so they sit out a flight through several. */
.map-diving .leaflet-overlay-pane,
.map-diving .leaflet-label-pane {
  visibility: hidden;
}

.map-marker {
  display: grid;
  place-content: center;
  box-sizing: border-box;
  white-space: nowrap;
}

.map-scale {
  position: absolute;
  z-index: 5;
  pointer-events: none;
}
