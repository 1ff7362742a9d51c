import { map as createMap, svg, tileLayer } from 'leaflet';

import type { MapCanvasHandle, MapCanvasProps } from '@/components/map/MapCanvas';
import { MAP_COLORS, overlayScheme } from '@/components/map/mapColors';
import { MAX_ZOOM, MIN_ZOOM, viewportOf } from '@/models/map/camera';
import type { Scene } from '@/models/map/scene';

import { picturePath, TILE_SIZE, type TileStyle } from '../tiles';
import { createAreas } from './areas';
import { INKS } from './ink';
import { createLabels } from './labels';
import { createMarkers } from './markers';
import { createPilot } from './pilot';
import { watchPresses } from './presses';
import { createScaleBar } from './scaleBar';
import { drawSnapshot } from './snapshot';

export interface MountedMap extends MapCanvasHandle {
  update(props: MapCanvasProps): void;
  remove(): void;
}

const styleOf = ({ baseMap, colorScheme }: MapCanvasProps): TileStyle =>
  baseMap === 'satellite' ? baseMap : colorScheme;

export function mountMap(
  container: HTMLElement,
  origin: string,
  first: MapCanvasProps,
): MountedMap {
  let props = first;
  const scheme = () => overlayScheme(props.baseMap, props.colorScheme);

  const map = createMap(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    bounceAtZoomLimits: false,
    boxZoom: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    renderer: svg({ padding: 0.5 }),
  });
  const tiles = tileLayer('', { tileSize: TILE_SIZE, crossOrigin: true, updateWhenIdle: false });
  const areas = createAreas(map, scheme);
  const labels = createLabels(map, origin);
  const markers = createMarkers(map, { scheme, describe: (marker) => props.describe(marker) });
  const scaleBar = createScaleBar(container);
  const pilot = createPilot(map, (camera) => {
    Object.assign(container.dataset, camera);
    showScene(props.scene);
    annotate();
    props.onMoved(camera);
  });

  function showBaseMap() {
    container.style.background = INKS[styleOf(props)].ground;
    container.style.setProperty('--sea', MAP_COLORS[props.colorScheme].water);
    // Re-added because Leaflet's redraw requests tiles at the unrounded zoom.
    tiles
      .remove()
      .setUrl(origin + picturePath(styleOf(props)))
      .addTo(map);
  }

  function showScene(scene: Scene) {
    markers.show(scene.markers);
    areas.show(scene);
  }

  function annotate() {
    const [view, style] = [viewportOf(pilot.camera(), props.size), styleOf(props)];
    const reserved = [scaleBar.show(view, props.covered, style)];
    void labels.show({ view, style, markers: props.scene.markers, reserved });
  }

  function update(next: MapCanvasProps) {
    const before = props;
    props = next;
    const differs = (name: 'size' | 'covered') =>
      JSON.stringify(next[name]) !== JSON.stringify(before[name]);
    const restyled = styleOf(next) !== styleOf(before);
    if (restyled) {
      showBaseMap();
      showScene({ ...next.scene, markers: [], circles: [] });
    }
    if (next.describe !== before.describe) markers.rename();
    // A hidden tab has no size, and Leaflet cannot fly without one.
    if (differs('size') && container.clientWidth > 0) map.invalidateSize();
    if (next.target !== before.target) pilot.moveTo(next.target, next.animated);
    if (restyled || next.scene !== before.scene) showScene(next.scene);
    if (restyled || next.scene !== before.scene || differs('covered')) annotate();
  }

  async function snapshot() {
    const { scene, size } = props;
    const setting = { view: viewportOf(pilot.camera(), size), style: styleOf(props) };
    const placed = await labels.place({ ...setting, markers: scene.markers, reserved: [] });
    return drawSnapshot(origin, { ...setting, scene, labels: placed, scheme: scheme() });
  }

  function remove() {
    // Removing a gliding map ends the glide, which is no move to report.
    map.off('moveend').remove();
    scaleBar.remove();
  }

  watchPresses(map, {
    onPress(event) {
      const [marker, polygon] = [markers.pressedBy(event), areas.pressedBy(event)];
      if (marker) props.onMarkerPress(marker);
      else if (polygon) props.onPolygonPress(polygon);
      return Boolean(marker ?? polygon);
    },
    onLongPress: (position) => props.onLongPress(position),
  });
  pilot.moveTo(props.target, false);
  showBaseMap();
  return { update, snapshot, remove };
}
