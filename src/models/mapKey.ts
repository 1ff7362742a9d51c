export const MAP_KEY_FORM = /^[a-z0-9]{32}$/;

/** Finds the one FIRMS key in pasted text: alone, broken by spaces, labelled or in a link. */
export function readMapKey(pasted: string): string | null {
  const text = pasted.normalize('NFKC').toLowerCase();
  const candidates = [...text.split(/[^a-z0-9]/), text.replace(/[\s\u200b-\u200f-]/g, '')];
  const keys = new Set(candidates.filter((candidate) => MAP_KEY_FORM.test(candidate)));
  return keys.size === 1 ? [...keys][0]! : null;
}
