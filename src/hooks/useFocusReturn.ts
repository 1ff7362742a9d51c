import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** The control that was pressed last, which is the one that opened whatever has just appeared. */
export const LastPressedContext = createContext<RefObject<View | null>>({ current: null });

function moveFocusTo(view: View | null): void {
  if (!view) return;
  view.focus();
  // A phone's screen reader keeps a focus of its own.
  AccessibilityInfo.sendAccessibilityEvent?.(view, 'focus');
}

/** Moves focus to the returned ref's view on mount, and back to its opener on unmount. */
export function useFocusReturn(delayMs: number): RefObject<View | null> {
  const lastPressedRef = use(LastPressedContext);
  const entryRef = useRef<View>(null);
  useEffect(() => {
    const opener = lastPressedRef.current;
    // By then the user may have pressed something else, and must not be pulled away from it.
    const enter = () => lastPressedRef.current === opener && moveFocusTo(entryRef.current);
    const entering = setTimeout(enter, delayMs);
    return () => {
      clearTimeout(entering);
      moveFocusTo(opener);
    };
  }, [lastPressedRef, delayMs]);
  return entryRef;
}
