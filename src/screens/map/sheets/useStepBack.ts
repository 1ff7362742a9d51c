import { useCallback } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { topOf } from '@/models/panels';

/** Closes the top sheet. A place's report leads back to the list that it was picked from. */
export function useStepBack(): () => void {
  const { panels } = useStores();
  const { resumeSearch, navigate } = useAppNavigation();
  return useCallback(() => {
    const top = topOf(panels.getState().stack);
    panels.record({ type: 'closed' });
    if (top?.kind === 'place' && top.from === 'search') resumeSearch();
    if (top?.kind === 'place' && top.from === 'places') navigate('Places');
  }, [panels, resumeSearch, navigate]);
}
