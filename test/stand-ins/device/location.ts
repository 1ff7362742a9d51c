import type { Fix, LocationAccess, LocationService } from '@/services/device/location';

interface Watcher {
  onFix(fix: Fix): void;
  onError(): void;
}

/** A phone that has never been asked for its position, and has no fix until it is moved. */
export function createLocationStandIn(clock: () => number) {
  const watchers = new Set<Watcher>();
  let access: LocationAccess | null = null;
  let answer: LocationAccess | Promise<LocationAccess> = 'precise';
  let lastKnown: Fix | null = null;
  let questions = 0;

  const service: LocationService = {
    async access({ ask }) {
      if (ask && access === null) {
        questions++;
        access = await answer;
      }
      return access ?? 'denied';
    },
    lastKnown: async () => lastKnown,
    watch(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };

  return {
    service,
    /** What the user will say to the system's question. A promise keeps the question open. */
    willAnswer: (next: typeof answer) => void (answer = next),
    /** As chosen in the system's settings. */
    setAccess: (next: LocationAccess) => void (access = next),
    /** Reaches whoever is watching, and becomes the last known fix. */
    moveTo(fix: Pick<Fix, 'lat' | 'lon'> & Partial<Fix>): void {
      const whole = (lastKnown = { accuracyM: 10, takenAt: clock(), ...fix });
      watchers.forEach(({ onFix }) => onFix(whole));
    },
    fail: () => watchers.forEach(({ onError }) => onError()),
    isWatched: () => watchers.size > 0,
    questionsAsked: () => questions,
  };
}
