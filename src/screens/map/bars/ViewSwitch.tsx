import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Glass } from '@/components/ui/Glass';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePanels, useStores } from '@/hooks/useStores';

export const ViewSwitch = memo(function ViewSwitch() {
  const { t } = useFormat();
  const { panels } = useStores();
  const listed = usePanels((state) => state.listed);
  return (
    <Glass role="radiogroup" aria-label={t('list.switch')} style={styles.switch}>
      {[false, true].map((asList) => (
        <IconButton
          key={String(asList)}
          role="radio"
          aria-checked={asList === listed}
          icon={asList ? 'format-list-bulleted' : 'map'}
          label={t(asList ? 'list.asList' : 'list.asMap')}
          color={asList === listed ? 'accent' : 'muted'}
          onPress={() => panels.setListed(asList)}
        />
      ))}
    </Glass>
  );
});

const styles = StyleSheet.create({ switch: { flexDirection: 'row', paddingHorizontal: SPACE.xs } });
