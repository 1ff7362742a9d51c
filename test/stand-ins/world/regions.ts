import type { Day } from '@/models/days';
import type { Position } from '@/models/geo/position';

export type Range = readonly [low: number, high: number];

/** How long fires last and how fast their heads run. Most are near the low ends. */
interface Fuel {
  days: Range;
  kmPerDay: Range;
}

/** A belt of country, `widthKm` to either side of a line. */
export interface Region {
  fuel: Fuel;
  from: Position;
  to: Position;
  widthKm: number;
  /** 1 is mid-January. */
  peakMonth: number;
  /** Out of season, and at its peak. */
  newFiresPerDay: Range;
}

const FOREST: Fuel = { days: [2, 26], kmPerDay: [0.08, 1.3] };
const GRASS: Fuel = { days: [1, 3], kmPerDay: [0.1, 0.9] };
const STUBBLE: Fuel = { days: [1, 1], kmPerDay: [0.1, 0.4] };

type LatLon = [lat: number, lon: number];

function belt(
  fuel: Fuel,
  [fromLat, fromLon]: LatLon,
  [toLat, toLon]: LatLon,
  widthKm: number,
  peakMonth: number,
  newFiresPerDay: Range,
): Region {
  const from = { lat: fromLat, lon: fromLon };
  return { fuel, from, to: { lat: toLat, lon: toLon }, widthKm, peakMonth, newFiresPerDay };
}

