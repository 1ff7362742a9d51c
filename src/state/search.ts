import { createStore } from 'zustand/vanilla';

import { MIN_SEARCH_LENGTH } from '@/constants/limits';
import { SECOND } from '@/constants/time';
import { type Query, readQuery } from '@/models/coordinates/readQuery';
import { isYoungerThan } from '@/models/coverage/freshness';
import { reasonOf } from '@/models/failure';
import { cellAt } from '@/models/geo/grid';
import { matchesText } from '@/models/search/match';
import type { Place } from '@/models/search/place';
import { rankPlaces } from '@/models/search/rank';
import type { Services } from '@/services/services';

import type { DeviceStore } from './device';
import type { SettingsStore } from './settings';

// The geocoder is one public server, shared by everyone.
const TYPING_PAUSE_MS = 350;
const REQUEST_GAP = SECOND;
const REFUSAL_PAUSE = 30 * SECOND;

export interface SearchState {
  text: string;
  query: Query;
  /** Only `answered` with no results means that no such place exists. */
  status: 'idle' | 'searching' | 'answered' | 'failed' | 'offline';
  results: readonly Place[];
}

const BLANK: SearchState = {
  text: '',
  query: { kind: 'name', text: '' },
  status: 'idle',
  results: [],
};

export function createSearchStore(
  services: Services,
  settings: SettingsStore,
  device: DeviceStore,
) {
  const { clock, locale } = services;
  const store = createStore(() => BLANK);
  const geocoder = services.createGeocoder(() => settings.getState().spokenLanguage);
  const answers = new Map<string, Place[]>();
  let pending = new AbortController();
  let [askedAt, refusedAt, scrollOffset] = [0, 0, 0];

  const keyOf = (name: string) => `${settings.getState().spokenLanguage}:${name.toLowerCase()}`;
  const answered = (places: Place[], name: string) =>
    ({
      status: 'answered',
      results: rankPlaces(places, name, settings.getState().country.alpha2),
    }) as const;

  async function ask(name: string, signal: AbortSignal): Promise<void> {
    const key = keyOf(name);
    askedAt = clock();
    try {
      answers.set(key, await geocoder.search(name, signal));
      if (!signal.aborted) store.setState(answered(answers.get(key)!, name));
    } catch (error) {
      if (reasonOf(error) === 'quota') refusedAt = clock();
      if (!signal.aborted) store.setState({ status: 'failed', results: [] });
    }
  }

  function lookUp(name: string, pause: number): Pick<SearchState, 'status' | 'results'> {
    const known = answers.get(keyOf(name));
    if (!device.getState().online) return { status: 'offline', results: [] };
    if (name.length < MIN_SEARCH_LENGTH) return { status: 'idle', results: [] };
    if (known) return answered(known, name);
    if (isYoungerThan(REFUSAL_PAUSE, refusedAt, clock())) return { status: 'failed', results: [] };

    const { signal } = (pending = new AbortController());
    const untilAllowed = Math.min(REQUEST_GAP, askedAt + REQUEST_GAP - clock());
    const timer = setTimeout(() => ask(name, signal), Math.max(pause, untilAllowed));
    signal.addEventListener('abort', () => clearTimeout(timer));
    // Rows that still match stay put meanwhile, so that the list does not flicker.
    const results = store.getState().results.filter((place) => matchesText(place.name, name));
    return { status: 'searching', results };
  }

  function read(text: string, pause: number): void {
    pending.abort();
    const query = readQuery(text, {
      language: locale.languageTags[0] ?? 'en',
      isNearHome: ({ lat, lon }) => settings.getState().country.cells.includes(cellAt(lat, lon)),
    });
    store.setState({
      ...BLANK,
      text,
      query,
      ...(query.kind === 'name' && lookUp(query.text, pause)),
    });
  }

  device.subscribe(
    ({ online }, before) => online !== before.online && read(store.getState().text, 0),
  );

  return {
    ...store,
    type: (text: string) => read(text, TYPING_PAUSE_MS),
    /** Enter and Retry: the user insists, so a refusal's pause is lifted. */
    submit(): void {
      refusedAt = 0;
      read(store.getState().text, 0);
    },
    clear(): void {
      scrollOffset = 0;
      read('', 0);
    },
    setScrollOffset: (offset: number) => void (scrollOffset = offset),
    getScrollOffset: () => scrollOffset,
  };
}
