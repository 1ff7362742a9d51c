import { DAY, HOUR, MINUTE } from '@/constants/time';
import { type Day, dayOf } from '@/models/days';
import { KM_PER_DEGREE, type Position, RADIANS_PER_DEGREE } from '@/models/geo/position';

import { FULL_TURN } from './fire';

export type Instrument = 'MODIS' | 'VIIRS';

export interface Satellite {
  name: 'Terra' | 'Aqua' | 'S-NPP' | 'NOAA-20' | 'NOAA-21';
  instrument: Instrument;
  /** The local solar time at which it crosses the equator going north. */
  northboundHour: number;
  /** How far it trails others on the same orbit, in laps. */
  lag: number;
}

export const TERRA = satellite('Terra', 'MODIS', 22, 0.1);
export const AQUA = satellite('Aqua', 'MODIS', 14.2, 0.6);
export const SUOMI_NPP = satellite('S-NPP', 'VIIRS', 13.4, 0.25);
export const NOAA_20 = satellite('NOAA-20', 'VIIRS', 13.4, 0.5);
export const NOAA_21 = satellite('NOAA-21', 'VIIRS', 13.4, 0);
export const FLYING = [TERRA, AQUA, NOAA_20, NOAA_21];

function satellite(
  name: Satellite['name'],
  instrument: Instrument,
  northboundHour: number,
  lag: number,
): Satellite {
  return { name, instrument, northboundHour, lag };
}

/** One look at one place. */
export interface Pass {
  satellite: Satellite;
  /** A whole minute. */
  time: number;
  daytime: boolean;
  /** The angle between the ground track, which the pixels line up with, and the meridian. */
  tilt: number;
  scanKm: number;
  trackKm: number;
}

const OPTICS = {
  MODIS: { lapTime: 98.88 * MINUTE, halfSwathKm: 1165, nadirKm: 1, edgeKm: 2 },
  VIIRS: { lapTime: 101.44 * MINUTE, halfSwathKm: 1530, nadirKm: 0.36, edgeKm: 0.78 },
};
const INCLINATION = 98.5 * RADIANS_PER_DEGREE;
const SIN_INCLINATION = Math.sin(INCLINATION);
const COS_INCLINATION = Math.cos(INCLINATION);

/**
 * A sun-synchronous orbit crosses a latitude at the same two local times on every lap. A place is
 * seen on the laps that come near enough to those times: more of them, the further from the equator.
 */
export function passesOver({ lat, lon }: Position, satellite: Satellite, day: Day): Pass[] {
  const { lapTime, halfSwathKm } = OPTICS[satellite.instrument];
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  const northTilt = Math.asin(COS_INCLINATION / cosLat);
  const timeInSwath = (DAY * halfSwathKm) / (360 * KM_PER_DEGREE * cosLat * Math.cos(northTilt));
  const rising = Math.asin(Math.sin(lat * RADIANS_PER_DEGREE) / SIN_INCLINATION);

  const passes: Pass[] = [];
  for (const arc of [rising, FULL_TURN / 2 - rising]) {
    const tilt = arc === rising ? northTilt : -northTilt;
    const turns = Math.atan2(COS_INCLINATION * Math.sin(arc), Math.cos(arc)) / FULL_TURN;
    const localHour = (satellite.northboundHour + 24 * turns) % 24;
    const daytime = localHour > 6 && localHour < 18;
    const lapOffset = (satellite.lag + arc / FULL_TURN) * lapTime;
    for (let localDay = day - 1; localDay <= day + 1; localDay++) {
      const overhead = (localDay - lon / 360) * DAY + localHour * HOUR;
      const firstLap = Math.ceil((overhead - timeInSwath - lapOffset) / lapTime);
      for (let at = firstLap * lapTime + lapOffset; at < overhead + timeInSwath; at += lapTime) {
        if (dayOf(at) !== day) continue;
        const offNadir = Math.abs(at - overhead) / timeInSwath;
        const { scanKm, trackKm } = pixelSize(satellite.instrument, offNadir);
        passes.push({
          satellite,
          time: Math.floor(at / MINUTE) * MINUTE,
          daytime,
          tilt,
          scanKm,
          trackKm,
        });
      }
    }
  }
  return passes;
}

/** `offNadir` runs from 0 below the satellite to 1 at the edge of its swath. */
function pixelSize(instrument: Instrument, offNadir: number) {
  const { nadirKm, edgeKm } = OPTICS[instrument];
  const trackKm = nadirKm + (edgeKm - nadirKm) * offNadir ** 1.9;
  const stretch = (trackKm / nadirKm) ** 2.26;
  if (instrument === 'MODIS') return { scanKm: stretch, trackKm };
  // VIIRS joins fewer samples into a pixel as they widen.
  const samples = trackKm < 0.43 ? 3 : trackKm < 0.55 ? 2 : 1;
  return { scanKm: 0.13 * samples * stretch, trackKm };
}
