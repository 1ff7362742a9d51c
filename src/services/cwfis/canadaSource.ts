import type { CanadaHotspot, Perimeter } from '@/models/canada/layers';
import type { Box } from '@/models/geo/box';

export interface LayerReply<Item> {
  items: Item[];
  /** Malformed features that were left out. */
  skippedCount: number;
}

/** The two Canadian layers. Each answer is all that the box holds, or else a ServiceFailure. */
export interface CanadaSource {
  /** Those of the past 24 hours that fall to a Canadian agency. */
  hotspots(box: Box, signal?: AbortSignal): Promise<LayerReply<CanadaHotspot>>;
  /** Those that touch the box and were last seen burning at or after `activeSince`. */
  perimeters(box: Box, activeSince: number, signal?: AbortSignal): Promise<LayerReply<Perimeter>>;
}
