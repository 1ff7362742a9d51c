import type { NativeSyntheticEvent } from 'react-native';

/**
 * Props that hand a view its hardware key presses, which React Native's types do not list yet.
 * A key for which `handle` returns true goes no further.
 */
export function onKey(handle: (key: string) => unknown): object {
  return {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      if (handle(event.nativeEvent.key) !== true) return;
      event.preventDefault();
      event.stopPropagation();
    },
  };
}
