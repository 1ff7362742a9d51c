import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { faultSchema } from './faults';
import { bytesSent, errorPage, jsonReply, type Reply, textReply } from './reply';
import { resolve } from './routes';
import type { StandIns } from './services';

interface ServerOptions {
  /** Any free one by default. */
  port?: number;
  /** Handles the paths that belong to no service. */
  fallback?: (request: IncomingMessage, response: ServerResponse) => void | Promise<void>;
}

export interface StandInServer {
  origin: string;
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';
const FAULTS_PATH = '/stand-in/faults';
const OPEN_CORS = { 'access-control-allow-origin': '*', 'access-control-expose-headers': '*' };

/** Serves all three services on one origin, each under its own real paths. */
export async function serveStandIns(
  standIns: StandIns,
  { port = 0, fallback = (_, response) => send(errorPage(404), response) }: ServerOptions = {},
): Promise<StandInServer> {
  async function handle(request: IncomingMessage, response: ServerResponse) {
    const { method, url: address = '/' } = request;
    if (address === FAULTS_PATH) {
      send(method === 'PUT' ? await putFaults(request, standIns) : errorPage(405), response);
    } else if (resolve(address).route) {
      send(method === 'GET' ? standIns.answer(address) : errorPage(405), response);
    } else {
      await fallback(request, response);
    }
  }

  const server = createServer((request, response) => {
    handle(request, response).catch((error: unknown) => {
      console.error(error);
      response.destroy();
    });
  });
  await once(server.listen(port, LOOPBACK), 'listening');

  return {
    origin: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

async function putFaults(request: IncomingMessage, standIns: StandIns): Promise<Reply> {
  const body = await json(request).catch(() => undefined);
  const faults = z.array(faultSchema, 'Expected a JSON list of faults').safeParse(body);
  if (!faults.success) return textReply(z.prettifyError(faults.error), 400);
  standIns.setFaults(faults.data);
  return jsonReply(faults.data);
}

function send(reply: Reply, response: ServerResponse): void {
  function write() {
    response.writeHead(reply.status, {
      ...reply.headers,
      ...OPEN_CORS,
      'cache-control': 'no-store',
      'content-length': Buffer.byteLength(reply.body),
    });
    if (reply.cutAfterBytes === undefined) response.end(reply.body);
    else response.write(bytesSent(reply), () => response.destroy());
  }

  if (!reply.delayMs) {
    write();
  } else if (reply.delayMs !== Infinity) {
    const timer = setTimeout(write, reply.delayMs);
    response.on('close', () => clearTimeout(timer));
  }
}
