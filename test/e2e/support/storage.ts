import type { Page } from '@playwright/test';

/** Returns a function that waits until the SQLite worker has answered every message. */
export async function monitorDatabase(page: Page) {
  await page.addInitScript(() => {
    let pendingCount = 0;
    window.Worker = class extends Worker {
      constructor(...args: ConstructorParameters<typeof Worker>) {
        super(...args);
        this.addEventListener('message', () => pendingCount--);
      }
      postMessage(message: unknown) {
        pendingCount++;
        super.postMessage(message);
      }
    };
    Reflect.set(window, 'waitForDatabaseIdle', async () => {
      do await new Promise((resolve) => setTimeout(resolve, 30));
      while (pendingCount > 0);
    });
  });
  return () => page.evaluate('waitForDatabaseIdle()');
}

/** The app's whole persistent state: web storage, cookies and database files. */
export async function dumpStorage(page: Page): Promise<Buffer> {
  const bytes = await page.evaluate(async () => {
    const parts: BlobPart[] = [JSON.stringify([localStorage, sessionStorage, document.cookie])];
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const entry of directory.values()) {
        if (entry instanceof FileSystemFileHandle) parts.push(await entry.getFile());
        if (entry instanceof FileSystemDirectoryHandle) directories.push(entry);
      }
    }
    return new Uint8Array(await new Blob(parts).arrayBuffer());
  });
  return Buffer.from(bytes);
}

/** Searches for `value` as text and as a float64 of either byte order. */
export function containsNumber(bytes: Buffer, value: number): boolean {
  const littleEndian = Buffer.from(Float64Array.of(value).buffer);
  const bigEndian = Buffer.from(littleEndian).reverse();
  return [String(value).slice(0, -1), littleEndian, bigEndian].some((encoded) =>
    bytes.includes(encoded),
  );
}
