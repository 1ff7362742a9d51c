import type { IncomingMessage, ServerResponse } from 'node:http';

import { MAX_ZOOM, MIN_ZOOM } from '@/models/map/camera';

import { tileLabels } from './server/tileLabels';
import { tilePicture } from './server/tilePicture';
import { TILE_STYLES, tilesAcross } from './tiles';

const TILE_PATH = /^\/base-map\/(\d+)\/(\d+)\/(\d+)\/([a-z.]+)$/;

async function contentAt(path: string): Promise<{ type: string; body: string } | undefined> {
  const [, zoom, x, y, file] = TILE_PATH.exec(path) ?? [];
  const tile = { zoom: Number(zoom), x: Number(x), y: Number(y) };
  const exists =
    tile.zoom >= MIN_ZOOM &&
    tile.zoom <= MAX_ZOOM &&
    Math.max(tile.x, tile.y) < tilesAcross(tile.zoom);
  if (!exists) return undefined;
  if (file === 'labels.json') {
    return { type: 'application/json', body: JSON.stringify(await tileLabels(tile)) };
  }
  const style = TILE_STYLES.find((name) => file === `${name}.svg`);
  return style && { type: 'image/svg+xml', body: await tilePicture(tile, style) };
}

/** Answers the browser map from the installed data packages. False if the path is not its own. */
export function serveBaseMap(request: IncomingMessage, response: ServerResponse): boolean {
  if (!request.url?.startsWith('/base-map/')) return false;
  response.setHeader('Access-Control-Allow-Origin', '*');
  contentAt(request.url).then(
    (content) =>
      content
        ? response
            .writeHead(200, { 'Content-Type': content.type, 'Cache-Control': 'max-age=3600' })
            .end(content.body)
        : response.writeHead(404).end(),
    (error) => response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error)),
  );
  return true;
}
