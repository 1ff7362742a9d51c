import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { SECOND } from '@/constants/time';

import { nativeMap } from '../support/nativeMap';
import {
  advanceTimers,
  flushUpdates,
  launchApp,
  openDetection,
  OVER_JASPER,
  pressControl,
  pressView,
  queryViews,
} from '../support/phoneApp';

const SENTENCE =
  /^Satellite fire detection \(.+\) at 5\d\.\d{5}, -11\d\.\d{5} on 2026-08-1\d \d\d:\d\d UTC\.\nhttps:/;
const createExpectedDrafts = (imageUri) => [
  { channel: 'sheet', text: expect.stringMatching(SENTENCE), imageUri },
];

const getPersonalOverlayIds = () =>
  queryViews('marker-user', 'marker-place', 'circle-ring', 'circle-accuracy').map(
    ({ props }) => props.testID,
  );

test("the snapshot is taken without the user's dot and rings, which then come back", async () => {
  const { location, sharing } = await launchApp();
  location.moveTo({ lat: OVER_JASPER.lat, lon: OVER_JASPER.lon });
  await pressControl('Locate');
  await pressView(queryViews('detection-row')[0]);
  const marks = getPersonalOverlayIds();
  expect(marks).toEqual(expect.arrayContaining(['marker-user', 'circle-ring', 'circle-accuracy']));

  nativeMap.onSnapshot = jest.fn(getPersonalOverlayIds);
  await pressControl('Share');
  await advanceTimers(SECOND);
  screen.UNSAFE_getAllByType(Image).forEach((picture) => fireEvent(picture, 'load'));
  await flushUpdates();
  expect(nativeMap.onSnapshot.mock.results).toMatchObject([{ value: [] }]);
  expect(sharing.sent).toMatchObject(createExpectedDrafts('file:///cards/1.png'));
  expect(sharing.discarded).toEqual([expect.stringMatching(/^file:.*snapshot/i)]);
  expect(getPersonalOverlayIds()).toEqual(marks);
});

test.each([
  ['fails', () => Promise.reject(new Error('Failed to generate bitmap')), SECOND],
  ['stalls', () => new Promise(() => {}), 5 * SECOND],
])('the text goes alone when the snapshot %s', async (_how, onSnapshot, timeoutMs) => {
  const { sharing } = await launchApp();
  await openDetection();
  nativeMap.onSnapshot = jest.fn(onSnapshot);
  await pressControl('Share');
  await advanceTimers(timeoutMs);
  expect(nativeMap.onSnapshot).toHaveBeenCalledTimes(1);
  expect(sharing.sent).toMatchObject(createExpectedDrafts(null));
});
