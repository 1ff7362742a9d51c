import { normalise } from '../normalise';
import { pattern } from '../pattern';

/** Not a URL object: people paste links with no scheme, and search reads them half typed. */
export interface Link {
  /** The link as written, without its web scheme or "www.". */
  address: string;
  /** The decoded parts of the path, the host first. */
  segments: string[];
  /** The decoded parameters of the query and the fragment, by lower-case name. */
  parameters: Map<string, string>;
}

const SCHEME = /[a-z][a-z\d.-]{1,20}:\/\/|(?:https?|geo|maps|google\.navigation|mailto|tel):/;
/** "St.Albert" and "Ste.Marie/Ontario" are names, so a host needs a familiar start or end. */
const HOST =
  /(?:www|maps)\.[a-z]|(?:[a-z\d-]{1,40}\.){1,4}(?:(?:com|org|net|gov|edu|info|codes|gl|io)\b|(?:[a-z]{2}|app|google|page)\/)/;
/** A space after the comma of a pair doesn't end the link. Three slashes open a what3words address. */
const LINK = pattern('gi')`(?:\b(?=${SCHEME}|${HOST})|///)(?:\d, (?=[-+]?\d)|[^ <>])+`;
const CLOSING_PUNCTUATION = /[.,;!?)\]"']{1,5}$/;

/** Unlike decodeURIComponent, this reads "+" as a space and survives a cut-off escape. */
export function decode(text: string): string {
  return normalise(new URLSearchParams(`text=${text.replace(/&/g, '%26')}`).get('text') ?? '');
}

function parseLink(written: string): Link {
  const address = written
    .replace(CLOSING_PUNCTUATION, '')
    .replace(/^(?:https?:\/{0,2})?(?:www\.)?/i, '');
  const [path = '', ...fields] = address.split(/&amp;|[?#&]|:(?=q=)/);
  const parameters = new Map<string, string>();
  for (const field of fields) {
    const [name = '', value] = field.split('=');
    if (value) parameters.set(name.toLowerCase(), decode(value));
  }
  return { address, segments: path.split('/').filter(Boolean).map(decode), parameters };
}

export function splitLinks(text: string): { links: Link[]; prose: string } {
  return { links: (text.match(LINK) ?? []).map(parseLink), prose: text.replace(LINK, '').trim() };
}

export const hasLink = (text: string) => text.search(LINK) >= 0;
