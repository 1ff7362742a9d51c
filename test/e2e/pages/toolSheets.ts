import type { Page } from '@playwright/test';

import {
  getBounds,
  getButton,
  getDialog,
  getRadio,
  getSlider,
  getSwitch,
  openToolSheet,
  setSliderValue,
} from './locators';
import type { Device } from '../support/device';

const CONFIDENCE_STEP = 5;

export function createFiltersSheet(page: Page) {
  const sheet = getDialog(page, 'Filters');
  const modisSlider = getSlider(sheet, 'Minimum confidence');
  return {
    sheet,
    modisSlider,
    changedIndicator: getButton(page, 'Filters').getByTestId('tool-mark'),
    open: () => openToolSheet(page, 'Filters'),
    toggleSource: (name: 'MODIS' | 'VIIRS') => getSwitch(sheet, name).click(),
    setModisMinimum: (confidence: number) =>
      setSliderValue(modisSlider, confidence, CONFIDENCE_STEP),
    setViirsMinimum: (name: 'Low' | 'Nominal' | 'High') => getRadio(sheet, name).click(),
  };
}

export function createLayersSheet(page: Page) {
  const sheet = getDialog(page, 'Layers');
  return {
    hotspotsSwitch: getSwitch(sheet, 'Canadian hotspots'),
    perimetersSwitch: getSwitch(sheet, 'Canadian perimeters'),
    satelliteRadio: getRadio(sheet, 'Satellite'),
    open: () => openToolSheet(page, 'Layers'),
  };
}

export function createHistorySheet(page: Page, device: Device) {
  const sheet = getDialog(page, 'History');
  const banner = page.getByTestId('history-banner');
  const firstDayThumb = getSlider(sheet, 'First day');
  const lastDayThumb = getSlider(sheet, 'Last day');
  return {
    sheet,
    banner,
    lastDayThumb,
    progressBar: banner.getByRole('progressbar'),
    months: sheet.getByRole('radio'),
    dayBars: sheet.getByTestId('day-bars'),
    open: () => openToolSheet(page, 'History'),
    selectMonth: (name: string) => getRadio(sheet, name).click(),
    /** From a whole month: drags the last thumb, and moves the first with the keyboard. */
    async selectDays(firstDay: number, lastDay: number) {
      const [first, last] = [await getBounds(firstDayThumb), await getBounds(lastDayThumb)];
      const dayCount = Number(await lastDayThumb.getAttribute('aria-valuemax'));
      const deltaX = ((lastDay - dayCount) / (dayCount - 1)) * (last.x - first.x);
      await device.swipe(
        { x: last.x + last.width / 2, y: last.y + last.height / 2 },
        { x: deltaX, y: 0 },
      );
      await setSliderValue(firstDayThumb, firstDay);
    },
    returnToLive: () => getButton(banner, 'Close').click(),
  };
}
