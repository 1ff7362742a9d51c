import type { LatLngTuple, Map as LeafletMap } from 'leaflet';

import { wrapLongitude } from '@/models/geo/position';
import { type Camera, MAX_ZOOM, MIN_ZOOM } from '@/models/map/camera';

const FLIGHT_SECONDS = 0.4;
/** A flight through more zoom levels than this is a dive. */
const DIVE_ZOOMS = 1.5;
/** Points. Leaflet rounds its position to whole ones. */
const ROUNDING = 2;
const FURTHEST_LATITUDE = 85;

/** Moves the map to targets, and tells where it comes to rest. */
export function createPilot(map: LeafletMap, onRest: (camera: Camera) => void) {
  const container = map.getContainer();
  let motion: 'none' | 'departing' | 'flight' | 'zoomStep' = 'none';
  let destination: Camera | undefined;
  let postponed: (() => void) | undefined;

  /** On the nearest copy of the world, so that a flight takes the short way round. */
  function nearby({ lat, lon }: Camera): LatLngTuple {
    const from = map.getCenter().lng;
    return [lat, from + wrapLongitude(lon - from)];
  }

  function camera(): Camera {
    const [centre, zoom] = [map.getCenter(), map.getZoom()];
    return destination?.zoom === zoom &&
      map.project(centre).distanceTo(map.project(nearby(destination))) < ROUNDING
      ? destination
      : { lat: centre.lat, lon: wrapLongitude(centre.lng), zoom };
  }

  function moveTo(target: Camera, animated: boolean) {
    // Leaflet cannot be interrupted in the quarter second of a wheel or double click zoom.
    if (motion === 'zoomStep') {
      postponed = () => moveTo(target, animated);
      return;
    }
    const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, target.zoom));
    const centre: LatLngTuple = destination ? nearby(target) : [target.lat, target.lon];
    destination = { lat: target.lat, lon: wrapLongitude(target.lon), zoom };
    motion = 'departing';
    if (animated) {
      container.classList.toggle('map-diving', Math.abs(zoom - map.getZoom()) > DIVE_ZOOMS);
      map.flyTo(centre, zoom, { duration: FLIGHT_SECONDS });
      motion = 'flight';
    } else {
      map.setView(centre, zoom, { animate: false });
      rest();
    }
  }

  function rest() {
    const [next, { lat, lng }] = [postponed, map.getCenter()];
    motion = 'none';
    postponed = undefined;
    container.classList.remove('map-diving');
    if (next) next();
    else if (Math.abs(lat) < FURTHEST_LATITUDE + 0.2) onRest(camera());
    else moveTo({ lat: Math.sign(lat) * FURTHEST_LATITUDE, lon: lng, zoom: map.getZoom() }, true);
  }

  // Leaflet drops a flight without a word when a wheel or a pinch starts and then zooms nothing.
  function land() {
    if (motion === 'flight') map.stop();
  }

  container.onwheel = land;
  container.onpointerdown = ({ isPrimary }) => (isPrimary ? undefined : land());
  map.on('zoomanim', () => (motion = 'zoomStep'));
  // Departing ends any glide that was under way, which is not a rest.
  map.on('moveend', () => motion !== 'departing' && rest());

  return { moveTo, camera: () => (motion === 'flight' && destination ? destination : camera()) };
}
