import { expect, test } from '@playwright/test';

import { findAccessibilityViolations } from './support/accessibility';
import { ALL_SCENARIOS, MAIN_SCENARIOS } from '../../scripts/screenshots/catalog';
import { PROFILES } from '../../scripts/screenshots/profiles';
import { startSession } from '../../scripts/screenshots/session';

// ALL_SCREENS=1 audits every state of `npm run screenshots` in both colour schemes.
const scenarios = process.env.ALL_SCREENS ? ALL_SCENARIOS : MAIN_SCENARIOS;
const colorSchemes = process.env.ALL_SCREENS ? ['light', 'dark'] : ['light'];

for (const [name, scenario] of Object.entries(scenarios)) {
  for (const colorScheme of colorSchemes) {
    test(`${name} has no accessibility violation in ${colorScheme}`, async ({ browser }) => {
      const session = await startSession(browser, PROFILES[colorScheme], {
        ...scenario,
        density: 0,
      });
      try {
        for (const step of scenario.steps) {
          await session.runStep(step);
          expect
            .soft(await findAccessibilityViolations(session.driver.page), step.name)
            .toEqual([]);
        }
      } finally {
        await session.close();
      }
    });
  }
}
