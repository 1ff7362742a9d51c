import type { LatLng } from 'react-native-maps';

import { type Position, wrapLongitude } from '@/models/geo/position';

export function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}
