import { pattern } from '../pattern';
import { decode, type Link } from './link';

/** The texts in a link that may say where it points. Each list has the most trusted first. */
export interface LinkContents {
  /** What the link is about: coordinates or a name. */
  subjects: string[];
  /** The centre of the view, which counts only when no subject is a position. */
  views: string[];
  /** What to call the position. */
  titles: string[];
}

const NUMBER = /-?\d{1,3}(?:\.\d{1,20})?/;
const GOOGLE_PIN = pattern('g')`!3d(${NUMBER})!4d(${NUMBER})`;
const GOOGLE_ROUTE_STOP = pattern('g')`!2m2!1d(${NUMBER})!2d(${NUMBER})`;
const GOOGLE_EMBED = pattern('')`!2d(${NUMBER})!3d(${NUMBER})`;
const GOOGLE_VIEW = pattern('')`@(${NUMBER})(?:, ?(${NUMBER}))?`;
const TILE_VIEW = pattern('')`(?:map=|#)[\d.]{1,6}/(${NUMBER})(?:/(${NUMBER}))?`;
/** "geo:0,0" is a placeholder for the query that follows it. */
const GEO_POINT = /^geo:(?!0(?:\.0+)?, ?0(?:\.0+)?(?:[?;]|$))([^,;?]*),?([^,;?]*)/i;
/** Found before decoding, which would turn its plus into a space. */
const PLUS_CODE =
  /[/=](?=\d*[A-Z]|\d{8})((?:[02-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]*)(?!\w)/i;

const ROUTE_PARAMETERS = ['destination', 'daddr', 'to'];
const SUBJECT_PARAMETERS = ['coordinate', ...ROUTE_PARAMETERS, 'q', 'query', 'where1'];
const NAME_PARAMETERS = ['name', 'address'];
const VIEW_PARAMETERS = ['ll', 'center', 'viewpoint', 'cbll', 'cp'];

const present = (texts: (string | undefined)[]) => texts.flatMap((text) => text || []);
const pair = (lat?: string, lon = '') => lat && `${lat}°, ${lon}°`;
const latLon = (match?: RegExpExecArray | null) => pair(match?.[1], match?.[2]);
const lonLat = (match?: RegExpExecArray | null) => pair(match?.[2], match?.[1]);

/** Parameters that name their axis mean the same on every site. */
export function labelledPosition({ parameters }: Link): string | undefined {
  const [lat] = present(['mlat', 'lat', 'latitude'].map((name) => parameters.get(name)));
  const [lon = ''] = present(
    ['mlon', 'lon', 'lng', 'long', 'longitude'].map((name) => parameters.get(name)),
  );
  return lat && `lat: ${lat} lon: ${lon}`;
}

/** In Google's /place/…, /search/… and /dir/…/…, the last part before the view. */
function pathSubject({ segments }: Link, verbs: string[]): string | undefined {
  const verb = segments.findIndex((segment) => verbs.includes(segment));
  const parts = verb < 0 ? [] : segments.slice(verb + 1);
  return parts.filter((part) => !/^@|^\w+=|^"$/.test(part)).at(-1);
}

export function contentsOf(link: Link): LinkContents {
  const address = decode(link.address);
  const values = (names: string[]) => names.map((name) => link.parameters.get(name));
  // Earlier pins are of places looked at before, and earlier stops are not the destination.
  const pin = [...address.matchAll(GOOGLE_PIN)].at(-1);
  const stop = [...address.matchAll(GOOGLE_ROUTE_STOP)].at(-1);
  const subjects = present([
    latLon(pin),
    labelledPosition(link),
    PLUS_CODE.exec(link.address.replace(/%2B/gi, '+'))?.[1],
    ...values(SUBJECT_PARAMETERS),
    link.parameters.get('route')?.split(';').at(-1),
    pathSubject(link, ['place', 'search', 'dir']),
    lonLat(stop),
    latLon(GEO_POINT.exec(address)),
    ...values(NAME_PARAMETERS),
  ]);
  const views = present([
    ...values(VIEW_PARAMETERS),
    latLon(GOOGLE_VIEW.exec(address)),
    lonLat(GOOGLE_EMBED.exec(address)),
    latLon(TILE_VIEW.exec(address)),
    // Where a search was made from, which says little about what it found.
    ...values(subjects.length === 0 ? ['sll'] : []),
  ]);
  const titles = present([
    // "q=45.6,-78.5(Our cabin)"
    /\d ?\(([^()]+)\)?$/.exec(link.parameters.get('q') ?? '')?.[1],
    ...values(['name', 'q']),
    pathSubject(link, ['place']),
  ]);
  // The middle of a route is no place that anyone meant.
  const isRoute = present([pathSubject(link, ['dir']), ...values(ROUTE_PARAMETERS)]).length > 0;
  return { subjects, views: isRoute ? [] : views, titles };
}
