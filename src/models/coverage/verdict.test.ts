import * as fc from 'fast-check';

import { isFailed, knownCount, statusOf, verdictOf } from './verdict';

const CHECKED = {
  touched: true,
  gap: null,
  missingFeeds: [],
  checkedAt: 5,
  stale: false,
  loading: false,
  failure: null,
};

test.each([
  [0, {}, 'none', 'fresh'],
  [0, { failure: 'timeout' }, 'none', 'error'],
  [0, { stale: true }, 'noneAsOf', 'stale'],
  [0, { stale: true, loading: true }, 'loading', 'loading'],
  [0, { touched: false }, 'hidden', 'idle'],
  [0, { touched: false, gap: 'offline' }, 'unchecked', 'idle'],
  [0, { gap: 'beyondFiles' }, 'partial', 'fresh'],
  [3, { gap: 'beyondFiles' }, 'found', 'fresh'],
  [3, { stale: true }, 'found', 'stale'],
  [3, { gap: 'quota', failure: 'quota' }, 'partial', 'error'],
  [3, { gap: 'loading', loading: true }, 'loading', 'loading'],
])('%d with %j is %s, and its batch %s', (count, overrides, kind, status) => {
  const coverage = { ...CHECKED, ...overrides };
  expect([verdictOf(count, coverage).kind, statusOf(coverage)]).toEqual([kind, status]);
});

test('a zero is shown only for complete, fresh coverage', () => {
  const gap = fc.constantFrom(null, null, 'loading', 'noData', 'beyondFiles', 'timeout');
  const anyOverrides = fc.record({
    touched: fc.boolean(),
    stale: fc.boolean(),
    loading: fc.boolean(),
    gap,
  });
  fc.assert(
    fc.property(fc.nat(1), anyOverrides, (count, overrides) => {
      const expectsZero = count === 0 && overrides.touched && !overrides.gap && !overrides.stale;
      expect(knownCount(verdictOf(count, { ...CHECKED, ...overrides })) === 0).toBe(expectsZero);
    }),
  );
});

test('Retry is offered for failures alone', () => {
  const offersRetry = (gap) => isFailed(verdictOf(0, { ...CHECKED, gap }));
  expect([null, 'timeout', 'offline', 'noData', 'quota'].filter(offersRetry)).toEqual([
    'timeout',
    'quota',
  ]);
});
