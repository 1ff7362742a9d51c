import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Sliced } from '@/models/sliced';
import { finish } from '@/services/breathe';

/** Runs long work between frames, anew whenever `start` changes. The last result shows meanwhile. */
export function useSliced<Result>(start: () => Sliced<Result>): {
  result?: Result;
  current: boolean;
} {
  const [done, setDone] = useState<{ start: unknown; result: Result }>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const run = new AbortController();
    finish(start(), run.signal).then(
      (result) => run.signal.aborted || setDone({ start, result }),
      (error: unknown) => run.signal.aborted || showBoundary(error),
    );
    return () => run.abort();
  }, [start, showBoundary]);

  return { result: done?.result, current: done?.start === start };
}
