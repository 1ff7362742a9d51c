import type { SceneMarker } from './scene';

function looksTheSame(a: SceneMarker, b: SceneMarker): boolean {
  if (a.lat !== b.lat || a.lon !== b.lon) return false;
  if (a.kind === 'point' && b.kind === 'point') return a.older === b.older && a.source === b.source;
  if (a.kind !== 'cluster' || b.kind !== 'cluster') return a.kind === b.kind;
  return a.count === b.count && a.size === b.size && a.source === b.source && a.mixed === b.mixed;
}

/** Swaps in the previous object for each marker that looks the same, so that it is not redrawn. */
export function createMarkerKeeper() {
  let previous = new Map<string, SceneMarker>();
  return (markers: readonly SceneMarker[]): SceneMarker[] => {
    const kept = markers.map((marker) => {
      const before = previous.get(marker.key);
      return before && looksTheSame(before, marker) ? before : marker;
    });
    previous = new Map(kept.map((marker) => [marker.key, marker]));
    return kept;
  };
}
