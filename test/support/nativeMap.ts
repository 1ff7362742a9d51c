// Plays the native side of react-native-maps, as its Java and Objective-C source reads, so that
// its real JavaScript runs. Import this before anything that imports the library.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, UIManager } from 'react-native';
import airMaps from 'react-native-maps/src/specs/NativeAirMapsModule';

import { latToY, worldSize, yToLat } from '@/models/geo/mercator';
import { wrapLongitude } from '@/models/geo/position';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));

const mockGoogleKeys = { android: true, ios: false };
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const get = () => ({ ...actual.default.expoConfig, extra: { googleMaps: mockGoogleKeys } });
  return {
    ...actual,
    __esModule: true,
    default: Object.create(actual.default, { expoConfig: { get } }),
  };
});

const mockCommands = [];
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: (_view, name, args) => mockCommands.push({ name, args }),
}));

const { hasViewManagerConfig } = UIManager;
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap' || hasViewManagerConfig(name);

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Commands sent to native views since the map last settled. */
export const commands = mockCommands;

/**
 * `camera` is the centre of the whole canvas, and `insets` what the map leaves out to centre.
 * A snapshot waits for `onSnapshot`, if a test sets one, and fails with it.
 */
export const nativeMap = { camera: undefined, size: undefined, insets: NO_INSETS, snapshots: [] };

/** Says which Google keys the build has. It starts with one for Android alone. */
export function setGoogleKeys(keys) {
  Object.assign(mockGoogleKeys, keys);
}

export const mapView = () => screen.getByTestId('map', { includeHiddenElements: true });

function shifted({ lat, lon, zoom }, x, y) {
  const scale = worldSize(zoom);
  return {
    latitude: yToLat(latToY(lat) + y / scale),
    longitude: wrapLongitude(lon + (360 * x) / scale),
  };
}

function middle() {
  const { top, right, bottom, left } = nativeMap.insets;
  return [(left - right) / 2, (top - bottom) / 2];
}

/** Takes Google's camera or Apple's region. */
function lookAt({ center, zoom, ...region }) {
  const { latitude: lat, longitude: lon } = center ?? region;
  const room = nativeMap.size.width - nativeMap.insets.left - nativeMap.insets.right;
  zoom ??= Math.log2((360 * room) / 256 / region.longitudeDelta);
  const { latitude, longitude } = shifted({ lat, lon, zoom }, ...middle().map((points) => -points));
  nativeMap.camera = { lat: latitude, lon: longitude, zoom };
}

const ownCamera = () => ({
  center: shifted(nativeMap.camera, ...middle()),
  zoom: nativeMap.camera.zoom,
});

Object.assign(airMaps, {
  getCamera: async () => ownCamera(),
  getCoordinateForPoint: async (_tag, { x, y }) =>
    shifted(nativeMap.camera, x - nativeMap.size.width / 2, y - nativeMap.size.height / 2),
  async takeSnapshot(_tag, config) {
    nativeMap.snapshots.push(JSON.parse(config));
    await nativeMap.onSnapshot?.();
    return Platform.OS === 'ios'
      ? '/Documents/snapshot-1.png'
      : 'file:///cache/AirMapSnapshot1.png';
  },
});

const emit = (name, nativeEvent = {}) =>
  act(async () => fireEvent(mapView(), name, { nativeEvent }));

/** Carries out the moves that the map was told to make, and comes to rest after each batch. */
export async function settleMap() {
  let flight;
  const moves = commands.splice(0).filter(({ name }) => /Camera|Region/.test(name));
  for (const { args } of moves) {
    const [destination, duration] = [JSON.parse(args[0]), args[1]];
    flight = duration > 0 ? destination : undefined;
    if (!flight) lookAt(destination);
  }
  // The worst order, which is Android's: padding comes last, slides the map and ends any flight.
  const padding = mapView().props.mapPadding ?? nativeMap.insets;
  const repadded = JSON.stringify(padding) !== JSON.stringify(nativeMap.insets);
  if (repadded) flight = ownCamera();
  nativeMap.insets = padding;
  if (flight) lookAt(flight);
  if (moves.length === 0 && !repadded) return;
  await emit('regionChangeComplete');
  await settleMap();
}

/** Fires `mapReady`, before which the library mounts no markers, and lets the map settle. */
export async function startMap(size = { width: 390, height: 844 }, safeArea = NO_INSETS) {
  const { mapPadding, initialCamera, initialRegion } = mapView().props;
  commands.length = 0;
  Object.assign(nativeMap, {
    size,
    insets: mapPadding ?? safeArea,
    snapshots: [],
    onSnapshot: null,
  });
  lookAt(initialCamera ?? initialRegion);
  await emit('mapReady');
  await settleMap();
}

/** A finger takes hold of the map, which ends any flight. */
export async function grabMap() {
  commands.length = 0;
  await emit('regionChangeStart', { isGesture: 'mapPadding' in mapView().props });
}

export async function dragMapTo(camera) {
  await grabMap();
  nativeMap.camera = camera;
  await emit('regionChangeComplete');
}
