import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSavedPlaceAt } from '@/hooks/useSavedPlaces';
import { useStores } from '@/hooks/useStores';
import type { PanelOf } from '@/models/panels';

import { useStepBack } from '../sheets/useStepBack';

export const SearchOpener = memo(function SearchOpener() {
  const { t } = useFormat();
  const { startSearch } = useAppNavigation();
  const isCompact = useIsCompactLayout();
  return (
    <Glass style={styles.field}>
      <Touchable testID="search-open" onPress={startSearch} style={[styles.target, styles.padded]}>
        <Icon name="magnify" color="muted" size={24} />
        <Text color="muted" numberOfLines={1} style={styles.text}>
          {t(isCompact ? 'search.shortPrompt' : 'search.prompt')}
        </Text>
      </Touchable>
    </Glass>
  );
});

/** Stands where the search field does while a place's report is open. */
export const PlaceField = memo(function PlaceField({ panel }: { panel: PanelOf<'place'> }) {
  const { t } = useFormat();
  const { panels } = useStores();
  const { startSearch, resumeSearch } = useAppNavigation();
  const saved = useSavedPlaceAt(panel.place);
  return (
    <Glass style={styles.field}>
      <IconButton icon="arrow-left" color="text" label={t('common.back')} onPress={useStepBack()} />
      <Touchable
        testID="search-open"
        onPress={panel.from === 'search' ? resumeSearch : startSearch}
        style={styles.target}
      >
        <Text numberOfLines={1} style={styles.text}>
          {(saved ?? panel.place).name}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => panels.record({ type: 'allClosed' })}
      />
    </Glass>
  );
});

const styles = StyleSheet.create({
  field: { flexDirection: 'row', paddingHorizontal: SPACE.xxs },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: SIZE.row },
  padded: { paddingHorizontal: 10 },
  text: { flex: 1, fontSize: 16 },
});
