import { bell, type Random } from './random';
import type { Pass } from './satellites';

export interface Reading {
  /** A percentage for MODIS, a class for VIIRS. */
  confidence: number | 'low' | 'nominal' | 'high';
  /** Brightness temperatures: the 4 µm channel sees the fire, the 11 µm one mostly the ground. */
  fireKelvin: number;
  groundKelvin: number;
  megawatts: number;
}

const VIIRS_SATURATION_KELVIN = 367;
const MODIS_SATURATION_KELVIN = 505;

/** `rank` places the pixel between the faintest (0) and the hottest (1) that such a fire gives. */
export function readingOf(pass: Pass, rank: number, firePixels: number, random: Random): Reading {
  const { satellite, daytime, scanKm, trackKm } = pass;
  // 1 for the middle pixel of a small fire, with a long tail above it.
  const heat = ((rank + 0.01) / (1.003 - rank)) ** 0.5 * firePixels ** 0.25 * 1.15 ** bell(random);
  const groundKelvin = (daytime ? 298 : 285) + 3 * heat ** 0.6 + 4 * bell(random);

  if (satellite.instrument === 'MODIS') {
    return {
      confidence: Math.min(100, Math.round(102 * rank ** 0.45 + 4 * random())),
      fireKelvin: Math.min(MODIS_SATURATION_KELVIN, (daytime ? 308 : 300) + 11 * heat),
      groundKelvin,
      megawatts: (daytime ? 9 : 7) * heat * scanKm * trackKm,
    };
  }
  // High means saturated. Low means possible sun glint, so it is never given at night.
  const saturated = rank > (daytime ? 0.925 : 0.98);
  const fireKelvin = (daytime ? 328 + 27 * rank : 296 + 48 * rank ** 2) + 3 * random();
  return {
    confidence: saturated ? 'high' : daytime && rank < 0.15 ? 'low' : 'nominal',
    fireKelvin: saturated ? VIIRS_SATURATION_KELVIN : fireKelvin,
    groundKelvin,
    megawatts: (daytime ? 24 : 7) * heat * scanKm * trackKm,
  };
}
