import { writeFileSync } from 'node:fs';

import { getAlpha2Codes } from 'i18n-iso-countries';

import type { Country } from '@/models/countries/countries';

import { cellsOf } from './cells';
import { homeOf } from './home';
import { readLandmasses } from './landmasses';
import { namesOf } from './names';
import { readSettlements } from '../gazetteer/geonames';

const OUTPUT = 'src/models/countries/countries.generated.json';

/** Overseas departments have ISO codes of their own, yet are as much France as Hawaii is the USA. */
const PARTS: Record<string, string[]> = { FR: ['GF', 'GP', 'MQ', 'RE', 'YT'] };

const landmasses = readLandmasses();
const settlements = readSettlements();

const countries = Object.entries(getAlpha2Codes()).map(([alpha2, code]): Country => {
  const codes = [alpha2, ...(PARTS[alpha2] ?? [])];
  const land = landmasses.filter(({ country }) => codes.includes(country));
  const towns = settlements.filter(({ country }) => codes.includes(country));
  if (land.length === 0) throw new Error(`The atlas has no land for ${code}.`);
  return {
    code,
    alpha2,
    ...namesOf(alpha2),
    cells: cellsOf(land, towns),
    home: homeOf(alpha2, land, towns),
  };
});

// One country a line, for readable diffs.
writeFileSync(OUTPUT, `[\n${countries.map((country) => JSON.stringify(country)).join(',\n')}\n]\n`);
console.log(`Wrote ${countries.length} countries to ${OUTPUT}`);
