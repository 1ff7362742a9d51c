import type { Locator, Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { createTranslations } from '@/locales/translations';
import type { Position } from '@/models/geo/position';

import { waitUntilStable } from './waitUntilStable';
import type { Fault, StandIns } from '../../test/stand-ins/services';

const CONTROL_ROLES = ['button', 'radio', 'switch', 'tab'] as const;

export type Driver = ReturnType<typeof createDriver>;

/** Drives the app in any locale: controls are addressed by the translation key of their name. */
export function createDriver(page: Page, standIns: StandIns, locale: string) {
  const t = createTranslations().getFixedT(locale);
  const tapTestId = (testId: string) =>
    page.getByTestId(testId).filter({ visible: true }).first().click();
  const fillInput = (text: string) => page.locator('input:visible').last().fill(text);

  /** The topmost control whose name starts with the translation. Placeholders match any text. */
  function getControl(key: ParseKeys): Locator {
    const name = new RegExp(`^${t(key, { skipInterpolation: true }).replace(/{{.*?}}/g, '.+')}`);
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  async function pressControls(...keys: ParseKeys[]): Promise<void> {
    for (const key of keys) await getControl(key).click();
  }

  async function openPlace(query: string): Promise<void> {
    await tapTestId('search-open');
    await fillInput(query);
    await tapTestId('search-result');
  }

  return {
    page,
    pressControls,
    tapTestId,
    fillInput,
    openPlace,
    waitUntilStable: (allowSpinners = false) => waitUntilStable(page, allowSpinners),
    setFaults: (...faults: Fault[]) => standIns.setFaults(faults),
    setOnline: (online: boolean) => page.context().setOffline(!online),
    async savePlace(query: string, name: string): Promise<void> {
      await openPlace(query);
      await pressControls('common.save');
      await fillInput(name);
      await pressControls('common.save');
      await getControl('places.saved').waitFor();
    },
    async setPosition({ lat, lon }: Position, accuracy: number): Promise<void> {
      await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
      await page.context().grantPermissions(['geolocation']);
    },
    /** Dispatched on the element, because markers cover most of it. */
    tapPerimeter: () => page.getByTestId('perimeter').first().dispatchEvent('click'),
    scrollToEnd: () =>
      page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          if (getComputedStyle(element).overflowY === 'auto')
            element.scrollTop = element.scrollHeight;
        }
      }),
  };
}
