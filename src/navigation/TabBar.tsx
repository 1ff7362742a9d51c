import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, TEXT_SCALE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { TabRoutes } from '@/models/routes';

const TABS = {
  Map: { icon: 'map', label: 'tabs.map' },
  Places: { icon: 'bookmark', label: 'tabs.places' },
  Settings: { icon: 'cog', label: 'tabs.settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useFormat();
  const styles = useStyles();
  return (
    <Glass radius={0} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, label } = TABS[name as keyof TabRoutes];
          const selected = index === state.index;
          const color = selected ? 'accent' : 'muted';
          function press(): void {
            // The event is what takes a tab that is already open back to its first screen.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          }
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={press}
              style={styles.tab}
            >
              <Icon name={icon} color={color} size={26} />
              <Text variant="tiny" color={color} maxFontSizeMultiplier={TEXT_SCALE.tight}>
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Glass>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    boxShadow: `0 -1px 0 ${colors.hairline}`,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.panel, height: SIZE.tabBar },
  tab: { flex: 1, alignItems: 'center' },
}));
