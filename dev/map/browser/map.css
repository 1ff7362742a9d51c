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

/* A drag then only slides these, and new markers do not repaint the tiles. */
.leaflet-pane {
  will-change: transform;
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
  /* PICTURE_SIZE in tiles.ts. */
  min-width: 514px;
  min-height: 514px;
}

/* Mercator ends at 85°N. Above the top row of tiles, the sea goes on. */
.leaflet-tile:is([src$='/0/light.svg'], [src$='/0/dark.svg']) {
  box-sizing: content-box;
  margin-top: -1000px;
  padding-top: 1000px;
  background: linear-gradient(var(--sea) 1002px, transparent 0);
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
  transition: inset 0.25s cubic-bezier(0, 0, 0.25, 1);
}

.leaflet-interactive,
.map-marker[role='button'] {
  cursor: pointer;
  pointer-events: auto;
}

/* Labels and strokes suit one zoom, so they sit out a flight through several. */
.map-diving .leaflet-overlay-pane,
.map-diving .leaflet-label-pane {
  display: none;
}

.map-marker {
  box-sizing: border-box;
}

/* Drawn and not written, since "1.2k" is not the name that the marker goes by. */
.map-marker[data-text]::after {
  content: attr(data-text);
  display: block;
  margin: 0 -8px;
  text-align: center;
  rotate: var(--upright);
  pointer-events: none;
}

.map-scale {
  position: absolute;
  z-index: 5;
  pointer-events: none;
}
