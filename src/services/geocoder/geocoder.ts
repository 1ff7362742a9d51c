import type { Place } from '@/models/search/place';

export interface Geocoder {
  /** An empty list means that nothing matches. Every failure rejects with a ServiceFailure. */
  search(text: string, signal?: AbortSignal): Promise<Place[]>;
}
