import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import {
  commands,
  dragMapTo,
  grabMap,
  mapView,
  nativeMap,
  setGoogleKeys,
  settleMap,
  startMap,
} from '../../../test/support/nativeMap';

// Loaded once the native side is in place.
const { lacksMapKey } = jest.requireActual('./mapKeys');
const { NativeMap } = jest.requireActual('./NativeMap');

const SIZE = { width: 390, height: 844 };
const SAFE_AREA = { top: 59, right: 0, bottom: 34, left: 12 };
const BARS = { top: 150, right: 0, bottom: 210, left: 0 };
const SHEET = { top: 150, right: 0, bottom: 480, left: 40 };

const CANADA = { lat: 58, lon: -110, zoom: 3.4 };
const JASPER = { lat: 52.88, lon: -118.08, zoom: 9.37 };
const FIJI = { lat: -16.8, lon: 179.99, zoom: 7.5 };

const POINT = { kind: 'point', key: 'p', lat: 52, lon: -118, source: 'VIIRS', older: false };
const CLUSTER = {
  ...POINT,
  kind: 'cluster',
  key: 'c',
  mixed: true,
  count: 12,
  text: '12',
  size: 34,
};
const USER = { kind: 'user', key: 'u', lat: 52, lon: 181 };
const CORNERS = [
  { lat: 50, lon: -120 },
  { lat: 51, lon: -120 },
  { lat: 51, lon: -119 },
];
const POLYGON = { key: 'a', perimeterId: '7', outline: CORNERS, holes: [CORNERS] };
const RING = { kind: 'ring', key: 'r', lat: 52, lon: -118, radiusKm: 25 };
const SCENE = { markers: [POINT, CLUSTER, USER], polygons: [POLYGON], circles: [RING] };

const near = (camera) =>
  Object.fromEntries(
    Object.entries(camera).map(([name, value]) => [name, expect.closeTo(value, 6)]),
  );

function mount() {
  let props = {
    ref: createRef(),
    scene: SCENE,
    target: CANADA,
    animated: true,
    size: SIZE,
    covered: BARS,
    baseMap: 'standard',
    colorScheme: 'light',
    describe: (marker) => `A ${marker.kind}`,
    onMoved: jest.fn(),
    onMarkerPress: jest.fn(),
    onPolygonPress: jest.fn(),
    onLongPress: jest.fn(),
  };
  const element = () => (
    <SafeAreaInsetsContext value={SAFE_AREA}>
      <NativeMap {...props} />
    </SafeAreaInsetsContext>
  );
  render(element());
  function change(changes) {
    props = { ...props, ...changes };
    props.onMoved.mockClear();
    screen.rerender(element());
  }
  return { ...props, change };
}

async function open() {
  const map = mount();
  await startMap(SIZE, SAFE_AREA);
  return map;
}

jest.useFakeTimers();

test('only Android is lost without a key', () => {
  setGoogleKeys({ android: false, ios: false });
  expect(lacksMapKey()).toBe(Platform.OS === 'android');
  setGoogleKeys({ android: true, ios: false });
  expect(lacksMapKey()).toBe(false);
});

