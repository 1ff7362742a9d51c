import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { MessageChannel, Worker } from 'node:worker_threads';

import { MAX_ZOOM, MIN_ZOOM } from '@/models/map/camera';

import { once } from './server/once';
import type { Order } from './server/worker';
import { type Tile, TILE_STYLES, tilesAcross } from './tiles';

const TILE_PATH = /^\/base-map\/(\d+)\/(\d+)\/(\d+)\/([a-z.]+)$/;

function startWorker(): Worker {
  const execArgv = ['--require', require.resolve('tsx/cjs')];
  const worker = new Worker(path.join(__dirname, 'server/worker.ts'), { execArgv });
  worker.unref();
  return worker;
}

// Each data set takes a second or so to load. On its own thread it holds up no other reply.
const PICTURES = { type: 'image/svg+xml', worker: once(startWorker) };
const LABELS = { type: 'application/json', worker: once(startWorker) };

const exists = ({ zoom, x, y }: Tile) =>
  zoom >= MIN_ZOOM && zoom <= MAX_ZOOM && Math.max(x, y) < tilesAcross(zoom);

/** Answers the browser map from the installed data packages. False if the path is not its own. */
export function serveBaseMap(request: IncomingMessage, response: ServerResponse): boolean {
  if (!request.url?.startsWith('/base-map/')) return false;
  response.setHeader('Access-Control-Allow-Origin', '*');

  const [, zoom, x, y, file] = TILE_PATH.exec(request.url) ?? [];
  const tile = { zoom: Number(zoom), x: Number(x), y: Number(y) };
  const content =
    file === 'labels.json' ? 'labels' : TILE_STYLES.find((it) => file === `${it}.svg`);
  if (!content || !exists(tile)) {
    response.writeHead(404).end();
    return true;
  }

  const { type, worker } = content === 'labels' ? LABELS : PICTURES;
  const { port1: replies, port2: replyTo } = new MessageChannel();
  worker().postMessage({ tile, content, replyTo } satisfies Order, [replyTo]);
  replies.once('message', (body: string) =>
    response.writeHead(200, { 'Content-Type': type, 'Cache-Control': 'max-age=3600' }).end(body),
  );
  return true;
}
