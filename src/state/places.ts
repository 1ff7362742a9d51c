import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { MAX_RECENT_PLACES, MAX_SAVED_PLACES } from '@/constants/limits';
import { isSameSpot, nameProblem, type SavedPlace, tidyName } from '@/models/places/savedPlace';
import type { Place } from '@/models/search/place';
import { type StorageTrouble, troubleOf } from '@/services/local/database';
import { createPlaceBook } from '@/services/local/placeBook';
import type { Services } from '@/services/services';

import type { NoticeStore } from './notices';

export type PlaceDraft = Omit<SavedPlace, 'id' | 'createdAt'>;
export type SaveProblem = 'empty' | 'tooLong' | 'tooMany' | StorageTrouble;

interface PlacesState {
  status: 'loading' | 'ready' | StorageTrouble;
  saved: readonly SavedPlace[];
  recent: readonly Place[];
}

/** Shows a change only once it is stored, so that what is listed is what a restart will find. */
export function createPlacesStore({ sql, newId, clock }: Services, notices: NoticeStore) {
  const book = createPlaceBook(sql);
  const store = createStore<PlacesState>(() => ({ status: 'loading', saved: [], recent: [] }));
  const inTurn = pLimit(1);

  /** Resolves with what went wrong, or null. */
  function edit(
    task: (state: PlacesState) => Promise<SaveProblem | void>,
  ): Promise<SaveProblem | null> {
    return inTurn(async () => {
      try {
        if (store.getState().status !== 'ready') {
          const [saved, recent] = [await book.readSaved(), await book.readRecent()];
          store.setState({ status: 'ready', saved, recent });
        }
        return (await task(store.getState())) ?? null;
      } catch (error) {
        if (store.getState().status !== 'ready') store.setState({ status: troubleOf(error) });
        return troubleOf(error);
      }
    });
  }

  /** For edits that have no form in which to show what went wrong. */
  async function editOrTell(task: (state: PlacesState) => Promise<void>): Promise<void> {
    if (await edit(task)) notices.tell({ kind: 'saveFailed' });
  }

  async function put(saved: readonly SavedPlace[], place: SavedPlace): Promise<void> {
    await book.put(place);
    const byId = new Map(saved.map((other) => [other.id, other])).set(place.id, place);
    store.setState({ saved: Array.from(byId.values()) });
  }

  const editRecent = (change: (recent: readonly Place[]) => readonly Place[]) =>
    editOrTell(async (state) => {
      const recent = change(state.recent);
      await book.writeRecent(recent);
      store.setState({ recent });
    });
  const without = (places: readonly Place[], gone: Place) =>
    places.filter((place) => place.name !== gone.name || !isSameSpot(place, gone));

  return {
    ...store,
    load: () => edit(async () => {}),

    /** Saving a spot again updates it. */
    save: ({ name, lat, lon, radiusKm, seenPasses }: PlaceDraft) =>
      edit(async ({ saved }) => {
        const known = saved.find((place) => isSameSpot(place, { lat, lon }));
        const problem =
          nameProblem(name) ?? (!known && saved.length >= MAX_SAVED_PLACES ? 'tooMany' : null);
        const base = known ?? {
          id: newId(),
          createdAt: new Date(clock()).toISOString(),
          lat,
          lon,
          seenPasses,
        };
        return problem ?? put(saved, { ...base, name: tidyName(name), radiusKm });
      }),

    markSeen: (id: string, seenPasses: SavedPlace['seenPasses']) =>
      editOrTell(async ({ saved }) => {
        const place = saved.find((other) => other.id === id);
        if (place) await put(saved, { ...place, seenPasses });
      }),

    remove: (id: string) =>
      editOrTell(async ({ saved }) => {
        await book.remove(id);
        store.setState({ saved: saved.filter((place) => place.id !== id) });
      }),

    remember: (place: Place) =>
      editRecent((recent) => [place, ...without(recent, place)].slice(0, MAX_RECENT_PLACES)),
    forget: (place: Place) => editRecent((recent) => without(recent, place)),
    forgetAll: () => editRecent(() => []),
  };
}
