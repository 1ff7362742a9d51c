import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LegendMark } from '@/components/LegendMark';
import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Slider } from '@/components/ui/Slider';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { SPACE } from '@/constants/theme';
import { usePeriod, useSelection } from '@/hooks/useFireData';
import { useFormat } from '@/hooks/useFormat';
import { useSliced } from '@/hooks/useSliced';
import { useCamera, useSettings, useStores } from '@/hooks/useStores';
import { countByConfidence, countKept } from '@/models/fires/counts';
import type { Instrument } from '@/models/fires/feeds';
import {
  CONFIDENCE_CLASSES,
  DEFAULT_FILTERS,
  type Filters,
  MAX_MODIS_CONFIDENCE,
  NO_FILTERS,
} from '@/models/fires/filters';
import { WORLD } from '@/models/geo/box';

import { SheetFrame } from './SheetFrame';

const CONFIDENCE_STEP = 5;

export function FiltersSheet() {
  const { t } = useFormat();
  const { settings, panels } = useStores();
  const [draft, setDraft] = useState(useSettings((state) => state.filters));
  const edit = (changes: Partial<Filters>) => setDraft((filters) => ({ ...filters, ...changes }));

  function apply(): void {
    settings.change({ filters: draft });
    panels.record({ type: 'closed' });
  }

  return (
    <SheetFrame
      title={t('tools.filters')}
      action={
        <Button tone="link" label={t('filters.reset')} onPress={() => setDraft(DEFAULT_FILTERS)} />
      }
      footer={
        <>
          <Preview draft={draft} />
          <Button label={t('filters.apply')} onPress={apply} />
        </>
      }
    >
      <SourceCard
        source="MODIS"
        on={draft.modisEnabled}
        onChange={(modisEnabled) => edit({ modisEnabled })}
      >
        <Row gap="sm">
          <Column grow>
            <Text variant="caption" color="muted">
              {t('filters.minConfidence')}
            </Text>
          </Column>
          <Text variant="heading">{draft.modisMinConfidence}</Text>
        </Row>
        <Slider
          min={0}
          max={MAX_MODIS_CONFIDENCE}
          step={CONFIDENCE_STEP}
          labels={[t('filters.minConfidence')]}
          values={[draft.modisMinConfidence]}
          onChange={([modisMinConfidence]) => edit({ modisMinConfidence })}
        />
      </SourceCard>
      <SourceCard
        source="VIIRS"
        on={draft.viirsEnabled}
        onChange={(viirsEnabled) => edit({ viirsEnabled })}
      >
        <Column gap="sm" style={styles.classes}>
          <Text variant="caption" color="muted">
            {t('filters.minClass')}
          </Text>
          <Segmented
            label={t('filters.minClass')}
            values={CONFIDENCE_CLASSES}
            chosen={draft.viirsMinClass}
            nameOf={(level) => t(`confidence.${level}`)}
            onChoose={(viirsMinClass) => edit({ viirsMinClass })}
          />
        </Column>
      </SourceCard>
      <Text variant="caption" color="muted">
        {t('filters.explanation')}
      </Text>
    </SheetFrame>
  );
}

interface SourceCardProps {
  source: Instrument;
  on: boolean;
  onChange(on: boolean): void;
  children: ReactNode;
}

function SourceCard({ source, children, ...toggle }: SourceCardProps) {
  const { t } = useFormat();
  return (
    <Card snug>
      <Toggle label={source} {...toggle}>
        <Row grow wrap gap="sm">
          <LegendMark kind={source} />
          <Text variant="heading">{source}</Text>
          <Text variant="caption" color="muted">
            {t(`filters.pixels.${source}`)}
          </Text>
        </Row>
      </Toggle>
      {children}
    </Card>
  );
}

/** Silent while nothing is loaded, since "0 of 0" would read as an all-clear. */
function Preview({ draft }: { draft: Filters }) {
  const { t } = useFormat();
  const everything = useSelection(usePeriod(), NO_FILTERS);
  const box = useCamera(({ viewport }) => viewport?.box ?? WORLD);
  const { result } = useSliced(
    useCallback(() => countByConfidence(everything, box), [everything, box]),
  );
  const count = result ? countKept(result, NO_FILTERS) : 0;
  const message =
    result && count > 0 ? t('filters.preview', { shown: countKept(result, draft), count }) : '';
  return (
    <Announced message={message}>
      <Text variant="label" color="muted" centered>
        {message || ' '}
      </Text>
    </Announced>
  );
}

const styles = StyleSheet.create({ classes: { paddingBottom: SPACE.sm } });
