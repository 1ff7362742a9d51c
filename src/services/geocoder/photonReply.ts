import { z } from 'zod';

import { ServiceFailure } from '@/models/failure';
import { distanceKm } from '@/models/geo/position';
import { fold } from '@/models/search/fold';
import { isSettlement, isStreetLevel, PLACE_KINDS, type Place } from '@/models/search/place';

import { readPhotonFeature, type PhotonMatch } from './photonFeature';

const SAME_PLACE_KM = 5;
/** Merging compares every two, so a server that ignores the limit must not stall the phone. */
const MAX_FEATURES = 100;

const replySchema = z.object({ features: z.array(z.unknown()) });

function parseFeatures(body: string): unknown[] {
  try {
    return replySchema.parse(JSON.parse(body)).features.slice(0, MAX_FEATURES);
  } catch {
    throw new ServiceFailure('badReply');
  }
}

/** A town is often both a point and a boundary, each tagged as another kind of settlement. */
function areNamesakes(a: Place, b: Place): boolean {
  const isSameKind = a.kind === b.kind || (isSettlement(a) && isSettlement(b));
  return isSameKind && fold(a.name) === fold(b.name);
}

function areDuplicates(a: PhotonMatch, b: PhotonMatch): boolean {
  if (a.objectId && a.objectId === b.objectId && a.place.name === b.place.name) return true;
  return distanceKm(a.place, b.place) <= SAME_PLACE_KM && areNamesakes(a.place, b.place);
}

/** Of duplicates, the one with the most telling kind takes the first one's rank. */
function mergeDuplicates(matches: PhotonMatch[]): PhotonMatch[] {
  const vagueness = ({ place }: PhotonMatch) => PLACE_KINDS.indexOf(place.kind);
  const merged: PhotonMatch[] = [];
  for (const match of matches) {
    const twin = merged.find((earlier) => areDuplicates(earlier, match));
    if (!twin) merged.push(match);
    else if (vagueness(match) < vagueness(twin)) merged[merged.indexOf(twin)] = match;
  }
  return merged;
}

/** A province is too wide to locate a street, or to tell two of its Long Lakes apart. */
function withVicinity({ place, vicinity }: PhotonMatch, all: PhotonMatch[]): Place {
  const hasNamesake = all.some(
    ({ place: other }) =>
      other !== place && other.region === place.region && areNamesakes(place, other),
  );
  return vicinity && (hasNamesake || isStreetLevel(place))
    ? { ...place, region: [vicinity, place.region].filter(Boolean).join(', ') }
    : place;
}

export function readPhotonReply(body: string): Place[] {
  const features = parseFeatures(body);
  const matches = features.flatMap((feature) => readPhotonFeature(feature) ?? []);
  if (features.length > 0 && matches.length === 0) throw new ServiceFailure('badReply');
  const merged = mergeDuplicates(matches);
  return merged.map((match) => withVicinity(match, merged));
}
