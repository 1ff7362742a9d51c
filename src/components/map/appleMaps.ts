import type { Region } from 'react-native-maps';

import { SPACE } from '@/constants/theme';
import { worldSize, zoomForWorldSize } from '@/models/geo/mercator';
import { wrapLongitude } from '@/models/geo/position';
import type { Camera } from '@/models/map/camera';

import { toLatLng, toPosition } from './latLng';
import { type Frame, type MapProvider, middleOf } from './MapProvider';

/** Points that the Apple logo takes, to the left of the Legal link. */
const LOGO_WIDTH = 56;
/** Points between the two spots whose longitudes give the zoom. */
const BASELINE = 100;

/** MapKit zooms until both spans fit. With a sliver for a height, the width alone sets the zoom. */
export function regionAround(camera: Camera, width: number): Region {
  const longitudeDelta = Math.min(360, (360 * width) / worldSize(camera.zoom));
  return { ...toLatLng(camera), longitudeDelta, latitudeDelta: longitudeDelta / 100 };
}

const framedRegion = (camera: Camera, frame: Frame) =>
  regionAround(middleOf(frame, camera), frame.width - frame.left - frame.right);

export const appleMaps: MapProvider = {
  // MapKit fits a region to the safe area. Its logo moves without padding, so it is given none.
  frame: ({ width, height }, _covered, safeArea) => ({ width, height, ...safeArea }),

  startAt: (camera, frame) => ({ initialRegion: framedRegion(camera, frame) }),

  viewProps({ baseMap, covered }) {
    // An inset of 0 means that the opposite one applies.
    const logo = {
      top: 0,
      right: 0,
      bottom: covered.bottom + SPACE.sm,
      left: covered.left + SPACE.md,
    };
    return {
      mapType: baseMap === 'satellite' ? 'hybrid' : 'mutedStandard',
      appleLogoInsets: logo,
      legalLabelInsets: { ...logo, bottom: logo.bottom + SPACE.xs, left: logo.left + LOGO_WIDTH },
    };
  },

  move: (map, camera, frame, duration) =>
    map.animateToRegion(framedRegion(camera, frame), duration),

  // Apple's camera has no zoom, and its region depends on margins. Points on the canvas do not.
  async read(map, { width, height }) {
    const [centre, east] = await Promise.all([
      map.coordinateForPoint({ x: width / 2, y: height / 2 }),
      map.coordinateForPoint({ x: width / 2 + BASELINE, y: height / 2 }),
    ]);
    const degrees = wrapLongitude(east.longitude - centre.longitude);
    if (!(degrees > 0)) throw new Error('The map is not laid out');
    return { ...toPosition(centre), zoom: zoomForWorldSize((360 * BASELINE) / degrees) };
  },
};
