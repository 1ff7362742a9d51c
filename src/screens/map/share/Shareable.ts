import type { Source } from '@/components/badges';
import type { Format } from '@/hooks/useFormat';
import { formatDecimal, mapLink } from '@/models/coordinates/format';
import { formatUtc } from '@/models/days';
import type { Position } from '@/models/geo/position';

export interface Shareable {
  kind: 'detection' | 'hotspot' | 'perimeter';
  title: string;
  source: Source;
  /** Follows the source: a confidence, an agency or an area. */
  qualifier: string | null;
  position: Position;
  seenAt: number;
}

export const describeSource = ({ source, qualifier }: Shareable) =>
  [source, qualifier].filter(Boolean).join(', ');

export function shareText(subject: Shareable, { t }: Format): string {
  const sentence = t(`share.sentence.${subject.kind}`, {
    source: describeSource(subject),
    coordinates: formatDecimal(subject.position),
    time: formatUtc(subject.seenAt),
  });
  return `${sentence}\n${mapLink(subject.position)}`;
}
