import { createStore } from 'zustand/vanilla';

import type { FailureReason } from '@/models/failure';
import type { StorageTrouble } from '@/services/local/database';

/** Something that the user is told once, in a toast. */
export type Notice =
  | { kind: 'updateFailed'; reason: FailureReason; dataFrom: number | null }
  | { kind: 'coolingDown'; remaining: number }
  | {
      kind: 'offline' | 'canadaFailed' | 'copied' | 'actionFailed' | 'cacheCleared' | 'saveFailed';
    };

interface NoticeState {
  latest: Notice | null;
  /** Stays on screen until it is dismissed. */
  storageTrouble: StorageTrouble | null;
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;

export function createNoticeStore() {
  const store = createStore<NoticeState>(() => ({ latest: null, storageTrouble: null }));
  const told = new Set<StorageTrouble>();
  return {
    ...store,
    tell: (notice: Notice) => store.setState({ latest: notice }),
    reportStorage(trouble: StorageTrouble): void {
      if (!told.has(trouble)) store.setState({ storageTrouble: trouble });
      told.add(trouble);
    },
    dismissStorage: () => store.setState({ storageTrouble: null }),
  };
}
