import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

const createRoleGetter =
  (role: Parameters<Page['getByRole']>[0]) => (scope: Scope, name: string | RegExp) =>
    scope.getByRole(role, { name, exact: true });

export const getButton = createRoleGetter('button');
export const getDialog = createRoleGetter('dialog');
export const getRadio = createRoleGetter('radio');
export const getSlider = createRoleGetter('slider');
export const getSwitch = createRoleGetter('switch');
export const getTab = createRoleGetter('tab');
export const getTextbox = createRoleGetter('textbox');

/** Inactive tabs and lower sheets stay in the DOM, hidden. */
export const getVisible = (scope: Scope, testId: string) =>
  scope.getByTestId(testId).filter({ visible: true });

export const getBounds = (locator: Locator): Promise<DOMRect> =>
  locator.evaluate((element) => element.getBoundingClientRect().toJSON());

/** The first line of text in each row. */
export async function getRowTitles(rows: Locator): Promise<string[]> {
  await rows.first().waitFor();
  return (await rows.allInnerTexts()).map((text) => /.*[\p{L}\d].*/u.exec(text)![0]);
}

/** Uses the arrow keys. */
export async function setSliderValue(thumb: Locator, value: number, stepSize = 1) {
  const stepCount = (value - Number(await thumb.getAttribute('aria-valuenow'))) / stepSize;
  for (let step = 0; step < Math.abs(stepCount); step++)
    await thumb.press(stepCount > 0 ? 'ArrowRight' : 'ArrowLeft');
  await expect(thumb).toHaveAttribute('aria-valuenow', String(value));
}

/** Resolves when the sheet takes focus, which is after its opening animation. */
export async function openToolSheet(page: Page, name: 'Filters' | 'Layers' | 'History') {
  await getButton(page.getByRole('toolbar'), name).click();
  await getDialog(page, name).locator(':focus').waitFor();
}
