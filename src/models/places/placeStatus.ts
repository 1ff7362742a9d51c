import { type SeenPasses, wasSeen } from './passes';
import type { Ring } from './ring';
import {
  countRing,
  type Nearby,
  nearestBeyond,
  type RingSummary,
  summariseRing,
} from './ringQueries';
import type { SavedPlace } from './savedPlace';
import type { Perimeter } from '../canada/layers';
import { type NearPerimeter, perimeterNear } from '../canada/proximity';
import type { Coverage } from '../coverage/coverage';
import type { Verdict } from '../coverage/verdict';
import type { Selection } from '../fires/selection';

export interface RingSources {
  shown: Selection;
  /** The same period with no filter. */
  unfiltered: Selection;
  /** The last few days, as far as they are loaded. */
  recent: Selection;
  perimeters: readonly Perimeter[];
}

export interface RingFindings {
  /** Its `marked` detections are those of passes that the user has not seen. */
  summary: RingSummary;
  hidden: number;
  perimeter: NearPerimeter | null;
  /** For an empty ring: the nearest detection outside it, and those inside on earlier days. */
  beyond: Nearby | null;
  earlier: number;
}

export interface PlaceStatus extends RingFindings {
  place: SavedPlace;
  coverage: Coverage;
  verdict: Verdict;
}

export function examineRing(
  ring: Ring & { seenPasses?: SeenPasses },
  { shown, unfiltered, recent, perimeters }: RingSources,
  beyondKm?: number,
): RingFindings {
  const { seenPasses } = ring;
  const summary = summariseRing(
    shown,
    ring,
    seenPasses && ((slice, at) => !wasSeen(seenPasses, slice.block.feed, at)),
  );
  const isEmpty = summary.count === 0;
  return {
    summary,
    hidden: countRing(unfiltered, ring) - summary.count,
    perimeter: perimeterNear(perimeters, ring, ring.radiusKm),
    beyond: isEmpty ? nearestBeyond(shown, ring, beyondKm) : null,
    earlier: isEmpty ? countRing(recent, ring) : 0,
  };
}

/** Most detections first, then places with some other sign of fire. */
export function byUrgency(a: RingFindings, b: RingFindings): number {
  const signs = ({ perimeter, earlier }: RingFindings) => Number(perimeter !== null || earlier > 0);
  return b.summary.count - a.summary.count || signs(b) - signs(a);
}
