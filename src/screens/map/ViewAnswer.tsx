import { createContext, type ReactNode, use, useMemo } from 'react';

import { useCoverage, usePeriod, useSelection, useViewCells } from '@/hooks/useFireData';
import { useCamera } from '@/hooks/useStores';
import { type Verdict, verdictOf } from '@/models/coverage/verdict';
import { countIn } from '@/models/fires/counts';

interface ViewAnswer {
  count: number;
  verdict: Verdict;
}

const UNKNOWN: ViewAnswer = { count: 0, verdict: { kind: 'loading', count: 0 } };
const ViewAnswerContext = createContext(UNKNOWN);

/** How many detections are in view, and how far that number can be trusted. */
export const useViewAnswer = () => use(ViewAnswerContext);

export function ViewAnswerProvider({ children }: { children: ReactNode }) {
  const period = usePeriod();
  const selection = useSelection(period);
  const coverage = useCoverage(useViewCells(), period);
  const box = useCamera(({ viewport }) => viewport?.box);
  const count = useMemo(() => (box ? countIn(selection, box) : null), [selection, box]);
  const answer = useMemo(
    () => (count === null ? UNKNOWN : { count, verdict: verdictOf(count, coverage) }),
    [count, coverage],
  );
  return <ViewAnswerContext value={answer}>{children}</ViewAnswerContext>;
}
