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

/** The built app and stand-ins of its own on one new origin, and so with empty storage. */
export async function serveApp(options: { now?: () => number; density?: number } = {}) {
  const standIns = createStandIns({ mapKey: STAND_IN_KEY, ...options });
  const server = await serveStandIns(standIns, {
    async fallback(request, response) {
      if (!serveBaseMap(request, response))
        await serveFiles(request, response, { public: WEB_BUILD, headers: [CACHE_HASHED_FILES] });
    },
  });
  return { standIns, ...server };
}
