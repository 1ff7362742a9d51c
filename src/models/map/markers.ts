import { boxOfGroup, type Group } from './groups';
import type { ClusterMarker, MarkSource, PointMarker } from './scene';
import type { Position } from '../geo/position';

/** Points between the centres of two clusters: a little more than the largest is wide. */
export const CLUSTER_SPACING = 45;

const SMALLEST_CLUSTER = 26;
const LARGEST_CLUSTER = 42;
const GROWTH_PER_DIGIT = 4.5;

/** At most four characters, rounded down so that a cluster never claims more than it holds. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  const [value, suffix] = count < 1_000_000 ? [count / 1000, 'k'] : [count / 1_000_000, 'M'];
  return `${value < 10 ? Math.floor(value * 10) / 10 : Math.floor(value)}${suffix}`;
}

export function pointMarker(
  key: string,
  { lat, lon }: Position,
  source: MarkSource,
  older: boolean,
): PointMarker {
  return { kind: 'point', key, lat, lon, source, older };
}

export function clusterMarker(group: Group, source: MarkSource): ClusterMarker {
  const { lat, lon, count, viirs } = group;
  const { side, south, west } = group.bins[0]!;
  const size = SMALLEST_CLUSTER + GROWTH_PER_DIGIT * Math.log10(count);
  return {
    kind: 'cluster',
    key: `${source === 'hotspot' ? 'hotspots' : 'detections'}:${side}:${south}:${west}`,
    lat,
    lon,
    source,
    mixed: viirs > 0 && viirs < count,
    count,
    text: shortCount(count),
    size: Math.min(LARGEST_CLUSTER, 2 * Math.round(size / 2)),
    box: boxOfGroup(group),
  };
}
