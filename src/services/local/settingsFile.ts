import { readSettings, type Settings } from '@/models/settings';

import { NewerFormatError } from './database';
import { parseJson } from './json';

/** The part of AsyncStorage that we use. */
export interface KeyValueStore {
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
}

const VERSION = 1;
const PREFIX = 'settings/';

export const DEFAULT_SETTINGS = readSettings({});

/** Each setting is a JSON entry of its own, so that damage to one cannot reach the others. */
export function createSettingsFile(storage: KeyValueStore) {
  const changed: Partial<Settings> = {};

  async function readEntries(names: string[]): Promise<Record<string, unknown>> {
    const entries = await storage.multiGet(['version', ...names].map((name) => PREFIX + name));
    const stored = Object.fromEntries(
      entries.map(([key, json]) => [key.slice(PREFIX.length), parseJson(json ?? '')]),
    );
    if (Number(stored.version) > VERSION) throw new NewerFormatError();
    return stored;
  }

  return {
    read: async () => readSettings(await readEntries(Object.keys(DEFAULT_SETTINGS))),

    /** Earlier changes go along, in case one of them could not be stored. */
    async write(changes: Partial<Settings>): Promise<void> {
      Object.assign(changed, changes);
      await readEntries([]);
      const entries = Object.entries({ version: VERSION, ...changed });
      await storage.multiSet(
        entries.map(([name, value]) => [PREFIX + name, JSON.stringify(value)]),
      );
    },
  };
}
