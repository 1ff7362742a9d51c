import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { gapOf, isFailed, type Verdict } from '@/models/coverage/verdict';

import { Button } from './ui/Button';

/** The one thing that the user can do about a doubtful count, if there is any. */
export function Remedy({ verdict }: { verdict: Verdict }) {
  const { t } = useFormat();
  const { retry, panels } = useStores();
  const { editMapKey } = useAppNavigation();
  const gap = gapOf(verdict);

  if (verdict.kind === 'hidden') {
    const openFilters = () => panels.record({ type: 'followed', panel: { kind: 'filters' } });
    return <Button tone="link" label={t('verdict.showSources')} onPress={openFilters} />;
  }
  if (gap === 'needsKey' || gap === 'badKey') {
    return <Button tone="link" label={t('mapKey.add')} onPress={editMapKey} />;
  }
  return isFailed(verdict) && <Button tone="link" label={t('common.retry')} onPress={retry} />;
}
