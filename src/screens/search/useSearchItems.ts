import { useMemo } from 'react';

import { usePlaceStatuses } from '@/hooks/useSavedPlaces';
import { usePlaces, useSearch } from '@/hooks/useStores';
import type { Reading } from '@/models/coordinates/readQuery';
import type { PlaceStatus } from '@/models/places/placeStatus';
import { matchesText } from '@/models/search/match';
import type { Place } from '@/models/search/place';
import { placeAt } from '@/models/search/placeAt';

export type Choice = { key: string; place: Place } & (
  | { type: 'result' | 'recent' }
  | { type: 'reading'; reading: Reading }
  | { type: 'saved'; status: PlaceStatus }
);

export type SearchItem =
  Choice | { key: string; type: 'heading'; of: Choice['type'] } | { key: string; type: 'credit' };

export const isChoice = (item: SearchItem): item is Choice => 'place' in item;

const choice = <Type extends Choice['type']>(type: Type, place: Place) => ({
  type,
  place,
  key: [type, place.name, place.kind, place.lat, place.lon].join(':'),
});

const section = (choices: Choice[]): SearchItem[] =>
  choices[0] ? [{ type: 'heading', key: choices[0].type, of: choices[0].type }, ...choices] : [];

/** What was found, every saved place with its matches first, and the matching recents. */
export function useSearchItems(): SearchItem[] {
  const { query, results } = useSearch((search) => search);
  const recent = usePlaces((places) => places.recent);
  const statuses = usePlaceStatuses();

  return useMemo(() => {
    const readings =
      query.kind === 'position'
        ? query.readings
        : query.kind === 'invalid'
          ? query.suggestions
          : [];
    const matches = ({ name }: { name: string }) =>
      query.kind === 'name' && matchesText(name, query.text);
    const saved = [true, false].flatMap((matching) =>
      statuses.filter(({ place }) => matches(place) === matching),
    );
    const recents = section(recent.filter(matches).map((place) => choice('recent', place)));
    const isTyping = query.kind === 'name' && query.text !== '';
    return [
      // They match at once, and must not be pushed from under a thumb when results arrive.
      ...(isTyping ? recents : []),
      ...section(
        readings.map((reading) => ({
          ...choice('reading', placeAt(reading, reading.label)),
          reading,
        })),
      ),
      ...section(results.map((place) => choice('result', place))),
      ...(results.length > 0 ? [{ type: 'credit', key: 'credit' } as const] : []),
      ...section(
        saved.map((status) => ({
          ...choice('saved', placeAt(status.place, status.place.name)),
          status,
        })),
      ),
      ...(isTyping ? [] : recents),
    ];
  }, [query, results, recent, statuses]);
}
