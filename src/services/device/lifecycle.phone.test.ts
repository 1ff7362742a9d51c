import { AppState } from 'react-native';

import { createLifecycle } from './lifecycle';

function heardDuring(first, ...later) {
  AppState.currentState = first;
  const heard = [];
  createLifecycle().watch((inFront) => heard.push(inFront));
  const [event, listener] = AppState.addEventListener.mock.lastCall;
  expect(event).toBe('change');
  later.forEach((status) => listener(status));
  return heard;
}

test('reports leaving and coming back once each', () => {
  expect(heardDuring('active', 'inactive', 'background', 'inactive', 'active')).toEqual([
    false,
    true,
  ]);
});

test('stays in front under a system dialog', () => {
  expect(heardDuring('active', 'inactive', 'active')).toEqual([]);
});

test('reports the arrival of an app that was launched in the background', () => {
  expect(heardDuring('background', 'active')).toEqual([true]);
});

test('removes its listener when stopped', () => {
  const stop = createLifecycle().watch(() => {});
  stop();
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalledTimes(1);
});
