import type { ColorScheme } from '@/constants/theme';
import type { Insets, Size } from '@/models/map/camera';

import { PHONE } from '../../test/browser/chromium';

export interface DeviceProfile {
  viewport: Size;
  safeAreaInsets: Partial<Insets>;
  colorScheme: ColorScheme;
  locale: string;
  fontScale: number;
}

const light: DeviceProfile = {
  viewport: PHONE.viewport,
  safeAreaInsets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  locale: PHONE.locale,
  fontScale: 1,
};
const small: DeviceProfile = {
  ...light,
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20 },
};

export const PROFILES = {
  light,
  dark: { ...light, colorScheme: 'dark' },
  french: { ...light, locale: 'fr-CA' },
  small,
  'small-french': { ...small, colorScheme: 'dark', locale: 'fr-CA' },
  'large-text': { ...light, fontScale: 2 },
  landscape: {
    ...light,
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: {
    ...light,
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
  desktop: {
    ...light,
    viewport: { width: 1440, height: 900 },
    safeAreaInsets: {},
    colorScheme: 'dark',
  },
} satisfies Record<string, DeviceProfile>;
