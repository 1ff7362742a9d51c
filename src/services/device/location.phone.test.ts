import native from 'expo-location/build/ExpoLocation';
import { Platform } from 'react-native';

import { createLocationService } from './location';

const settle = () => new Promise((resolve) => setTimeout(resolve));

const permission = (status, ios, android) => ({
  status,
  granted: status === 'granted',
  ...Platform.select({
    ios: { ios: { accuracy: ios } },
    android: { android: { accuracy: android } },
  }),
});
const UNASKED = permission('undetermined', 'full', 'none');
const DENIED = permission('denied', 'full', 'none');
const PRECISE = permission('granted', 'full', 'fine');
const APPROXIMATE = permission('granted', 'reduced', 'coarse');

const reading = (accuracy = 12) => ({
  coords: { latitude: 52.87, longitude: -118.08, accuracy, altitude: 1062 },
  timestamp: 1_000,
});
const FIX = { lat: 52.87, lon: -118.08, accuracyM: 12, takenAt: 1_000 };

const service = createLocationService();

beforeEach(() => {
  jest.clearAllMocks();
  native.hasServicesEnabledAsync.mockResolvedValue(true);
  native.getForegroundPermissionsAsync.mockResolvedValue(UNASKED);
  native.watchPositionImplAsync.mockResolvedValue(null);
});

describe('access', () => {
  test.each([
    ['denied', UNASKED],
    ['denied', DENIED],
    ['precise', PRECISE],
    ['approximate', APPROXIMATE],
  ])('reads %s without asking', async (access, held) => {
    native.getForegroundPermissionsAsync.mockResolvedValue(held);
    expect(await service.access({ ask: false })).toBe(access);
    expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['denied', DENIED],
    ['precise', PRECISE],
    ['approximate', APPROXIMATE],
  ])('asks for when-in-use alone and hears %s', async (access, answer) => {
    native.requestForegroundPermissionsAsync.mockResolvedValue(answer);
    expect(await service.access({ ask: true })).toBe(access);
    expect(native.requestForegroundPermissionsAsync.mock.calls).toEqual([[]]);
    expect(native.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('does not press someone who chose an approximate position', async () => {
    native.getForegroundPermissionsAsync.mockResolvedValue(APPROXIMATE);
    expect(await service.access({ ask: true })).toBe('approximate');
    expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('tells services that are off from a refusal', async () => {
    native.hasServicesEnabledAsync.mockResolvedValue(false);
    native.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
    expect(await service.access({ ask: true })).toBe('servicesOff');
    expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('lastKnown', () => {
  test('gives a fix of any age', async () => {
    native.getLastKnownPositionAsync.mockResolvedValue(reading());
    expect(await service.lastKnown()).toEqual(FIX);
    expect(native.getLastKnownPositionAsync.mock.calls).toEqual([[{}]]);
  });

  test.each([0, -1, null])('reads an accuracy of %s as unknown', async (accuracy) => {
    native.getLastKnownPositionAsync.mockResolvedValue(reading(accuracy));
    expect(await service.lastKnown()).toEqual({ ...FIX, accuracyM: null });
  });

  test('is null when the device has none or refuses', async () => {
    native.getLastKnownPositionAsync.mockResolvedValueOnce(null);
    expect(await service.lastKnown()).toBeNull();
    native.getLastKnownPositionAsync.mockRejectedValueOnce(new Error('Not authorized'));
    expect(await service.lastKnown()).toBeNull();
  });
});

describe('watch', () => {
  function startWatch() {
    const heard = [];
    const stop = service.watch(
      (fix) => heard.push(fix),
      () => heard.push('error'),
    );
    const [watchId] = native.watchPositionImplAsync.mock.lastCall;
    const move = () => native.emit('Expo.locationChanged', { watchId, location: reading() });
    return { heard, stop, watchId, move };
  }

  test('asks for GPS with no settings dialog, and follows until stopped', async () => {
    const { heard, stop, watchId, move } = startWatch();
    await settle();
    expect(native.watchPositionImplAsync).toHaveBeenCalledWith(watchId, {
      accuracy: 4,
      distanceInterval: 0,
      timeInterval: 5000,
      mayShowUserSettingsDialog: false,
    });
    move();
    expect(native.removeWatchAsync).not.toHaveBeenCalled();
    stop();
    expect(native.removeWatchAsync).toHaveBeenCalledWith(watchId);
    move();
    expect(heard).toEqual([FIX]);
  });

  test('stopped before it has started, it stays silent and is removed', async () => {
    let start;
    native.watchPositionImplAsync.mockReturnValue(new Promise((resolve) => (start = resolve)));
    const { heard, stop, watchId, move } = startWatch();
    stop();
    move();
    start();
    await settle();
    expect(heard).toEqual([]);
    expect(native.removeWatchAsync).toHaveBeenCalledWith(watchId);
  });

  test('reports a failure to start, unless it was stopped', async () => {
    native.watchPositionImplAsync.mockRejectedValue(new Error('Not authorized'));
    const kept = startWatch();
    const stopped = startWatch();
    stopped.stop();
    await settle();
    expect([kept.heard, stopped.heard]).toEqual([['error'], []]);
  });

  test('reports a stream that breaks later', async () => {
    const { heard, watchId } = startWatch();
    await settle();
    native.emit('Expo.locationError', { watchId, reason: 'Location services are disabled' });
    expect(heard).toEqual(['error']);
  });
});
