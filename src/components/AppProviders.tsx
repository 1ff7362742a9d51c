import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useColorScheme, type View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PALETTES } from '@/constants/theme';
import { LastPressedContext } from '@/hooks/useFocusReturn';
import { createFormat, FormatContext } from '@/hooks/useFormat';
import { StoresContext, useDevice, useSettings, useStores } from '@/hooks/useStores';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { createTranslations } from '@/locales/translations';
import { localeFor } from '@/models/language';
import type { Stores } from '@/state/stores';

/** All that a screen may assume to stand above it. */
export function AppProviders({ stores, children }: { stores: Stores; children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const lastPressedRef = useRef<View>(null);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[scheme].background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresContext value={stores}>
          <ColorSchemeContext value={scheme}>
            <LastPressedContext value={lastPressedRef}>
              <FormatProvider>{children}</FormatProvider>
            </LastPressedContext>
          </ColorSchemeContext>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function FormatProvider({ children }: { children: ReactNode }) {
  const { languageTags } = useStores().services.locale;
  const [translations] = useState(createTranslations);
  const locale = useSettings(({ spokenLanguage }) => localeFor(spokenLanguage, languageTags));
  const unit = useSettings((settings) => settings.unit);
  const now = useDevice((device) => device.now);
  const t = useMemo(() => translations.getFixedT(locale), [translations, locale]);
  const format = useMemo(() => createFormat(t, locale, unit, now), [t, locale, unit, now]);
  return <FormatContext value={format}>{children}</FormatContext>;
}
