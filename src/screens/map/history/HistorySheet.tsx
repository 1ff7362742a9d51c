import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { DayBars } from '@/components/DayBars';
import { Button } from '@/components/ui/Button';
import { Slider } from '@/components/ui/Slider';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describePeriod } from '@/components/wording';
import { SPACE } from '@/constants/theme';
import { useDayVerdicts } from '@/hooks/useDayVerdicts';
import { usePeriod, useSelection, useViewCells } from '@/hooks/useFireData';
import { dotted, useFormat } from '@/hooks/useFormat';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useCamera, useDevice, useHistory, useSettings, useStores } from '@/hooks/useStores';
import { dayOf, startOf } from '@/models/days';
import { countByDay } from '@/models/fires/counts';
import { WORLD } from '@/models/geo/box';
import { daysOfMonth } from '@/models/history/months';
import { daysOf, type HistoryMode } from '@/models/history/viewMode';

import { describeCount } from '../bars/CountPill';
import { SheetFrame } from '../sheets/SheetFrame';
import { useViewAnswer } from '../ViewAnswer';
import { MonthPicker } from './MonthPicker';

const CHART_HEIGHT = 60;
const COMPACT_CHART_HEIGHT = 30;

export function HistorySheet() {
  const { t } = useFormat();
  const { history } = useStores();
  const viewMode = useSettings((settings) => settings.viewMode);
  const playing = useHistory(({ playingDay }) => playingDay !== null);
  const chosen = viewMode.mode === 'history' ? viewMode : null;
  return (
    <SheetFrame
      title={t('tools.history')}
      dismissal="hide"
      action={
        <Button
          tone="tinted"
          shape="pill"
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'history.stop' : 'history.play')}
          onPress={playing ? history.stop : history.play}
        />
      }
    >
      <MonthPicker chosen={chosen?.month} />
      {chosen && <DayPicker view={chosen} />}
    </SheetFrame>
  );
}

function DayPicker({ view }: { view: HistoryMode }) {
  const format = useFormat();
  const { t } = format;
  const { history } = useStores();
  const period = usePeriod();
  const isCompact = useIsCompactLayout();
  const playingDay = useHistory((state) => state.playingDay);
  const today = useDevice(({ now }) => dayOf(now));
  const month = useMemo(() => daysOfMonth(view.month, startOf(today)), [view.month, today]);
  const selection = useSelection(month);
  const box = useCamera(({ viewport }) => viewport?.box ?? WORLD);
  const counts = useMemo(() => countByDay(selection, box), [selection, box]);
  const days = useDayVerdicts(useViewCells(), month, counts);
  const { lead, unit, doubt } = describeCount(useViewAnswer().verdict, format);

  return (
    <Column>
      <Column gap="md">
        <Row wrap style={styles.summary}>
          <Text variant="heading">{describePeriod(period, format)}</Text>
          <Text variant="caption" color="muted">
            <Text variant="label" testID="map-count">
              {lead}
            </Text>
            {unit && ` ${dotted(unit, doubt)}`}
          </Text>
        </Row>
        <DayBars
          days={days}
          height={isCompact ? COMPACT_CHART_HEIGHT : CHART_HEIGHT}
          chosen={playingDay === null ? daysOf(view) : { first: playingDay, last: playingDay }}
        />
      </Column>
      <Slider
        min={1}
        max={days.length}
        step={1}
        labels={[t('history.firstDay'), t('history.lastDay')]}
        values={[view.startDay, view.endDay]}
        onChange={([startDay, endDay]) => history.chooseDays(startDay, endDay)}
      />
      <Text variant="caption" color="muted">
        {t('history.utc')} {t('history.layersHidden')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', columnGap: SPACE.sm },
});
