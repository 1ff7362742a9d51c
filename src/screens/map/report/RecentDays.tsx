import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DayBars } from '@/components/DayBars';
import { Remedy } from '@/components/Remedy';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeDoubt } from '@/components/wording';
import { RECENT_DAYS } from '@/constants/limits';
import { useDayVerdicts } from '@/hooks/useDayVerdicts';
import { useFormat } from '@/hooks/useFormat';
import { useRecentDays } from '@/hooks/useRingSources';
import { useStores } from '@/hooks/useStores';
import { RETRY } from '@/models/coverage/freshness';
import { gapOf } from '@/models/coverage/verdict';
import type { Day } from '@/models/days';
import type { Cell } from '@/models/geo/grid';

const CHART_HEIGHT = 24;

interface Props {
  /** Those that the counts speak for. */
  cells: readonly Cell[];
  cellsToFetch: readonly Cell[];
  counts: ReadonlyMap<Day, number>;
  areCountsPending?: boolean;
  caption?: string;
}

/** A bar for each of the last days, and a button that fetches those not yet loaded. */
export function RecentDays({ cells, cellsToFetch, counts, areCountsPending, caption }: Props) {
  const format = useFormat();
  const { fires } = useStores();
  const range = useRecentDays();
  const days = useDayVerdicts(cells, range, counts, areCountsPending);
  const [asked, setAsked] = useState(false);
  const verdicts = days.map(({ verdict }) => verdict);
  const obstacle =
    asked && verdicts.find((verdict) => gapOf(verdict) && gapOf(verdict) !== 'unasked');

  function fetchDays(): void {
    setAsked(true);
    void fires.ensure(cellsToFetch, range, RETRY);
  }

  return (
    <Column gap="xs">
      <Row wrap gap="sm">
        <Column style={styles.chart}>
          <DayBars days={days} height={CHART_HEIGHT} labelled />
        </Column>
        {obstacle && gapOf(obstacle) === 'needsKey' ? (
          <Remedy verdict={obstacle} />
        ) : (
          days.some(({ settled }) => !settled) && (
            <Button
              tone="tinted"
              shape="pill"
              label={format.t('days.fetch', { count: RECENT_DAYS })}
              busy={asked && verdicts.some(({ kind }) => kind === 'loading')}
              onPress={fetchDays}
            />
          )
        )}
      </Row>
      {obstacle && (
        <Text variant="caption" color="caution">
          {describeDoubt(obstacle, format)}
        </Text>
      )}
      {caption && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </Column>
  );
}

// Where the dates would not fit beside the button, the button goes under them.
const styles = StyleSheet.create({ chart: { flexGrow: 1, flexBasis: 240 } });
