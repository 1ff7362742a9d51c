import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MEGABYTE } from '@/constants/limits';

import { runExpo } from './expo';

const OUTPUT = 'build/native';
const PLATFORMS = ['ios', 'android'] as const;
/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

/** Source maps give each path from the project's root. */
const ENTRY = '/index.ts';
const NOT_FOR_RELEASE = /^\/(dev|test)\//;

/** The export's metadata.json. */
interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

const readExported = <Content>(file: string): Content =>
  JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));

function exportBundles(...flags: string[]) {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo('export', ...platformFlags, '--output-dir', OUTPUT, '--source-maps', ...flags);
  const { fileMetadata } = readExported<Metadata>('metadata.json');
  return PLATFORMS.map((platform) => ({ platform, ...fileMetadata[platform] }));
}

function sizeOf(files: string[]): string {
  const bytes = files.reduce((sum, file) => sum + statSync(path.join(OUTPUT, file)).size, 0);
  return `${(bytes / MEGABYTE).toFixed(2)} MB`;
}

// The source maps of bytecode leave out JSON files, so the search needs plain JavaScript.
const plainBundles = exportBundles('--no-bytecode');

for (const { platform, bundle } of plainBundles) {
  const { sources } = readExported<{ sources: string[] }>(`${bundle}.map`);
  // Were the paths to change form, the search would find nothing and pass.
  if (!sources.includes(ENTRY)) throw new Error(`The ${platform} source map lacks ${ENTRY}.`);
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length === 0) {
    console.log(`${platform}: ${sources.length} files, none from dev/ or test/`);
  } else {
    console.error(`${platform}: the bundle must not hold ${strays.join(', ')}`);
    process.exitCode = 1;
  }
}

for (const { platform, bundle, assets } of CAN_COMPILE ? exportBundles() : plainBundles) {
  const code = `${sizeOf([bundle])} of ${CAN_COMPILE ? 'bytecode' : 'JavaScript'}`;
  const assetFiles = [...new Set(assets.map((asset) => asset.path))];
  console.log(`${platform}: ${code}, ${sizeOf(assetFiles)} of assets`);
}
