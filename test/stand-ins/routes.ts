import { URL } from 'node:url';

import type { Context } from './context';
import { answerWfs } from './cwfis/wfs';
import { answerFirmsApi, answerKeyCheck, KEY_CHECK_REFUSAL } from './firms/api';
import { answerKeylessFile } from './firms/keyless';
import { answerSearch } from './photon/api';
import { errorPage, type Reply, textReply } from './reply';

export interface Route {
  path: RegExp;
  answer(url: URL, context: Context): Reply;
  /** The service's own ways to fail, where they are known. */
  overQuota?: Reply;
  overloaded?: Reply;
}

const ROUTES: Route[] = [
  {
    path: /^\/api\/./,
    answer: answerFirmsApi,
    overQuota: textReply('Exceeding allowed transaction limit.', 400),
  },
  { path: /^\/mapserver\/mapkey_status\/?$/, answer: answerKeyCheck, overQuota: KEY_CHECK_REFUSAL },
  { path: /^\/data\/active_fire\//, answer: answerKeylessFile },
  { path: /^\/geoserver\/public\/ows$/, answer: answerWfs },
  { path: /^\/api\/?$/, answer: answerSearch, overloaded: errorPage(404) },
];

/** Takes a whole address or a path. The services' paths do not clash, so the origin is ignored. */
export function resolve(address: string): { url: URL; route: Route | undefined } {
  const url = new URL(address.replace(/^\//, 'http://localhost/'), 'http://localhost');
  return { url, route: ROUTES.find(({ path }) => path.test(url.pathname)) };
}
