import { Image, StyleSheet } from 'react-native';

import { LegendMark } from '@/components/LegendMark';
import { Footnote, Group, GroupRow } from '@/components/ui/Group';
import { ScrollPage } from '@/components/ui/Page';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useSettings, useStores } from '@/hooks/useStores';
import type { SettingsRoutes } from '@/models/routes';
import { DISTANCE_UNITS } from '@/models/units';
import appMark from '@assets/identity/mark.png';

import { ClearCacheRow } from './ClearCacheRow';

const LEGEND = ['VIIRS', 'MODIS', 'older', 'cluster', 'hotspot', 'perimeter'] as const;

export function SettingsScreen() {
  const { t } = useFormat();
  const { settings, services } = useStores();
  const { navigate } = useAppNavigation();
  const { country, spokenLanguage, language, unit, ownMapKey, mapKey } = useSettings(
    (state) => state,
  );
  const leadingTo = (route: keyof SettingsRoutes) =>
    ({ icon: 'chevron-right', onPress: () => navigate(route) }) as const;

  return (
    <ScrollPage root title={t('tabs.settings')}>
      <Group caption={t('settings.general')}>
        <GroupRow
          label={t('settings.country')}
          value={country.names[spokenLanguage]}
          {...leadingTo('Country')}
        />
        <GroupRow label={t('settings.unit')}>
          <Segmented
            label={t('settings.unit')}
            values={DISTANCE_UNITS}
            chosen={unit}
            nameOf={String}
            onChoose={(chosen) => settings.change({ unit: chosen })}
          />
        </GroupRow>
        <GroupRow
          label={t('settings.language')}
          value={t(`languages.${language}`)}
          {...leadingTo('Language')}
        />
      </Group>

      <Group caption={t('settings.data')}>
        <GroupRow
          label={t('mapKey.title')}
          value={t(ownMapKey ? 'mapKey.own' : mapKey ? 'mapKey.builtIn' : 'mapKey.none')}
          {...leadingTo('MapKey')}
        />
        <ClearCacheRow />
      </Group>

      <Column gap="sm">
        <Group caption={t('settings.legend')}>
          {LEGEND.map((kind) => (
            <GroupRow key={kind} leading={<LegendMark kind={kind} />} label={t(`legend.${kind}`)} />
          ))}
        </Group>
        <Footnote>{t('disclaimer.long')}</Footnote>
      </Column>

      <Group caption={t('settings.about')}>
        <GroupRow label={t('sources.title')} {...leadingTo('Sources')} />
        <GroupRow label={t('privacy.title')} {...leadingTo('Privacy')} />
        <GroupRow label={t('settings.version')} value={services.version} />
      </Group>

      <Column gap="xs" style={styles.colophon}>
        <Image aria-hidden source={appMark} style={styles.mark} />
        <Text variant="heading">Emberglass</Text>
        <Text variant="caption" color="muted">
          {t('settings.tagline')}
        </Text>
      </Column>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  colophon: { alignItems: 'center' },
  mark: { width: 48, height: 48 },
});
