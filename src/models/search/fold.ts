const UNDECOMPOSED: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** Like `fold`, but leaves spaces as they are, so that it can be applied letter by letter. */
export function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻʼ`.]/g, '')
    .replace(/[æœøßłđðþıς]/g, (letter) => UNDECOMPOSED[letter]!)
    .replace(/[\s\-‐–—,/()]/g, ' ');
}

/** Text as it is compared in searches: without case, accents or punctuation. */
export function fold(text: string): string {
  return foldLetters(text).replace(/ +/g, ' ').trim();
}
