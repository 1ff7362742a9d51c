// The whole app with its real map, on a stand-in phone. Import this before anything from src/.

import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { dragMapTo, settleMap, startMap } from './nativeMap';
import { createTestServices } from './testServices';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Node has these and Hermes does not.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale']) {
  delete Intl[name];
}

// Loaded once the native side is in place.
const { App } = jest.requireActual('@/App');
const { NativeMap } = jest.requireActual('@/components/map/NativeMap');

const START = new Date('2026-08-14T15:00Z');
const SCREEN = { width: 390, height: 844 };
const BAR = { width: 366, height: 120 };

/** The generator always puts a fire in this viewport. */
export const OVER_JASPER = { lat: 52.87946, lon: -118.08041, zoom: 9 };

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

let phone;
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(async () => {
  await advanceTimers();
  phone.disk.stopAfter(0);
  phone.disk.erase();
  const consoleCalls = [...console.error.mock.calls, ...console.warn.mock.calls];
  [console.error, console.warn].forEach((spy) => spy.mockRestore());
  expect(consoleCalls).toEqual([]);
});

export const advanceTimers = (ms = 1) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Flushes pending timers, then the queued camera commands, then the updates that those cause. */
export async function flushUpdates() {
  await advanceTimers();
  if (queryViews('map').length > 0) await settleMap();
  await advanceTimers();
}

const queryHostViews = (predicate = () => true) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && predicate(node.props));

/** The native views with any of these test IDs, hidden or not. */
export const queryViews = (...ids) => queryHostViews(({ testID }) => ids.includes(testID));

export async function launchApp({ mapCanvas = NativeMap, ...options } = {}) {
  jest.setSystemTime(START);
  phone = await createTestServices(options);
  render(<App services={phone.services} mapCanvas={mapCanvas} />);
  await advanceTimers();
  await emitLayout();
  return phone;
}

/** Jest has no layout, so this measures the map screen and its two bars, and starts the map. */
export async function emitLayout() {
  const measured = queryHostViews(({ onLayout }) => onLayout);
  let mapScreen;
  for (let view = queryViews('search-open')[0], found = 0; found < 2; view = view.parent) {
    if (measured.includes(view)) [mapScreen, found] = [view, found + 1];
  }
  for (const view of measured.slice(measured.indexOf(mapScreen))) {
    const layout = { x: 0, y: 0, ...(view === mapScreen ? SCREEN : BAR) };
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
  if (queryViews('map').length > 0) await startMap(SCREEN);
  await flushUpdates();
}

export async function pressView(view) {
  fireEvent.press(view);
  await flushUpdates();
}

/** Presses the topmost control whose label or text is `name`. */
export const pressControl = (name) =>
  pressView(screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1));

export async function panTo(camera) {
  await dragMapTo(camera);
  await flushUpdates();
}

export const getTopSheetTitle = () =>
  queryHostViews(({ role }) => role === 'dialog').at(-1)?.props['aria-label'];

/** Taps down through the clusters near Jasper until one detection's sheet is open. */
export async function openDetection() {
  await panTo(OVER_JASPER);
  const isDetection = ({ props }) => !/hotspot/i.test(props.accessibilityLabel);
  while (!getTopSheetTitle())
    await pressView(queryViews('marker-point', 'marker-cluster').findLast(isDetection));
  if (getTopSheetTitle() === 'At this spot') await pressView(queryViews('detection-row')[0]);
}

/** The host views that stay mounted and receive new props during `action`. */
export async function findRerenderedViews(action) {
  const before = new Map(queryHostViews().map((view) => [view, view.props]));
  await action();
  return queryHostViews().filter((view) => before.has(view) && before.get(view) !== view.props);
}
