import { pixelKmOf, type Sighting } from '../fires/detection';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/position';
import { memoize } from '../memoize';
import { LINK_KM, LINK_TIME, reachKm } from './link';

/** So small in space and time that all its members are linked to each other. */
export interface Bucket {
  index: number;
  slab: number;
  members: Sighting[];
  reaches: number[];
  longestReach: number;
  /** The box around the members. */
  west: number;
  south: number;
  east: number;
  north: number;
  /** The bucket of the same square in another slab of time. */
  next: Bucket | undefined;
}

/** A square's diagonal is just under the link distance. */
const SIDE_DEGREES = (0.99 * LINK_KM) / Math.SQRT2 / KM_PER_DEGREE;

/** A strip of squares along one latitude. Strips nearer a pole hold fewer. */
function createStrip(strip: number) {
  const cosineAt = (edge: number) =>
    Math.cos(Math.min(90, Math.abs(edge) * SIDE_DEGREES) * RADIANS_PER_DEGREE);
  const cosines = [cosineAt(strip), cosineAt(strip + 1)];
  const columns = Math.ceil((360 * Math.max(...cosines)) / SIDE_DEGREES);
  return { columns, squares: new Map<number, Bucket>() };
}

export function createBuckets() {
  const stripAt = memoize(createStrip);
  const all: Bucket[] = [];
  const { floor } = Math;

  function add(sighting: Sighting): void {
    const { lat, lon } = sighting;
    const { columns, squares } = stripAt(floor(lat / SIDE_DEGREES));
    const column = floor(((lon + 180) / 360) * columns) % columns;
    const slab = floor(sighting.seenAt / LINK_TIME);
    const reach = reachKm(pixelKmOf(sighting));
    const next = squares.get(column);
    let bucket = next;
    while (bucket && bucket.slab !== slab) bucket = bucket.next;
    if (!bucket) {
      bucket = {
        index: all.length,
        slab,
        members: [sighting],
        reaches: [reach],
        longestReach: reach,
        west: lon,
        south: lat,
        east: lon,
        north: lat,
        next,
      };
      squares.set(column, bucket);
      all.push(bucket);
      return;
    }
    bucket.members.push(sighting);
    bucket.reaches.push(reach);
    if (reach > bucket.longestReach) bucket.longestReach = reach;
    if (lon < bucket.west) bucket.west = lon;
    if (lon > bucket.east) bucket.east = lon;
    if (lat < bucket.south) bucket.south = lat;
    if (lat > bucket.north) bucket.north = lat;
  }

  /** Visits all that may link with a bucket and reach no further than it does, among others. */
  function forEachNeighbour(bucket: Bucket, visit: (bucket: Bucket, other: Bucket) => void): void {
    const degrees = (2 * bucket.longestReach) / KM_PER_DEGREE;
    const poleward = (bucket.north > -bucket.south ? bucket.north : -bucket.south) + degrees;
    const lonDegrees = poleward >= 90 ? 180 : degrees / Math.cos(poleward * RADIANS_PER_DEGREE);
    const from = (bucket.west - lonDegrees + 180) / 360;
    const to = (bucket.east + lonDegrees + 180) / 360;
    const lastStrip = (bucket.north + degrees) / SIDE_DEGREES;
    for (let strip = floor((bucket.south - degrees) / SIDE_DEGREES); strip <= lastStrip; strip++) {
      const { columns, squares } = stripAt(strip);
      const first = floor(from * columns);
      const last = to - from < 1 ? to * columns : first + columns - 1;
      for (let column = first; column <= last; column++) {
        const wrapped =
          column >= 0 && column < columns ? column : ((column % columns) + columns) % columns;
        for (let other = squares.get(wrapped); other; other = other.next) {
          if (other !== bucket) visit(bucket, other);
        }
      }
    }
  }

  return { all, add, forEachNeighbour };
}
