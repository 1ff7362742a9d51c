import { spawn } from 'node:child_process';

import { serveBaseMap } from './map/baseMapData';
import { STAND_IN_KEY } from './standInKey';
import { serveStandIns } from '../test/stand-ins/server';
import { createStandIns } from '../test/stand-ins/services';

const APP_PORT = 8081;
const STAND_IN_PORT = 8082;

async function main(): Promise<void> {
  const standIns = createStandIns({ mapKey: STAND_IN_KEY });
  const { origin } = await serveStandIns(standIns, {
    port: STAND_IN_PORT,
    fallback: (request, response) => {
      if (!serveBaseMap(request, response)) response.writeHead(404).end();
    },
  });
  console.log(`Emberglass: http://localhost:${APP_PORT}\nSample data: ${origin}\n`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', '--port', String(APP_PORT)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_STAND_IN_ORIGIN: origin,
      },
    },
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  // The first search builds the index of towns, which takes seconds.
  standIns.answer('/api?q=Jasper');
}

void main();
