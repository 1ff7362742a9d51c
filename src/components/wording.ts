import type { Format } from '@/hooks/useFormat';
import { dotted } from '@/hooks/useFormat';
import type { NearPerimeter } from '@/models/canada/proximity';
import { formatDecimal } from '@/models/coordinates/format';
import type { Verdict } from '@/models/coverage/verdict';
import type { Detection } from '@/models/fires/detection';
import { FEED_NAMES } from '@/models/fires/feeds';
import { LIVE, type Period } from '@/models/fires/period';
import { landmarkFor } from '@/models/gazetteer/gazetteer';
import type { Position } from '@/models/geo/position';
import type { Place } from '@/models/search/place';

// Phrases that several screens share.

/** A longer list buries the reason, and the Data status sheet has them all. */
const MAX_NAMED_FEEDS = 2;

/** Why a count cannot be taken at its word, or null when it can. */
export function describeDoubt(verdict: Verdict, { t, atTime }: Format): string | null {
  switch (verdict.kind) {
    case 'found':
    case 'none':
      return null;
    case 'hidden':
      return t('verdict.hidden');
    case 'loading':
      return t('verdict.loading');
    case 'noneAsOf':
      return t('verdict.noneAsOf', { time: atTime(verdict.checkedAt) });
    case 'unchecked':
      return t('verdict.uncheckedBecause', { reason: t(`gap.${verdict.reason}`) });
    case 'partial': {
      const feeds = verdict.missingFeeds.map((feed) => FEED_NAMES[feed]).join(', ');
      const reason = t(`gap.${verdict.reason}`);
      const namesFeeds = feeds && verdict.missingFeeds.length <= MAX_NAMED_FEEDS;
      return t(namesFeeds ? 'verdict.partialMissing' : 'verdict.partialBecause', { feeds, reason });
    }
  }
}

export const describePeriod = (period: Period, { t, days }: Format) =>
  period === LIVE ? t('map.last24Hours') : days(period);

export function describeConfidence(
  { confidenceClass, confidenceNum }: Detection,
  { t }: Format,
): string {
  return confidenceClass
    ? t(`detection.${confidenceClass}Confidence`)
    : t('detection.percentConfidence', { value: confidenceNum });
}

const IN_TOWN_KM = 1;

export const describePosition = (position: Position, format: Format) =>
  describeLandmark(position, format) ?? formatDecimal(position);

/** "14 km NE of Jasper, Alberta", or null far from any town. */
export function describeLandmark(position: Position, { t, offset }: Format): string | null {
  const landmark = landmarkFor(position);
  if (!landmark) return null;
  // The gazetteer's region names are English. Only Canada's have translations.
  const region = landmark.region && t(`regions.${landmark.region}`, landmark.region);
  const town = [landmark.name, region].filter(Boolean).join(', ');
  // French elides "de" before a vowel.
  const context = /^[aeiouàâéèêîô]/i.test(town) ? 'vowel' : undefined;
  return landmark.km < IN_TOWN_KM
    ? town
    : t('position.fromTown', { offset: offset(landmark), town, context });
}

export function describePlace({ kind, region, country }: Place, { t }: Format): string {
  return dotted(t(`placeKind.${kind}`), [region, country].filter(Boolean).join(', '));
}

export function describePerimeter(near: NearPerimeter, { t, offset }: Format): string {
  return near.inside
    ? t('ring.insidePerimeter')
    : t('ring.perimeterEdge', { offset: offset(near.edge) });
}
