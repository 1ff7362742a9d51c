import { useFormat } from '@/hooks/useFormat';
import { knownCount, type Verdict } from '@/models/coverage/verdict';
import type { Instrument } from '@/models/fires/feeds';
import { shortCount } from '@/models/map/markers';

import { Badge } from './ui/Badge';
import { Spinner } from './ui/Spinner';

export type Source = Instrument | 'CWFIS';

const SOURCE_LOOKS = {
  VIIRS: { fill: 'viirs', ink: 'onViirs' },
  MODIS: { fill: 'modis', ink: 'onModis' },
  CWFIS: { fill: 'canadaDeep', ink: 'onCanada' },
} as const;

export function SourceBadge({ source, size }: { source: Source; size?: number }) {
  const { t } = useFormat();
  return (
    <Badge {...SOURCE_LOOKS[source]} size={size}>
      {source === 'CWFIS' ? t('common.cwfis') : source}
    </Badge>
  );
}

export function CountBadge({ count }: { count: number }) {
  return <Badge {...(count > 0 && SOURCE_LOOKS.VIIRS)}>{shortCount(count)}</Badge>;
}

/** A count, or a question mark where a zero has not been earned. */
export function VerdictBadge({ verdict }: { verdict: Verdict }) {
  const count = knownCount(verdict);
  if (count !== null) return <CountBadge count={count} />;
  return <Badge>{verdict.kind === 'loading' ? <Spinner color="muted" /> : '?'}</Badge>;
}
