/** Soft hyphens, zero-width characters and direction marks, which ride along in pasted text. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** One spelling for each digit, dash, quote, degree sign and space. */
export function normalise(text: string): string {
  return (
    text
      .replace(INVISIBLE, '')
      // Before NFKC, which would turn these into letters and combining accents.
      .replace(/[º˚⁰ᵒ∘]/g, '°')
      .replace(/[‘’‛′´`ʹʼ]/g, "'")
      .replace(/[“”„″ʺ˝]/g, '"')
      .normalize('NFKC')
      .replace(/''/g, '"')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(/[\u060c\u3001]/g, ',')
      .replace(/[\s\0-\x1f]+/g, ' ')
      .trim()
  );
}
