import native from 'expo-network/build/ExpoNetwork';

import { createNetwork } from './network';

// The preset stubs this over the module's working event emitter.
delete native.addListener;

const settle = () => new Promise((resolve) => setTimeout(resolve));
const announce = (isConnected) => native.emit('onNetworkStateChanged', { isConnected });

function startWatch(firstAnswer) {
  native.getNetworkStateAsync.mockReturnValue(firstAnswer);
  const heard = [];
  return { heard, stop: createNetwork().watch((online) => heard.push(online)) };
}

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('first reports %j as %s', async (state, online) => {
  const { heard } = startWatch(Promise.resolve(state));
  await settle();
  expect(heard).toEqual([online]);
  expect(native.getIpAddressAsync).not.toHaveBeenCalled();
});

test('takes a device that cannot tell as online', async () => {
  const { heard } = startWatch(Promise.reject(new Error('No access')));
  await settle();
  expect(heard).toEqual([true]);
});

test('reports each change once', async () => {
  const { heard } = startWatch(Promise.resolve({ isConnected: true }));
  await settle();
  [true, false, false, true].forEach(announce);
  expect(heard).toEqual([true, false, true]);
});

test('a late first answer does not override a newer event', async () => {
  const { heard } = startWatch(Promise.resolve({ isConnected: true }));
  announce(false);
  await settle();
  expect(heard).toEqual([false]);
});

test('once stopped, it is silent and leaves no listener', async () => {
  const listeners = native.listenerCount('onNetworkStateChanged');
  const { heard, stop } = startWatch(Promise.resolve({ isConnected: true }));
  stop();
  announce(false);
  await settle();
  expect(heard).toEqual([]);
  expect(native.listenerCount('onNetworkStateChanged')).toBe(listeners);
});