describe.each(Platform.OS === 'ios' ? ['Apple', 'Google'] : ['Google'])('on %s', (provider) => {
  const google = provider === 'Google';
  beforeEach(() => setGoogleKeys({ android: true, ios: google }));

  describe('the camera', () => {
    test('starts on the latest target, though it came before the map was ready', async () => {
      const { change, onMoved } = mount();
      change({ target: JASPER });
      await startMap(SIZE, SAFE_AREA);
      expect(nativeMap.camera).toEqual(near(JASPER));
      expect(onMoved.mock.calls).toEqual([[near(JASPER)]]);
    });

    test.each([
      ['by flying', { target: JASPER }],
      ['at once', { target: JASPER, animated: false }],
      ['while a sheet opens', { target: JASPER, covered: SHEET }],
      ['at once while a sheet opens', { target: JASPER, covered: SHEET, animated: false }],
      ['under a sheet that covers all', { target: JASPER, covered: { ...BARS, bottom: 900 } }],
      ['on the date line', { target: FIJI, covered: SHEET }],
    ])('reaches a target %s, and reports only that', async (_how, changes) => {
      const { change, onMoved } = await open();
      change(changes);
      await settleMap();
      expect(nativeMap.camera).toEqual(near(changes.target));
      expect(onMoved.mock.calls).toEqual([[near(changes.target)]]);
    });

    test('stays where it was dragged when a sheet opens or the map restarts', async () => {
      const { change, onMoved } = await open();
      await dragMapTo(FIJI);
      expect(onMoved).toHaveBeenLastCalledWith(near(FIJI));
      change({ covered: SHEET });
      await settleMap();
      expect(nativeMap.camera).toEqual(near(FIJI));
      await startMap(SIZE, SAFE_AREA);
      expect(nativeMap.camera).toEqual(near(FIJI));
    });

    test('is left to a finger that holds it', async () => {
      const { change } = await open();
      change({ target: JASPER });
      await grabMap();
      change({ covered: SHEET });
      expect(commands).toEqual([]);
    });

    test('goes back to an equal target, and reports one that needs no move', async () => {
      const { change, onMoved } = await open();
      await dragMapTo(FIJI);
      change({ target: { ...CANADA } });
      await settleMap();
      expect(nativeMap.camera).toEqual(near(CANADA));
      change({ target: { ...CANADA } });
      expect(onMoved.mock.calls).toEqual([[CANADA]]);
    });
  });

  test('draws the scene north up', async () => {
    await open();
    expect(mapView().props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
    expect(screen.getByTestId('marker-point').props).toMatchObject({
      accessibilityLabel: 'A point',
      anchor: { x: 0.5, y: 0.5 },
    });
    expect(screen.getByTestId('marker-cluster')).toHaveTextContent('12');
    expect(screen.getByTestId('marker-user').props.coordinate.longitude).toBe(-179);
    expect(screen.getByTestId('perimeter').props.holes[0][2]).toEqual({
      latitude: 51,
      longitude: -119,
    });
    expect(screen.getByTestId('circle-ring').props.radius).toBe(25_000);
  });

  test.each(['marker-point', 'marker-user'])(
    'renders %s as a view on iOS and an image on Android',
    async (testId) => {
      await open();
      const { props, children } = screen.getByTestId(testId);
      expect(children.length > 0).toBe(Platform.OS === 'ios');
      expect(Boolean(props.image ?? props.icon)).toBe(Platform.OS === 'android');
    },
  );

  test('remounts a circle whose geometry changes', async () => {
    const { change } = await open();
    const initialCircle = screen.getByTestId('circle-ring');
    change({ scene: { ...SCENE, circles: [{ ...RING, radiusKm: 50 }] } });
    expect(screen.getByTestId('circle-ring') === initialCircle).toBe(false);
  });

  test('follows the theme and the base map', async () => {
    const { change } = await open();
    change({ colorScheme: 'dark' });
    expect(mapView().props.userInterfaceStyle).toBe('dark');
    expect(mapView().props.mapType).toBe(google ? 'standard' : 'mutedStandard');
    if (google) expect(mapView().props.customMapStyleString).toContain('#272B2D');
    change({ baseMap: 'satellite' });
    expect(mapView().props.mapType).toBe('hybrid');
    if (google) expect(mapView().props.customMapStyleString).toBe('[]');
  });

  test('renders nothing unchanged again, yet reports presses to the latest handlers', async () => {
    const { change, onLongPress } = await open();
    const ids = ['marker-point', 'marker-cluster', 'marker-user', 'perimeter', 'circle-ring'];
    const before = ids.map((id) => screen.getByTestId(id).props);
    const [onMarkerPress, onPolygonPress] = [jest.fn(), jest.fn()];
    const markers = [{ ...USER, kind: 'place', key: 'new' }, ...SCENE.markers];
    change({ scene: { ...SCENE, markers }, onMarkerPress, onPolygonPress });
    await dragMapTo(JASPER);
    ids.forEach((id, index) => expect(screen.getByTestId(id).props).toBe(before[index]));

    ids.forEach((id) => fireEvent.press(screen.getByTestId(id)));
    fireEvent(mapView(), 'longPress', {
      nativeEvent: { coordinate: { latitude: 1, longitude: 190 } },
    });
    expect(onMarkerPress.mock.calls).toEqual([[POINT], [CLUSTER]]);
    expect(onPolygonPress.mock.calls).toEqual([[POLYGON]]);
    expect(onLongPress.mock.calls).toEqual([[{ lat: 1, lon: -170 }]]);
  });

  test('tracks a cluster only until it is painted, and again when its count changes', async () => {
    const { change } = await open();
    const tracked = () => screen.getByTestId('marker-cluster').props.tracksViewChanges;
    expect(tracked()).toBe(true);
    act(() => jest.runOnlyPendingTimers());
    expect(tracked()).toBe(false);
    commands.length = 0;
    change({ scene: { ...SCENE, markers: [{ ...CLUSTER, count: 13, text: '13' }] } });
    expect(tracked()).toBe(true);
    act(() => jest.runOnlyPendingTimers());
    expect(tracked()).toBe(false);
    expect(commands.map(({ name }) => name)).toEqual(['redraw']);
  });

  test('takes a snapshot of the whole canvas, as a file URI', async () => {
    const { ref } = await open();
    await dragMapTo({ lat: 50, lon: 10, zoom: 8 });
    expect(await ref.current.snapshot()).toMatch(/^file:\/\/\/\w/);
    const region = near({ latitude: 50, longitude: 10, longitudeDelta: (360 * 390) / 65_536 });
    expect(nativeMap.snapshots).toMatchObject([{ width: 0, height: 0, region }]);
  });
});
