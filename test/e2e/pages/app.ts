import { expect, type Page } from '@playwright/test';

import { createDetailSheet, createShareDraft } from './detail';
import { createFireList } from './fireList';
import { getButton } from './locators';
import { createMapScreen } from './map';
import { createPlacesScreen } from './places';
import { createRingReport } from './report';
import { createSearchScreen } from './search';
import { createSettingsScreen } from './settings';
import { createFiltersSheet, createHistorySheet, createLayersSheet } from './toolSheets';
import type { Clock } from '../support/clock';
import type { Device } from '../support/device';
import type { Position } from '../support/geometry';
import type { Network } from '../support/network';

interface Dependencies {
  page: Page;
  device: Device;
  clock: Clock;
  network: Network;
  origin: string;
}

export type App = Awaited<ReturnType<typeof createApp>>;

export async function createApp({ page, device, clock, network, origin }: Dependencies) {
  /** Returns a live array of every text that matching elements render after the next launch. */
  async function recordTexts(selector: string) {
    const texts: string[] = [];
    await page.exposeFunction(selector, (text: string) => void texts.push(text));
    await page.addInitScript((bindingName) => {
      const lastTexts = new WeakMap<Element, string | null>();
      new MutationObserver(() => {
        for (const element of document.querySelectorAll(bindingName)) {
          if (lastTexts.get(element) !== element.textContent)
            Reflect.get(window, bindingName)(element.textContent);
          lastTexts.set(element, element.textContent);
        }
      }).observe(document, { subtree: true, childList: true, characterData: true });
    }, selector);
    return texts;
  }

  const map = createMapScreen(page, device);
  const search = createSearchScreen(page);
  const report = createRingReport(page);
  const toasts = await recordTexts('[role="alert"]');

  return {
    recordTexts,
    toasts,
    map,
    list: createFireList(page),
    filters: createFiltersSheet(page),
    layers: createLayersSheet(page),
    history: createHistorySheet(page, device),
    report,
    detail: createDetailSheet(page, clock),
    draft: createShareDraft(page),
    search,
    places: createPlacesScreen(page, device),
    settings: createSettingsScreen(page),

    /** Starts or restarts the app, and waits until its first requests have ended. */
    async launch({ keyless = false } = {}) {
      if (page.url().startsWith(origin)) await network.waitForIdle();
      await page.goto(keyless ? `${origin}/?keyless` : origin);
      await map.canvas.waitFor();
      await map.count.filter({ hasNotText: '…' }).waitFor();
      await network.waitForIdle();
    },
    async zoomTo(position: Position) {
      await search.openReport(position);
      await report.close();
    },
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    pressButton: (name: string | RegExp) => getButton(page, name).click(),
    closeSheet: () => getButton(page.getByRole('dialog'), /^(Close|Hide)$/).click(),
    expectToast: (pattern: RegExp) =>
      expect.poll(() => toasts).toContainEqual(expect.stringMatching(pattern)),
  };
}
