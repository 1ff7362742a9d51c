import type { ReactNode } from 'react';

import { Remedy } from '@/components/Remedy';
import type { IconName } from '@/components/ui/Icon';
import { describeDoubt } from '@/components/wording';
import { usePeriod, useViewCells } from '@/hooks/useFireData';
import { useFormat } from '@/hooks/useFormat';
import { useCamera, useFires, useSettings } from '@/hooks/useStores';
import { gapOf } from '@/models/coverage/verdict';
import { NO_FILTERS } from '@/models/fires/filters';
import { scan } from '@/models/fires/scan';
import { exceedsBudget, periodOf } from '@/models/history/viewMode';

import { useViewAnswer } from './ViewAnswer';

interface ViewMessage {
  icon: IconName;
  text: string;
  /** How many detections the filters keep out of an empty view. */
  note?: string;
  action?: ReactNode;
}

/** What must be said about the view besides its count, on the map and in the list alike. */
export function useViewMessage(): ViewMessage | null {
  const format = useFormat();
  const { t } = format;
  const { verdict } = useViewAnswer();
  const cellCount = useViewCells().length;
  const overBudget = useSettings(({ viewMode }) => exceedsBudget(cellCount, periodOf(viewMode)));
  const select = useFires((fires) => fires.select);
  const period = usePeriod();
  const isEmpty = verdict.kind === 'none' || verdict.kind === 'noneAsOf';
  const emptyBox = useCamera(({ viewport }) => (isEmpty ? viewport?.box : undefined));

  let hidden = 0;
  if (emptyBox) scan(select(period, NO_FILTERS), emptyBox, () => hidden++);
  const note = hidden > 0 ? t('ring.hidden', { count: hidden }) : undefined;

  if (verdict.kind === 'none') return { icon: 'weather-cloudy', text: t('map.noFires'), note };
  if (overBudget && gapOf(verdict) === 'unasked')
    return { icon: 'magnify', text: t('history.overBudget') };
  const doubt = describeDoubt(verdict, format);
  if (!doubt || verdict.kind === 'loading') return null;
  const icon = verdict.kind === 'hidden' ? 'eye-off-outline' : 'help-circle-outline';
  return { icon, text: doubt, note, action: <Remedy verdict={verdict} /> };
}
