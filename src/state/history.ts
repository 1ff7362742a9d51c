import { createStore } from 'zustand/vanilla';

import { type Day, dayOf } from '@/models/days';
import { type Month, monthOf } from '@/models/history/months';
import { daysOf, LIVE_MODE, wholeMonth } from '@/models/history/viewMode';

import type { SettingsStore } from './settings';

const PLAY_STEP_MS = 600;

/** Changes the saved view mode, and plays its days one by one without changing it. */
export function createHistoryStore(settings: SettingsStore, clock: () => number) {
  const store = createStore<{ playingDay: Day | null }>(() => ({ playingDay: null }));
  let nextStep: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(nextStep);
    store.setState({ playingDay: null });
  }

  function playFrom(day: Day, last: Day): void {
    if (day > last) return stop();
    store.setState({ playingDay: day });
    nextStep = setTimeout(() => playFrom(day + 1, last), PLAY_STEP_MS);
  }

  const chooseMonth = (month: Month) => settings.change({ viewMode: wholeMonth(month, clock()) });

  settings.subscribe(({ viewMode }, before) => viewMode !== before.viewMode && stop());

  return {
    ...store,
    stop,
    play(): void {
      const { viewMode } = settings.getState();
      stop();
      if (viewMode.mode === 'history') playFrom(daysOf(viewMode).first, daysOf(viewMode).last);
    },
    enter(): void {
      if (settings.getState().viewMode.mode === 'live') chooseMonth(monthOf(dayOf(clock())));
    },
    chooseMonth,
    chooseDays(startDay: number, endDay: number): void {
      const { viewMode } = settings.getState();
      if (viewMode.mode === 'history')
        settings.change({ viewMode: { ...viewMode, startDay, endDay } });
    },
    leave(): void {
      if (settings.getState().viewMode.mode === 'history') settings.change({ viewMode: LIVE_MODE });
    },
  };
}
