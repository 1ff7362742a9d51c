import { readFileSync } from 'node:fs';

/** Builds constant data on first use, so that a test pays only for what it asks about. */
export function lazy<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}

/** In place of an import, which would load megabytes at start and have tsc infer their type. */
export function readJsonModule<T>(specifier: string): T {
  return JSON.parse(readFileSync(require.resolve(specifier), 'utf8')) as T;
}
