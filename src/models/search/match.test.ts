import * as fc from 'fast-check';

import { markMatches, matchesText } from './match';

const marked = (name, text) =>
  markMatches(name, text)
    .map((part) => (part.matched ? `[${part.text}]` : part.text))
    .join('');

test.each([
  ['Jasper National Park', 'jas', '[Jas]per National Park'],
  ['Jasper National Park', ' PARK,  jasper', '[Jasper] National [Park]'],
  ['Lac Écho', 'ech', 'Lac [Éch]o'],
  ['Lac Echo', 'éch', 'Lac [Ech]o'],
  ['Que\u0301bec', 'que', '[Que\u0301]bec'],
  ['Cœur d’Alene', 'coeur', '[Cœur] d’Alene'],
  ['Cœur d’Alene', 'co', '[Cœ]ur d’Alene'],
  ['Cœur d’Alene', "d'al", 'Cœur [d’Al]ene'],
  ['Cœur d’Alene', 'ale', 'Cœur d’[Ale]ne'],
  ['Großglockner', 'grossg', '[Großg]lockner'],
  ['Springﬁeld', 'springfie', '[Springﬁe]ld'],
  ['İzmir', 'iz', '[İz]mir'],
  ['ΒΌΛΟΣ', 'βολος', '[ΒΌΛΟΣ]'],
  ["St. John's", 'st johns', "[St.] [John's]"],
  ['Saint-Jean', 'jean', 'Saint-[Jean]'],
  ['🏕️ Camp', 'ca', '🏕️ [Ca]mp'],
  ['Jasper', '', 'Jasper'],
])('%j matches %j as %j', (name, text, expected) => {
  expect(matchesText(name, text)).toBe(true);
  expect(marked(name, text)).toBe(expected);
});

test.each([
  ['Jasper', 'asper', 'Jasper'],
  ['Jasper', 'jasper alberta', '[Jasper]'],
  ['Jasper', 'j*', 'Jasper'],
])('%j does not match %j, and is marked %j', (name, text, expected) => {
  expect(matchesText(name, text)).toBe(false);
  expect(marked(name, text)).toBe(expected);
});

test('any name matches itself, and marking leaves it whole', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.constant('a´b ⑴'));
  fc.assert(
    fc.property(anyText, anyText, (name, text) => {
      expect(matchesText(name, name)).toBe(true);
      expect(
        markMatches(name, text)
          .map((part) => part.text)
          .join(''),
      ).toBe(name);
    }),
  );
});
