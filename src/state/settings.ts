import { createStore } from 'zustand/vanilla';

import { countryOfRegion, findCountry } from '@/models/countries/countries';
import { validAt } from '@/models/history/viewMode';
import { systemLanguage } from '@/models/language';
import type { Settings } from '@/models/settings';
import { troubleOf } from '@/services/local/database';
import { createSettingsFile, DEFAULT_SETTINGS } from '@/services/local/settingsFile';
import type { Services } from '@/services/services';

import type { NoticeStore } from './notices';

export type SettingsStore = Awaited<ReturnType<typeof openSettingsStore>>;

export async function openSettingsStore(services: Services, notices: NoticeStore) {
  const { locale, builtInMapKey, clock } = services;
  const file = createSettingsFile(services.keyValue);
  const reportStorageError = (error: unknown) => notices.reportStorage(troubleOf(error));

  /** Adds what the choices come to on this device. */
  const resolve = (settings: Settings) => ({
    ...settings,
    country: findCountry(settings.countryCode ?? '') ?? countryOfRegion(locale.region),
    spokenLanguage:
      settings.language === 'system' ? systemLanguage(locale.languageTags) : settings.language,
    mapKey: settings.ownMapKey ?? builtInMapKey,
  });

  const stored = (await file.read().catch(reportStorageError)) ?? DEFAULT_SETTINGS;
  const store = createStore(() =>
    resolve({ ...stored, viewMode: validAt(stored.viewMode, clock()) }),
  );

  return {
    ...store,
    /** Takes effect at once, and is saved. */
    change(changes: Partial<Settings>): void {
      file.write(changes).catch((error: unknown) => {
        reportStorageError(error);
        if (troubleOf(error) === 'unavailable') notices.tell({ kind: 'saveFailed' });
      });
      store.setState((settings) => resolve({ ...settings, ...changes }));
    },
  };
}
