import type { Sighting } from '../fires/detection';
import { distanceKm } from '../geo/position';
import { inSlices, type Sliced } from '../sliced';
import { type Bucket, createBuckets } from './buckets';
import { LINK_TIME } from './link';

/** Joins linked sightings, and all that link with them in turn. Near-linear in their number. */
export function* groupSightings(sightings: readonly Sighting[]): Sliced<Sighting[][]> {
  const { all, add, forEachNeighbour } = createBuckets();
  yield* inSlices(sightings, add);

  // Union-find over the buckets.
  const parents = all.map(({ index }) => index);
  function rootOf(index: number): number {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
    return index;
  }
  function joinIfLinked(a: Bucket, b: Bucket): void {
    const rootA = rootOf(a.index);
    const rootB = rootOf(b.index);
    if (rootA !== rootB && areLinked(a, b)) parents[rootA] = rootB;
  }
  yield* inSlices(all, (bucket) => forEachNeighbour(bucket, joinIfLinked));

  const groups: Sighting[][] = [];
  yield* inSlices(all, ({ index, members }) => {
    const root = rootOf(index);
    if (root === index) groups.push(members);
    else members.forEach((member) => all[root]!.members.push(member));
  });
  return groups;
}

function areLinked(a: Bucket, b: Bucket): boolean {
  if (a.slab - b.slab > 1 || b.slab - a.slab > 1) return false;
  for (let i = 0; i < a.members.length; i++) {
    const one = a.members[i]!;
    for (let j = 0; j < b.members.length; j++) {
      const other = b.members[j]!;
      const gap = one.seenAt - other.seenAt;
      if (gap > LINK_TIME || gap < -LINK_TIME) continue;
      if (distanceKm(one, other) <= a.reaches[i]! + b.reaches[j]!) return true;
    }
  }
  return false;
}