export const REGIONS: Region[] = [
  // Unlike the real Canada, this one burns all winter: it is the first map that anybody sees.
  belt(FOREST, [49.6, -118], [56, -126], 230, 8, [1.3, 2.6]), // Interior British Columbia
  belt(FOREST, [57.5, -121], [54.5, -97], 320, 6, [1.7, 3.4]), // Boreal plains
  belt(FOREST, [63.5, -124], [60, -107], 300, 7.5, [1.1, 2.6]), // Northwest Territories
  belt(FOREST, [61.5, -131], [65, -139], 220, 7, [0.5, 1]), // Yukon
  belt(FOREST, [52.5, -95], [48, -81], 240, 7, [1.1, 1.8]), // Northern Ontario
  belt(FOREST, [50, -77], [53, -63], 280, 6.5, [1.1, 1.8]), // Quebec and Labrador
  belt(STUBBLE, [52.5, -113], [49.8, -98], 180, 10, [5, 14]), // Prairies
  belt(STUBBLE, [45, -78], [46, -63], 140, 5, [2, 5]), // St Lawrence and the Maritimes

  belt(FOREST, [63, -157], [66, -144], 240, 7, [0, 1.5]), // Alaska
  belt(FOREST, [34.5, -117.5], [43, -123], 150, 8.5, [0.8, 2]), // California and Oregon
  belt(FOREST, [47, -118], [34, -108], 380, 8, [1, 3]), // Rockies and the Southwest
  belt(STUBBLE, [32, -96], [32, -81], 400, 3, [60, 220]), // Southeastern USA
  belt(STUBBLE, [33, -99], [45, -95], 350, 4, [12, 110]), // Great Plains
  belt(GRASS, [26, -106], [16, -97], 260, 4.5, [8, 110]), // Sierra Madre
  belt(GRASS, [19, -91], [12, -85], 260, 4, [5, 130]), // Central America
  belt(STUBBLE, [22.6, -82], [18.7, -70], 100, 3, [8, 50]), // Greater Antilles

  belt(GRASS, [4, -73], [8.5, -63], 340, 2, [10, 230]), // Llanos
  belt(STUBBLE, [0, -79], [-15, -72], 220, 9.5, [12, 80]), // Ecuador and Peru
  belt(GRASS, [-11, -68], [-5, -47], 520, 9, [15, 420]), // Southern Amazon
  belt(GRASS, [-19, -50], [-5, -41], 560, 9.7, [25, 340]), // Cerrado and Caatinga
  belt(FOREST, [-14, -65], [-19, -57], 300, 9, [0.1, 6]), // Chiquitania and Pantanal
  belt(GRASS, [-19, -61], [-31, -60], 440, 8.5, [25, 150]), // Gran Chaco
  belt(FOREST, [-34, -71], [-42, -72], 120, 1.5, [0.1, 2]), // Chile and Patagonia

  belt(FOREST, [41.5, -8], [38.5, -2], 220, 8, [0.1, 1.6]), // Iberia
  belt(FOREST, [41, 14], [37.5, 32], 300, 8, [0.1, 3]), // Italy, Greece and Anatolia
  belt(STUBBLE, [46, 1], [49, 22], 460, 4, [10, 35]), // Central Europe
  belt(STUBBLE, [53, -6], [62, 27], 280, 5, [12, 30]), // Ireland to Finland
  belt(STUBBLE, [46, 25], [52, 55], 450, 8, [8, 220]), // Black Sea steppe
  belt(GRASS, [51, 58], [54, 88], 400, 4.5, [0, 110]), // Kazakh steppe
  belt(FOREST, [59, 95], [65, 145], 620, 7.3, [0, 14]), // Siberia
  belt(STUBBLE, [37, 38], [30, 51], 240, 6.5, [20, 90]), // Fertile Crescent

  belt(STUBBLE, [33, -7], [36, 10], 160, 7.5, [12, 50]), // Maghreb
  belt(GRASS, [12, -14], [8.5, 10], 430, 12.7, [3, 430]), // West Africa
  belt(GRASS, [7.5, 12], [8, 36], 450, 12.8, [5, 760]), // Cameroon to Ethiopia
  belt(GRASS, [-9, 15], [-11, 31], 640, 7.5, [8, 1050]), // Angola, Congo and Zambia
  belt(GRASS, [-8, 36], [-21, 31], 480, 9, [8, 420]), // Tanzania and Mozambique
  belt(GRASS, [-25, 29], [-31, 28], 300, 8, [6, 80]), // Highveld
  belt(GRASS, [-15, 47.5], [-23, 45.5], 190, 9.7, [6, 130]), // Madagascar

  belt(STUBBLE, [31.5, 73.5], [29, 77], 160, 10.8, [15, 420]), // Punjab
  belt(STUBBLE, [24, 83], [15, 77], 520, 3.5, [40, 700]), // Central India
  belt(GRASS, [23, 94], [13, 106], 400, 3, [5, 620]), // Indochina
  belt(STUBBLE, [24, 108], [36, 116], 460, 2, [40, 170]), // Eastern China
  belt(STUBBLE, [43, 123], [50, 131], 330, 4, [4, 320]), // Manchuria and Amur
  belt(STUBBLE, [35, 127], [37, 141], 200, 3.5, [20, 70]), // Korea and Japan
  belt(STUBBLE, [17, 121], [7, 125], 140, 4, [12, 90]), // Philippines
  belt(GRASS, [0, 101], [-2.5, 116], 360, 9, [15, 190]), // Sumatra and Borneo

  belt(GRASS, [-16.5, 124], [-16, 145], 440, 9.5, [22, 220]), // Northern Australia
  belt(FOREST, [-25, 118], [-22, 135], 520, 11, [0.6, 4]), // Outback
  belt(GRASS, [-21, 147], [-31, 151], 280, 10, [10, 45]), // Queensland and New England
  belt(FOREST, [-31, 152], [-38, 146], 170, 1, [0.7, 2.5]), // Southeastern Australia
  belt(FOREST, [-31, 116.5], [-33.5, 121], 200, 1, [0.4, 1.2]), // Southwestern Australia
  belt(STUBBLE, [-45.5, 169], [-38, 176], 110, 3, [8, 24]), // New Zealand
];

const DAYS_PER_YEAR = 365.2425;

/** A season has fallen to half its peak about seven weeks to either side. */
export function newFiresOn(day: Day, { peakMonth, newFiresPerDay: [low, high] }: Region): number {
  const yearsFromPeak = day / DAYS_PER_YEAR - (peakMonth - 0.5) / 12;
  return low + (high - low) * Math.cos(Math.PI * yearsFromPeak) ** 8;
}
