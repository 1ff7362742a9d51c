import type { Page } from '@playwright/test';

import type { Point, Position } from './geometry';

const SWIPE_STEP_COUNT = 8;

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** Controls the emulated touch screen, connectivity, app lifecycle, location and storage. */
export async function createDevice(page: Page, origin: string) {
  const context = page.context();
  const devTools = await context.newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  const setVisibility = (state: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);

  return {
    async swipe(start: Point, delta: Point) {
      await dispatchTouch('touchStart', start);
      for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
        const progress = step / SWIPE_STEP_COUNT;
        await dispatchTouch('touchMove', {
          x: start.x + delta.x * progress,
          y: start.y + delta.y * progress,
        });
      }
      await dispatchTouch('touchEnd');
    },

    async pressUntil(point: Point, waitForResponse: () => Promise<void>) {
      await dispatchTouch('touchStart', point);
      await waitForResponse();
      await dispatchTouch('touchEnd');
    },

    setOffline: (offline: boolean) => context.setOffline(offline),
    sendToBackground: () => setVisibility('hidden'),
    bringToForeground: () => setVisibility('visible'),

    grantLocation: () => context.grantPermissions(['geolocation']),
    /** A permission that a grant omits is denied. */
    denyLocation: () => context.grantPermissions([]),
    setPosition: ({ lat, lon }: Position, accuracyM = 20) =>
      context.setGeolocation({ latitude: lat, longitude: lon, accuracy: accuracyM }),
    disableLocationServices: () => page.evaluate('delete Navigator.prototype.geolocation'),

    async captureClipboard(action: () => Promise<void>) {
      await context.grantPermissions(['clipboard-read', 'clipboard-write']);
      await action();
      return page.evaluate(() => navigator.clipboard.readText());
    },

    /** Returns the external URL that `action` opens. The request is answered locally. */
    async captureOpenedUrl(action: () => Promise<void>) {
      await context.route(/^https:/, (route) => route.fulfill({ contentType: 'text/html' }));
      const [popup] = await Promise.all([context.waitForEvent('page'), action()]);
      await popup.waitForURL(/^https:/);
      await popup.close();
      return new URL(popup.url());
    },

    async clearAppData() {
      await page.goto('about:blank');
      await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    },
  };
}
