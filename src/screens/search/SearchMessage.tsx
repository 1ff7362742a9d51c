import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Stack';
import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useSearch, useStores } from '@/hooks/useStores';

interface Props {
  isListEmpty: boolean;
  onEnterCoordinates(): void;
}

/** Why there are no results, and what to do next. */
export function SearchMessage({ isListEmpty, onEnterCoordinates }: Props) {
  const { t } = useFormat();
  const { search } = useStores();
  const { query, status, results } = useSearch((state) => state);

  if (query.kind === 'invalid') {
    const stillTyping = query.problem === 'incomplete';
    return (
      <Card testID="search-problem" style={styles.card}>
        <Callout
          icon={stillTyping ? 'crosshairs' : 'alert-circle-outline'}
          color={stillTyping ? 'muted' : 'danger'}
          lines={[t(`search.problem.${query.problem}`, { limit: MAX_SEARCH_LENGTH })]}
        />
      </Card>
    );
  }
  if (status === 'offline' || status === 'failed') {
    return (
      <Card gap="md" style={styles.card}>
        <Callout
          icon="cloud-off-outline"
          title={t(`search.${status}`)}
          lines={[t('search.stillWorks')]}
        />
        <Row wrap gap="lg">
          {status === 'failed' && (
            <Button shape="pill" label={t('common.retry')} onPress={search.submit} />
          )}
          <Button
            tone="link"
            icon="crosshairs"
            label={t('search.enterCoordinates')}
            onPress={onEnterCoordinates}
          />
        </Row>
      </Card>
    );
  }
  if (status === 'answered' && results.length === 0) {
    return (
      <EmptyState icon="magnify" title={t('search.nothing')} message={t('search.nothingHelp')} />
    );
  }
  return (
    isListEmpty &&
    status !== 'searching' && (
      <EmptyState
        icon="map-marker-outline"
        title={t('search.intro')}
        message={t('search.introHelp')}
      />
    )
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: SPACE.md, marginTop: SPACE.sm } });
