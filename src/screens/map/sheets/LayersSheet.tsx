import { Image, View } from 'react-native';

import { LegendMark } from '@/components/LegendMark';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { PERIMETER_ACTIVE_DAYS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useSettings, useStores } from '@/hooks/useStores';
import { themedStyles, useScheme } from '@/hooks/useTheme';
import { BASE_MAPS, type BaseMap } from '@/models/map/scene';
import satellite from '@assets/base-maps/satellite.png';
import standardDark from '@assets/base-maps/standard-dark.png';
import standardLight from '@assets/base-maps/standard-light.png';

import { SheetFrame } from './SheetFrame';

const LAYERS = [
  { setting: 'canadaHotspots', mark: 'hotspot' },
  { setting: 'canadaPerimeters', mark: 'perimeter' },
] as const;

const PICTURES = {
  light: { standard: standardLight, satellite },
  dark: { standard: standardDark, satellite },
};

export function LayersSheet() {
  const { t } = useFormat();
  const { settings } = useStores();
  const chosen = useSettings((state) => state);
  return (
    <SheetFrame title={t('tools.layers')}>
      <Card gap="md">
        {LAYERS.map(({ setting, mark }) => (
          <Toggle
            key={setting}
            label={t(`layers.${setting}`)}
            on={chosen[setting]}
            onChange={(on) => settings.change({ [setting]: on })}
          >
            <LegendMark kind={mark} />
            <Column grow>
              <Text variant="heading">{t(`layers.${setting}`)}</Text>
              <Text variant="caption" color="muted">
                {t(`layers.${setting}Note`, { days: PERIMETER_ACTIVE_DAYS })}
              </Text>
            </Column>
          </Toggle>
        ))}
      </Card>
      {chosen.viewMode.mode === 'history' && (
        <Text variant="caption" color="caution">
          {t('history.layersHidden')}
        </Text>
      )}
      <Text variant="label" color="muted">
        {t('layers.baseMap')}
      </Text>
      <Row gap="md" role="radiogroup" aria-label={t('layers.baseMap')}>
        {BASE_MAPS.map((baseMap) => (
          <BaseMapTile key={baseMap} baseMap={baseMap} chosen={baseMap === chosen.baseMap} />
        ))}
      </Row>
    </SheetFrame>
  );
}

function BaseMapTile({ baseMap, chosen }: { baseMap: BaseMap; chosen: boolean }) {
  const { t } = useFormat();
  const { settings } = useStores();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={() => settings.change({ baseMap })}
      style={styles.tile}
    >
      <View aria-hidden style={[styles.frame, chosen && styles.chosen]}>
        <Image source={PICTURES[useScheme()][baseMap]} style={styles.picture} />
      </View>
      <Text variant="label" color={chosen ? 'accent' : 'text'} centered>
        {t(`layers.${baseMap}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flex: 1, gap: SPACE.xs },
  frame: {
    padding: SPACE.xxs,
    borderWidth: 2,
    borderRadius: RADIUS.card + 2,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.accent },
  picture: { width: '100%', height: 88, borderRadius: RADIUS.control },
}));
