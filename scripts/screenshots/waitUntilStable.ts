import type { Page } from '@playwright/test';

/** Longer than the search debounce, and shorter than one tick of the Refresh countdown. */
const DOM_IDLE_MS = 400;

function waitForDomIdle(idleMs: number): Promise<void> {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, idleMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, idleMs);
    }).observe(document, { attributes: true, childList: true, subtree: true });
  });
}

function isRendered(allowSpinners: boolean): boolean {
  const spinners = Array.from(document.querySelectorAll('[role=progressbar]'));
  return (
    document.querySelector('button') !== null &&
    Array.from(document.images).every((image) => image.complete) &&
    (allowSpinners || !spinners.some((spinner) => spinner.checkVisibility()))
  );
}

/** Waits until the images have loaded and the DOM has stopped changing. */
export async function waitUntilStable(page: Page, allowSpinners: boolean): Promise<void> {
  do {
    await page.waitForFunction(isRendered, allowSpinners, { polling: 100 });
    await page.evaluate(waitForDomIdle, DOM_IDLE_MS);
  } while (!(await page.evaluate(isRendered, allowSpinners)));
}
