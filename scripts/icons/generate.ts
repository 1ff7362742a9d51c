import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

// Cuts the Material Design Icons font (Apache 2.0), 1.3 MB whole, down to the icons in use.
const NAMES = `
  alert-circle-outline arrow-left bookmark bookmark-outline check chevron-down chevron-right close
  city-variant-outline clock-alert-outline cloud-off-outline cog content-copy crosshairs-gps
  crosshairs-off crosshairs-question delete-outline dots-vertical earth email-outline fire
  flag-outline format-list-bulleted help-circle-outline hiking history home-city-outline home-group
  home-outline home-roof image-filter-hdr information-outline island key-outline layers-outline
  magnify mailbox-outline map map-marker-outline map-outline message-outline open-in-new pause
  pine-tree play plus refresh road-variant satellite-variant share-variant snowflake tent text
  tune-variant volcano-outline waves weather-cloudy eye-off-outline vector-polygon crosshairs
`
  .trim()
  .split(/\s+/)
  .sort();

const SOURCE = path.join(
  path.dirname(require.resolve('@expo/vector-icons/package.json')),
  'build/vendor/react-native-vector-icons',
);

async function main(): Promise<void> {
  const read = (file: string) => readFileSync(path.join(SOURCE, file));
  const all: Record<string, number> = JSON.parse(
    String(read('glyphmaps/MaterialCommunityIcons.json')),
  );
  const glyphs = Object.fromEntries(NAMES.map((name) => [name, all[name]!]));
  const text = String.fromCodePoint(...Object.values(glyphs));
  mkdirSync('assets/fonts', { recursive: true });
  writeFileSync(
    'assets/fonts/icons.ttf',
    await subsetFont(read('Fonts/MaterialCommunityIcons.ttf'), text),
  );
  writeFileSync('src/components/ui/glyphs.generated.json', `${JSON.stringify(glyphs, null, 2)}\n`);
}

void main();
