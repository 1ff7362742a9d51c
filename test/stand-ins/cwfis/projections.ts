import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '@/models/geo/position';

import type { Projection } from './layer';
import { rounded } from '../reply';

export const inDegrees: Projection = ({ lat, lon }) => [rounded(lon, 8), rounded(lat, 8)];

const ORIGIN = { lat: 49, lon: -95 };
/** Of a cone through the 49th and 77th parallels. */
const CONE_CONSTANT = 0.9007;
const ORIGIN_TO_APEX_METRES =
  (1000 * EARTH_RADIUS_KM * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE)) / CONE_CONSTANT;

const stretch = (lat: number) => Math.tan((45 + lat / 2) * RADIANS_PER_DEGREE) ** CONE_CONSTANT;

/** Canada Atlas Lambert (EPSG:3978), on a sphere. */
export const inMetres: Projection = ({ lat, lon }) => {
  const toApex = (ORIGIN_TO_APEX_METRES * stretch(ORIGIN.lat)) / stretch(lat);
  const angle = CONE_CONSTANT * (lon - ORIGIN.lon) * RADIANS_PER_DEGREE;
  const north = ORIGIN_TO_APEX_METRES - toApex * Math.cos(angle);
  return [rounded(toApex * Math.sin(angle), 4), rounded(north, 4)];
};
