import type { BrowserContext, ConsoleMessage } from '@playwright/test';

import { resolve } from '../stand-ins/routes';

/** Chromium logs each injected service failure, and the sheet library calls BackHandler on the web. */
function isThirdPartyMessage(message: ConsoleMessage): boolean {
  const text = message.text();
  if (text.startsWith('BackHandler is not supported')) return true;
  if (!text.startsWith('Failed to load resource')) return false;
  const isServiceRequest = resolve(message.location().url).route !== undefined;
  return isServiceRequest || text.includes('ERR_INTERNET_DISCONNECTED');
}

/** Returns a live array of the app's uncaught errors, console errors and console warnings. */
export function collectConsoleErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', (event) => errors.push(event.error().stack || `${event.error()}`));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !isThirdPartyMessage(message))
      errors.push(`${message.text()} (${message.location().url})`);
  });
  return errors;
}
