import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { REFRESH_COOLDOWN } from '@/constants/limits';
import { SECOND } from '@/constants/time';

import {
  advanceTimers,
  findRerenderedViews,
  flushUpdates,
  launchApp,
  OVER_JASPER,
  panTo,
  pressControl,
  queryViews,
} from '../support/phoneApp';

const getRefreshButton = () => screen.getByRole('button', { name: 'Refresh' });
const isInside = (view, outer) => Boolean(view) && (view === outer || isInside(view.parent, outer));
const describeViews = (list) =>
  list.map(({ type, props }) => props.testID ?? props.accessibilityLabel ?? type);

test('pull to refresh and the button share one countdown', async () => {
  const { standIns } = await launchApp();
  async function pullAndCountRequests() {
    standIns.requests.length = 0;
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushUpdates();
    return standIns.requests.length;
  }
  await pressControl('List view');
  expect(await pullAndCountRequests()).toBeGreaterThan(0);
  expect(getRefreshButton()).toBeDisabled();

  expect(await pullAndCountRequests()).toBe(0);
  expect(screen.getByText('You can refresh again in 5:00')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);

  jest.setSystemTime(Date.now() + REFRESH_COOLDOWN);
  expect(await pullAndCountRequests()).toBeGreaterThan(0);
});

test("the countdown's tick renders nothing outside the Refresh button", async () => {
  await launchApp();
  await pressControl('Refresh');
  await advanceTimers(SECOND);
  const rendered = await findRerenderedViews(() => advanceTimers(SECOND));
  const button = getRefreshButton();
  expect(button).toHaveTextContent(/4:58/);
  expect(rendered.length).toBeGreaterThan(0);
  expect(describeViews(rendered.filter((view) => !isInside(view, button)))).toEqual([]);
});

test('a pan renders no marker, perimeter or control again', async () => {
  await launchApp();
  await panTo(OVER_JASPER);
  await advanceTimers(SECOND);
  const queryOverlays = () => queryViews('marker-point', 'marker-cluster', 'perimeter');
  const before = queryOverlays();
  const rendered = await findRerenderedViews(() =>
    panTo({ ...OVER_JASPER, lon: OVER_JASPER.lon + 0.01 }),
  );
  expect(before.length).toBeGreaterThan(0);
  expect(queryOverlays().filter((view) => before.includes(view)).length).toBe(before.length);
  expect(describeViews(rendered)).toEqual(['View', 'map']);
});
