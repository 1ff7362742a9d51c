import { fold, foldLetters } from './fold';

export interface NamePart {
  text: string;
  matched: boolean;
}

/** Folding drops these, yet a word starts after them: "Lac d'Argent", "St.Albert". */
const ELISION = /['‘’ʼ.]/;

const typedWords = (text: string) => [...new Set(fold(text).split(' '))].filter(Boolean);

/** The folded name, with the offsets in it of each original character and of each word. */
function indexName(name: string) {
  const characters: { character: string; offset: number; isDropped: boolean }[] = [];
  const wordStarts = [0];
  let folded = '';
  for (const character of name) {
    const letters = foldLetters(character);
    characters.push({ character, offset: folded.length, isDropped: letters === '' });
    folded += letters;
    if (ELISION.test(character)) wordStarts.push(folded.length);
  }
  for (const { index } of folded.matchAll(/ /g)) wordStarts.push(index + 1);
  const startsOf = (word: string) => wordStarts.filter((start) => folded.startsWith(word, start));
  return { characters, startsOf };
}

/** Whether every typed word starts a word of the name, ignoring case and accents. */
export function matchesText(name: string, text: string): boolean {
  const { startsOf } = indexName(name);
  return typedWords(text).every((word) => startsOf(word).length > 0);
}

/** The name, unchanged, cut into the stretches that the typed words match and those between. */
export function markMatches(name: string, text: string): NamePart[] {
  const { characters, startsOf } = indexName(name);
  const spans = typedWords(text).flatMap((word) =>
    startsOf(word).map((start) => ({ start, end: start + word.length })),
  );
  const isMatched = (offset: number) =>
    spans.some(({ start, end }) => start <= offset && offset < end);

  const parts: NamePart[] = [];
  for (const { character, offset, isDropped } of characters) {
    // A combining accent must stay in the same part as its letter.
    const matched = isMatched(isDropped ? offset - 1 : offset);
    const last = parts.at(-1);
    if (last?.matched === matched) last.text += character;
    else parts.push({ text: character, matched });
  }
  return parts;
}
