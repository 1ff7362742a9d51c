import { AppState, type AppStateStatus } from 'react-native';

export interface Lifecycle {
  /** Reports each move to the back or the front, until the returned function is called. */
  watch(onChange: (inFront: boolean) => void): () => void;
}

// iOS is 'inactive' under a permission question or Control Centre, with the app still in sight.
const isInFront = (status: AppStateStatus) => status !== 'background';

export function createLifecycle(): Lifecycle {
  return {
    watch(onChange) {
      let inFront = isInFront(AppState.currentState);
      const subscription = AppState.addEventListener('change', (status) => {
        if (isInFront(status) === inFront) return;
        inFront = !inFront;
        onChange(inFront);
      });
      return () => subscription.remove();
    },
  };
}
