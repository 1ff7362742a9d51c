import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

/** A part of the screen whose changes screen readers speak. `message` is what it says. */
export function Announced({ message, ...props }: ViewProps & { message: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View aria-live="polite" {...props} />;
}
