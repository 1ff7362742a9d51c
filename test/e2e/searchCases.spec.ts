import { SECOND } from '@/constants/time';
import english from '@/locales/en.json';
import searchCases from '@/models/coordinates/searchCases.json';

import { expect, test } from './support/fixtures';
import { parseCoordinates } from './support/format';
import { getDistanceKm } from './support/geometry';

/** How many corrected readings each kind of invalid input offers. */
const SUGGESTION_COUNTS = { swapped: 1, 'sign-conflict': 2 };

const getLocale = (searchCase) => searchCase.locale ?? 'en-CA';

for (const locale of new Set(searchCases.map(getLocale))) {
  test.describe(locale, () => {
    test.use({ locale });

    test('every search case gives its expected result, and only names are sent', async ({
      app,
      clock,
      network,
    }) => {
      const { search } = app;
      const expectedQueries = [];
      await app.launch();
      await search.open();

      for (const searchCase of searchCases.filter((other) => getLocale(other) === locale)) {
        const { input, expect: expected, reason, note } = searchCase;
        await test.step(input, async () => {
          // Consecutive cases often give the same result, so the previous one is cleared first.
          await search.enterText('');
          await search.enterText(input);
          await clock.advanceBy(SECOND);

          if (expected === 'name') {
            expectedQueries.push(searchCase.query ?? input);
            await expect
              .poll(network.getSearchQueries, { intervals: [20] })
              .toEqual(expectedQueries);
          } else if (expected === 'invalid') {
            await expect(search.errorMessage).toContainText(english.search.problem[reason]);
            await expect(search.results).toHaveCount(SUGGESTION_COUNTS[reason] ?? 0);
          } else {
            await expect(search.results).toHaveCount(note?.includes('second row') ? 2 : 1);
            const position = parseCoordinates(await search.results.first().innerText());
            expect(getDistanceKm(position, expected) * 1000).toBeLessThan(expected.toleranceM);
          }
        });
      }

      await network.waitForIdle();
      expect(network.getSearchQueries()).toEqual(expectedQueries);
    });
  });
}
