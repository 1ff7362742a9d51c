import { type Browser, chromium } from '@playwright/test';
import pLimit from 'p-limit';

import { ALL_SCENARIOS } from './catalog';
import { PROFILES } from './profiles';
import { type Scenario, startSession, type Step } from './session';
import buildForBrowser from '../../test/browser/build';
import { getLaunchOptions } from '../../test/browser/chromium';

// Arguments are profile names and step name prefixes: `npm run screenshots -- dark small report`.

type ProfileName = keyof typeof PROFILES;

const OUTPUT_DIRECTORY = 'build/screenshots';
const CONCURRENCY = 3;
const PROFILE_NAMES = Object.keys(PROFILES) as ProfileName[];

const args = process.argv.slice(2);
const profileArgs = PROFILE_NAMES.filter((name) => args.includes(name));
const stepPrefixes = args.filter((arg) => !(arg in PROFILES));
const isSelected = ({ name }: Step) =>
  stepPrefixes.length === 0 || stepPrefixes.some((prefix) => name.startsWith(prefix));

async function captureScenario(browser: Browser, profileName: ProfileName, scenario: Scenario) {
  const session = await startSession(browser, PROFILES[profileName], scenario);
  const lastSelectedIndex = scenario.steps.map(isSelected).lastIndexOf(true);
  for (const step of scenario.steps.slice(0, lastSelectedIndex + 1)) {
    const path = `${OUTPUT_DIRECTORY}/${profileName}/${step.name}.png`;
    try {
      await session.runStep(step);
    } catch (error) {
      console.error(`Step "${step.name}" failed on profile "${profileName}": ${String(error)}`);
      process.exitCode = 1;
      break;
    }
    if (!isSelected(step)) continue;
    await session.driver.page.screenshot({ path });
    console.log(path);
  }
  await session.close();
}

async function main(): Promise<void> {
  const scenarios = Object.values(ALL_SCENARIOS);
  const stepNames = scenarios.flatMap(({ steps }) => steps.map(({ name }) => name)).sort();
  const unknownArg = stepPrefixes.find(
    (prefix) => !stepNames.some((name) => name.startsWith(prefix)),
  );
  if (unknownArg) {
    console.error(`Argument "${unknownArg}" matches no profile and no step.`);
    console.error(`Profiles: ${PROFILE_NAMES.join(' ')}\nSteps: ${stepNames.join(' ')}`);
    process.exit(1);
  }

  buildForBrowser();
  const browser = await chromium.launch(getLaunchOptions());
  const limitConcurrency = pLimit(CONCURRENCY);
  const selectedScenarios = scenarios.filter(({ steps }) => steps.some(isSelected));
  await Promise.all(
    (profileArgs.length > 0 ? profileArgs : PROFILE_NAMES).flatMap((profileName) =>
      selectedScenarios.map((scenario) =>
        limitConcurrency(captureScenario, browser, profileName, scenario),
      ),
    ),
  );
  await browser.close();
}

void main();
