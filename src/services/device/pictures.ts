import { File, Paths } from 'expo-file-system';

import { DAY } from '@/constants/time';

/** On Android the receiving app reads a card when it likes, such as on sending a saved draft. */
const KEEP_FOR = DAY;

const CARD_NAME = /^emberglass-\d+\.png$/;
/** react-native-maps leaves these in the cache on Android, and among the documents on iOS. */
const MAP_SNAPSHOT_NAME = /^(AirMapSnapshot|snapshot)[-\d.]+\.(png|jpg)$/;

// On iOS, snapshots and captures come as bare paths.
const fileAt = (uri: string) => new File(uri.startsWith('/') ? `file://${uri}` : uri);

function tidy(chore: () => void): void {
  try {
    chore();
  } catch {
    // Tidying must never stop a share, and the next sweep tries again.
  }
}

/**
 * Moves a captured card into the app's own cache and gives its new URI. Android may capture into
 * the external cache, from which neither the mail composer nor a content URI can serve a file.
 */
export async function keepCard(capturedUri: string): Promise<string> {
  const card = new File(Paths.cache, `emberglass-${Date.now()}.png`);
  await fileAt(capturedUri).move(card);
  return card.uri;
}

/** Deletes a picture now, unless it is a card, which waits for a sweep. */
export function discardPicture(uri: string): void {
  tidy(() => {
    const picture = fileAt(uri);
    if (!CARD_NAME.test(picture.name)) picture.delete();
  });
}

function isLeftover(file: File): boolean {
  const temporary = CARD_NAME.test(file.name) || MAP_SNAPSHOT_NAME.test(file.name);
  return temporary && Date.now() - (file.lastModified ?? 0) > KEEP_FOR;
}

/** Deletes old cards, and the map snapshots that a stall or a crash kept from being discarded. */
export function sweepPictures(): void {
  tidy(() => {
    for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) {
      if (entry instanceof File && isLeftover(entry)) tidy(() => entry.delete());
    }
  });
}
