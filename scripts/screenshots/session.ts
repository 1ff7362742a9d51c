import type { Browser } from '@playwright/test';

import { MINUTE } from '@/constants/time';
import type { Settings } from '@/models/settings';

import { createDriver, type Driver } from './driver';
import { emulateFontScale } from './emulateFontScale';
import type { DeviceProfile } from './profiles';
import { PHONE } from '../../test/browser/chromium';
import { collectConsoleErrors } from '../../test/browser/consoleErrors';
import { serveApp } from '../../test/browser/serveApp';
import type { Fault } from '../../test/stand-ins/services';

const START_TIME = Date.parse('2026-08-12T21:05:00Z');

/** One screen state. */
export interface Step {
  name: string;
  /** Navigates here from the previous step. */
  run?(driver: Driver): Promise<unknown>;
  /** The state includes a spinner that never stops. */
  isLoading?: boolean;
}

/** Steps that run in order on one fresh install. */
export interface Scenario {
  settings?: Partial<Settings>;
  faults?: Fault[];
  keyless?: boolean;
  /** Multiplies the number of generated fires. */
  density?: number;
  steps: Step[];
}

/** Starts the app in a new browser context, with its own stand-in server. */
export async function startSession(browser: Browser, profile: DeviceProfile, scenario: Scenario) {
  const { safeAreaInsets, fontScale, ...contextOptions } = profile;
  const server = await serveApp({ now: () => START_TIME, density: scenario.density });
  const context = await browser.newContext({
    ...PHONE,
    ...contextOptions,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const consoleErrors = collectConsoleErrors(context);
  context.setDefaultTimeout(MINUTE);

  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await page.clock.setSystemTime(START_TIME);
  if (fontScale !== 1) await page.addInitScript(emulateFontScale, fontScale);
  await page.addInitScript(
    (settings) => {
      for (const [name, value] of Object.entries(settings))
        localStorage[`settings/${name}`] ??= JSON.stringify(value);
    },
    { disclaimerRead: true, ...scenario.settings },
  );
  server.standIns.setFaults(scenario.faults ?? []);
  await page.goto(server.origin + (scenario.keyless ? '?keyless' : ''));
  const driver = createDriver(page, server.standIns, profile.locale);
  await driver.waitUntilStable(scenario.steps[0]?.isLoading);

  return {
    driver,
    consoleErrors,
    async runStep(step: Step): Promise<void> {
      await step.run?.(driver);
      await driver.waitUntilStable(step.isLoading);
    },
    async close(): Promise<void> {
      await context.close();
      await server.close();
    },
  };
}
