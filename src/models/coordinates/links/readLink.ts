import { MAX_PLACE_NAME_LENGTH } from '@/constants/limits';

import { invalid, located, readingsOf } from '../outcomes';
import { pattern } from '../pattern';
import type { Query, QueryContext, Reading } from '../query';
import { readCoordinates } from '../readCoordinates';
import { contentsOf, labelledPosition } from './contents';
import { decode, hasLink, type Link } from './link';

type Read = (text: string) => Query | undefined;

/** Only the shortener knows where these lead, and asking it would tell it who is looking. */
const SHORT_LINK =
  /^(?:(?:maps\.app\.)?goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p|(?:osm|openstreetmap)\.org\/go|apple\.co|binged\.it|bit\.ly|t\.co|tinyurl\.com)\//i;
/** Sites and apps that are known to put the latitude first. */
const MAP_LINK =
  /^(?:(?:geo|maps|comgooglemaps|google\.navigation|waze):|maps\.(?:google|apple)\b|(?:google|bing)\.[a-z.]{2,6}\/maps|(?:earth\.google\.com|(?:openstreetmap|osm)\.org|plus\.codes|(?:caltopo|waze)\.com)(?:[/?#]|$))/i;
/** Google's ids, a cut-off escape, and numbers too short for a postcode. */
const NOT_A_NAME = /^(?:place_id|loc):|[%\ufffd]|^[-+]?\d{0,3}(?:[.,][-\d., ]*)?$/;
const OTHER_DATUM = /;crs=(?!wgs84)/i;
const UNFINISHED = /^(?:geo:[^?]*|(?![^/]*\.(?:com|org|net|gov|[a-z]{2})$)[^/:]*)$/i;
const DECIMAL = /-?\d{1,3}\.\d{2,20}/;
/** Of "zoom/lat/lon", the last two. */
const DECIMAL_PAIR = pattern('')`[^\d.-](${DECIMAL})(?:, ?|[/~_;])(${DECIMAL})(?!\d|/${DECIMAL})`;

const toLabel = (title: string) => [...title].slice(0, MAX_PLACE_NAME_LENGTH).join('');
const mayBeName = (text: string) => !hasLink(text) && !NOT_A_NAME.test(text);

function asLink(outcome: Query, label?: string): Query {
  const mark = (reading: Reading): Reading => ({
    ...reading,
    format: 'link',
    ...(label && { label }),
  });
  return outcome.kind === 'invalid'
    ? invalid(outcome.problem, outcome.suggestions.map(mark))
    : located(readingsOf(outcome).map(mark));
}

function readMapLink(link: Link, read: Read): Query | undefined {
  const { subjects, views, titles } = contentsOf(link);
  const outcome = [...subjects, ...views].map(read).find(Boolean);
  const label = titles.map(toLabel).find((title) => mayBeName(title) && !read(title));
  if (outcome) return asLink(outcome, label);
  const text = subjects.find(mayBeName);
  return text === undefined ? undefined : { kind: 'name', text };
}

/** Other sites put either number first, so both orders are offered. */
function readOtherLink(link: Link, read: Read): Query | undefined {
  const labelled = labelledPosition(link);
  const [, first, second] = DECIMAL_PAIR.exec(decode(link.address)) ?? [];
  const outcome = read(labelled ?? (first ? `${first}, ${second}` : ''));
  if (labelled || outcome?.kind !== 'position') return outcome && asLink(outcome);
  const swapped = readingsOf(read(`${second}, ${first}`)).map((reading): Reading => ({
    ...reading,
    variant: 'swapped',
  }));
  return asLink(located([...outcome.readings, ...swapped]));
}

/** A link is never followed, and never sent anywhere: only a name found inside it may be. */
export function readLink(link: Link, { language }: QueryContext): Query {
  const { address } = link;
  if (SHORT_LINK.test(address)) return invalid('short-link');
  if (OTHER_DATUM.test(address)) return invalid('unknown-link');
  // Programs write no decimal commas and forget no minus, so nothing nearer home is suggested.
  const read: Read = (text) =>
    readCoordinates(text.replace(/,(?=\d)/g, ', '), { language, isNearHome: () => false });
  const outcome = MAP_LINK.test(address) ? readMapLink(link, read) : readOtherLink(link, read);
  return outcome ?? invalid(UNFINISHED.test(address) ? 'incomplete' : 'unknown-link');
}
