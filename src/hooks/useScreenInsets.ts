import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@/constants/theme';
import type { Insets } from '@/models/map/camera';

/** What the system's bars and our translucent tab bar cover of a screen. */
export function useScreenInsets(): Insets {
  const safe = useSafeAreaInsets();
  return { ...safe, bottom: safe.bottom + SIZE.tabBar };
}
