import type { Page } from '@playwright/test';
import type axeCore from 'axe-core';

import { SIZE } from '@/constants/theme';

declare const axe: typeof axeCore;

async function findSeriousViolations(): Promise<string[]> {
  const { violations } = await axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Markers and slider thumbs are excluded: their hit areas extend beyond their bounds. */
function findSmallTouchTargets(minSize: number): string[] {
  const selector = 'button, input, [role=link], [role=radio], [role=switch], [role=tab]';
  return Array.from(document.querySelectorAll<HTMLElement>(selector))
    .filter((element) => element.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      ({ ariaLabel, textContent }) =>
        `Touch target under ${minSize} pt: ${ariaLabel ?? textContent}`,
    );
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined'))
    await page.addScriptTag({ path: require.resolve('axe-core') });
  return [
    ...(await page.evaluate(findSeriousViolations)),
    ...(await page.evaluate(findSmallTouchTargets, SIZE.touch)),
  ];
}
