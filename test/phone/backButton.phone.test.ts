import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import {
  flushUpdates,
  getTopSheetTitle,
  launchApp,
  openDetection,
  pressControl,
  queryViews,
} from '../support/phoneApp';

/** Resolves with whether the app left the press to the system. */
async function pressBack() {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
  return exitApp.mock.calls.length > 0;
}

async function openTwoSheets() {
  await launchApp();
  await openDetection();
  await pressControl('See the whole fire');
  // The sheet library adds a listener of its own at each layout, and never removes it.
  fireEvent(queryViews('sheet-frame')[0].findAll(({ props }) => props.onLayout)[0], 'layout');
}

(Platform.OS === 'android' ? describe : describe.skip)("Android's back button", () => {
  test('closes the top sheet only, and is left to the system with none open', async () => {
    await openTwoSheets();
    expect(await pressBack()).toBe(false);
    expect(getTopSheetTitle()).toBe('Satellite detection');
    expect(await pressBack()).toBe(false);
    expect(getTopSheetTitle()).toBeUndefined();
    expect(await pressBack()).toBe(true);
  });

  test('on another tab, returns to the map and leaves its sheets open', async () => {
    await openTwoSheets();
    const fireSheet = getTopSheetTitle();
    await pressControl('Places');
    expect(await pressBack()).toBe(false);
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(/Map/);
    expect(getTopSheetTitle()).toBe(fireSheet);
    await pressBack();
    expect(getTopSheetTitle()).toBe('Satellite detection');
  });
});
