import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that calls the latest handler, so memoised parts hold. */
export function useSteadyHandler<Value>(handler: (value: Value) => void): (value: Value) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((value) => latest.current(value), []);
}
