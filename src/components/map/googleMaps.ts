import { type MapStyleElement, PROVIDER_GOOGLE } from 'react-native-maps';

import type { ColorScheme } from '@/constants/theme';
import { type Camera, centreOn, MIN_ZOOM } from '@/models/map/camera';

import { toLatLng, toPosition } from './latLng';
import { MAP_COLORS } from './mapColors';
import { type Frame, type MapProvider, middleOf } from './MapProvider';

/** Points that padding always leaves, so that the padded part has a centre. */
const LEAST_ROOM = 48;

function quietStyle(scheme: ColorScheme): MapStyleElement[] {
  const { land, water, road, country, province, label } = MAP_COLORS[scheme];
  const rule = (featureType: string, elementType: string, styler: object) => ({
    featureType,
    elementType,
    stylers: [styler],
  });
  const off = { visibility: 'off' };
  return [
    rule('all', 'geometry', { color: land }),
    rule('all', 'labels.icon', off),
    rule('all', 'labels.text.fill', { color: label }),
    rule('all', 'labels.text.stroke', { color: land }),
    rule('administrative.country', 'geometry.stroke', { color: country }),
    rule('administrative.province', 'geometry.stroke', { color: province }),
    rule('poi.business', 'all', off),
    rule('road', 'geometry.fill', { color: road }),
    rule('road.highway', 'geometry.stroke', { color: province }),
    rule('transit', 'all', off),
    rule('water', 'geometry', { color: water }),
  ];
}

/** Google's camera looks at the middle of the padded part. */
function paddedCamera(camera: Camera, frame: Frame) {
  const center = toLatLng(middleOf(frame, camera));
  return { center, zoom: camera.zoom, heading: 0, pitch: 0 };
}

export const googleMaps: MapProvider = {
  frame: ({ width, height }, { top, right, bottom, left }) => ({
    width,
    height,
    top,
    right,
    bottom: Math.max(0, Math.min(bottom, height - top - LEAST_ROOM)),
    left: Math.max(0, Math.min(left, width - right - LEAST_ROOM)),
  }),

  startAt: (camera, frame) => ({ initialCamera: paddedCamera(camera, frame) }),

  viewProps: ({ baseMap, colorScheme }, { top, right, bottom, left }) => ({
    provider: PROVIDER_GOOGLE,
    mapType: baseMap === 'satellite' ? 'hybrid' : 'standard',
    // An empty style clears the last one, and a missing style would not.
    customMapStyle: baseMap === 'satellite' ? [] : quietStyle(colorScheme),
    // Nothing else moves Google's logo.
    mapPadding: { top, right, bottom, left },
    minZoomLevel: MIN_ZOOM,
  }),

  move(map, camera, frame, duration) {
    if (duration > 0) map.animateCamera(paddedCamera(camera, frame), { duration });
    else map.setCamera(paddedCamera(camera, frame));
  },

  // The region that events carry is not centred on the camera, and has a negative width across
  // the date line on Android.
  async read(map, frame) {
    const { center, zoom = MIN_ZOOM } = await map.getCamera();
    return centreOn(toPosition(center), zoom, frame);
  },
};
