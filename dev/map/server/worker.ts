import { type MessagePort, parentPort } from 'node:worker_threads';

import type { Tile, TileStyle } from '../tiles';
import { tileLabels } from './tileLabels';
import { tilePicture } from './tilePicture';

export interface Order {
  tile: Tile;
  content: TileStyle | 'labels';
  replyTo: MessagePort;
}

parentPort?.on('message', async ({ tile, content, replyTo }: Order) => {
  replyTo.postMessage(
    content === 'labels'
      ? JSON.stringify(await tileLabels(tile))
      : await tilePicture(tile, content),
  );
  replyTo.close();
});
