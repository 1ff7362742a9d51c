import { MAX_SEARCH_LENGTH } from '@/constants/limits';

import { splitLinks } from './links/link';
import { readLink } from './links/readLink';
import { normalise } from './normalise';
import { combine, invalid } from './outcomes';
import type { Query, QueryContext } from './query';
import { readCoordinates } from './readCoordinates';

export type { Query, QueryContext, QueryProblem, Reading, ReadingVariant } from './query';

/**
 * Decides what was typed or pasted into search. Only a name goes to the geocoder, so text that
 * gives a position away, even half typed, is never a name.
 */
export function readQuery(text: string, context: QueryContext): Query {
  if (text.length > MAX_SEARCH_LENGTH) return invalid('too-long');
  const clean = normalise(text);
  // Normalising spells some characters out in up to 18.
  if (clean.length > MAX_SEARCH_LENGTH) return invalid('too-long');

  const { links, prose } = splitLinks(clean);
  const outcomes = [
    readCoordinates(prose, context),
    ...links.map((link) => readLink(link, context)),
  ];
  return combine(outcomes) ?? { kind: 'name', text: clean };
}
