import type { Page } from '@playwright/test';

import {
  getBounds,
  getButton,
  getDialog,
  getRadio,
  getTab,
  getTextbox,
  getVisible,
} from './locators';
import type { Device } from '../support/device';

export function createPlacesScreen(page: Page, device: Device) {
  const rows = getVisible(page, 'saved-place');
  const form = getDialog(page, /^(Save|Edit) place$/);
  const nameField = getTextbox(form, 'Name');
  const getRow = (name: string) => rows.filter({ has: page.getByText(name, { exact: true }) });
  /** From a place report or a detail sheet. */
  const openSaveForm = () => getButton(page, /^(Save|Saved|Save place)$/).click();

  async function submitForm({ name, radius }: { name?: string; radius?: string }) {
    if (name !== undefined) await nameField.fill(name);
    if (radius) await getRadio(form, radius).click();
    await getButton(form, 'Save').click();
  }

  return {
    rows,
    form,
    nameField,
    getRow,
    /** The row's count, or "?" when the count is unknown. */
    getBadge: (name: string) => getRow(name).getByText(/^(\d+|\?)$/),
    open: () => getTab(page, 'Places').click(),
    openSaveForm,
    openEditForm: (name: string) => getButton(page, `Edit ${name}`).click(),
    submitForm,
    async savePlace(name?: string) {
      await openSaveForm();
      await submitForm({ name });
      await form.waitFor({ state: 'detached' });
    },
    async swipeRow(name: string) {
      // A trial action waits until the row is stable and uncovered.
      await getRow(name).tap({ trial: true });
      const { x, y, width, height } = await getBounds(getRow(name));
      await device.swipe({ x: x + width * 0.8, y: y + height / 2 }, { x: -width * 0.6, y: 0 });
    },
  };
}
