import { DAY, MINUTE } from '@/constants/time';
import { lastDays } from '@/models/days';
import { type Box, boxOf } from '@/models/geo/box';
import { memoize } from '@/models/memoize';

import { isoSeconds, type Layer, type Row } from './layer';
import { rounded } from '../reply';
import { territoryAt } from '../world/land';
import { FLYING } from '../world/satellites';
import { type Sighting, sightingsIn } from '../world/sightings';

const NORTH_AMERICA: Box = { west: -170, south: 14, east: -52, north: 72 };
/** Ids count up within each minute, so a hotspot keeps its own while the day moves on. */
const IDS_PER_MINUTE = 100_000;
/** This often, a hotspot lacks its satellite and its power. */
const INCOMPLETE_EVERY = 61;

export const HOTSPOTS: Layer = {
  name: 'hotspots_last24hrs',
  columns: ['lat', 'lon', 'rep_date', 'source', 'sensor', 'satellite', 'agency', 'frp'],
  rows({ now, density }) {
    const agencyAt = memoize((origin: Sighting['position']) => territoryAt(origin)?.code ?? null);
    const sightings = sightingsIn({ box: NORTH_AMERICA, days: lastDays(2, now), density }, FLYING);
    let inMinute = 0;
    return sightings
      .filter(({ fire, pass }) => fire.type === 'vegetation' && isInPastDay(pass.time, now))
      .flatMap((sighting, index, all) => {
        const { time } = sighting.pass;
        inMinute = time === all[index - 1]?.pass.time ? inMinute + 1 : 1;
        const id = ((time % DAY) / MINUTE) * IDS_PER_MINUTE + inMinute;
        const agency = agencyAt(sighting.fire.origin);
        return agency ? rowOf(sighting, id, agency) : [];
      });
  },
};

const isInPastDay = (time: number, now: number) => time > now - DAY && time <= now;

function rowOf({ position, pass, reading }: Sighting, id: number, agency: string): Row {
  const modis = pass.satellite.instrument === 'MODIS';
  const complete = id % INCOMPLETE_EVERY !== 0;
  return {
    id,
    box: boxOf([position]),
    geometry(project) {
      return { type: 'Point', coordinates: project(position) };
    },
    properties: {
      lat: rounded(position.lat, 5),
      lon: rounded(position.lon, 5),
      rep_date: isoSeconds(pass.time),
      source: modis ? 'NASA_z' : 'NASA_w',
      sensor: modis ? 'MODIS' : 'VIIRS-I',
      satellite: complete ? pass.satellite.name : null,
      agency,
      frp: complete ? rounded(reading.megawatts, 2) : null,
    },
  };
}
