import type { IncomingMessage, ServerResponse } from 'node:http';

import serveFiles from 'serve-handler';

import { WEB_BUILD } from './build';
import { serveBaseMap } from '../../dev/map/baseMapData';
import { STAND_IN_KEY } from '../../dev/standInKey';
import { serveStandIns } from '../stand-ins/server';
import { createStandIns } from '../stand-ins/services';

/** Lets Chromium reuse compiled code after a reload. */
const CACHE_HASHED_FILES = {
  source: '{_expo,assets}/**',
  headers: [{ key: 'Cache-Control', value: 'max-age=3600, immutable' }],
};

interface ServeOptions {
  now?: () => number;
  density?: number;
  /** False serves empty tiles, which saves the CPU time to generate and paint them. */
  withBaseMap?: boolean;
}

function serveEmptyBaseMap({ url = '' }: IncomingMessage, response: ServerResponse): boolean {
  if (!url.startsWith('/base-map/')) return false;
  if (url.endsWith('.json')) response.end('[]');
  else
    response
      .setHeader('Content-Type', 'image/svg+xml')
      .end('<svg xmlns="http://www.w3.org/2000/svg"/>');
  return true;
}

/** Serves the built app and new stand-ins from a new origin, which has empty storage. */
export async function serveApp({ withBaseMap = true, ...options }: ServeOptions = {}) {
  const standIns = createStandIns({ mapKey: STAND_IN_KEY, ...options });
  const serveTiles = withBaseMap ? serveBaseMap : serveEmptyBaseMap;
  const server = await serveStandIns(standIns, {
    async fallback(request, response) {
      if (!serveTiles(request, response))
        await serveFiles(request, response, { public: WEB_BUILD, headers: [CACHE_HASHED_FILES] });
    },
  });
  return { standIns, ...server };
}
