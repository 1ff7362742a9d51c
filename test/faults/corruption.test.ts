import * as fc from 'fast-check';

import { HOUR } from '@/constants/time';

import {
  COMPLETE_VIEW,
  expectAccurateVerdict,
  getSavedNames,
  openPopulatedApp,
  restartOffline,
} from './storageSetup';
import { BERN, HALLS_GAP } from '../support/runningApp';

/** Byte offset of `user_version` in an SQLite header. */
const USER_VERSION_OFFSET = 60;

describe('a corrupt cache gives accurate verdicts and is rebuilt', () => {
  function expectRecovery(anyCorruption, corruptCache) {
    const property = fc.asyncProperty(fc.noBias(anyCorruption), async (corruption) => {
      const app = await openPopulatedApp();
      corruptCache(app.disk, corruption);
      expectAccurateVerdict(await restartOffline(app));

      await app.setOnline(true);
      await app.tapRefresh();
      expect(app.view()).toMatchObject(COMPLETE_VIEW);

      await app.comeBackAfter(9 * HOUR);
      await restartOffline(app);
      expect(app.view()).toMatchObject({ ...COMPLETE_VIEW, checkedAt: Date.now() });
      expect(getSavedNames(app)).toEqual(['Bern']);
      await app.uninstall();
    });
    return fc.assert(property, { numRuns: 20, endOnFailure: true });
  }

  test('after the file is truncated', () =>
    expectRecovery(fc.nat(), (disk, length) => {
      const bytes = disk.readFile('cache.db');
      disk.writeFile('cache.db', bytes.slice(0, length % bytes.length));
    }));

  test('after bytes are overwritten', () => {
    const anyOverwrite = fc.record({
      index: fc.nat(),
      length: fc.constantFrom(1, 1, 8, 4096),
      value: fc.nat(255),
    });
    return expectRecovery(anyOverwrite, (disk, { index, length, value }) => {
      const bytes = disk.readFile('cache.db');
      const userVersion = bytes.slice(USER_VERSION_OFFSET, USER_VERSION_OFFSET + 4);
      // Most of the file is zero padding.
      const usedOffsets = Array.from(bytes.keys()).filter((offset) => bytes[offset] !== 0);
      const startOffset = usedOffsets[index % usedOffsets.length];
      bytes.fill(value, startOffset, startOffset + length);
      // A raised version is indistinguishable from a newer release, which is tested below.
      bytes.set(userVersion, USER_VERSION_OFFSET);
      disk.writeFile('cache.db', bytes);
    });
  });

  test('after bits of its blobs are flipped or dropped', () => {
    const anyChange = fc.record({
      index: fc.nat(),
      mask: fc.integer({ min: 1, max: 255 }),
      droppedBytes: fc.constantFrom(0, 0, 3, 24),
    });
    return expectRecovery(anyChange, (disk, { index, mask, droppedBytes }) => {
      for (const { rowid, block } of disk.query(
        'cache.db',
        'SELECT rowid, block FROM units WHERE block NOT NULL',
      )) {
        block[index % block.length] ^= mask;
        disk.query('cache.db', 'UPDATE units SET block = ? WHERE rowid = ?', [
          block.slice(droppedBytes),
          rowid,
        ]);
      }
    });
  });

  test('after a column is set to invalid values', () => {
    const anyColumn = fc.constantFrom(
      'batches.id',
      'batches.fetched_at',
      'batches.feed',
      'batches.absent',
      'batches.newest_at',
      'units.day',
      'units.block',
      'units.batch_id',
      'units.live_batch_id',
    );
    const anyExpression = fc.constantFrom(
      "'text'",
      "x'00ff'",
      '1e300',
      '-rowid',
      '9e18 + rowid * 4096',
    );
    return expectRecovery(
      fc.tuple(anyColumn, anyExpression),
      (disk, [qualifiedColumn, expression]) => {
        const [table, column] = qualifiedColumn.split('.');
        // SQLite accepts only integers in an INTEGER PRIMARY KEY.
        fc.pre(column !== 'id' || expression.includes('rowid'));
        disk.runScript('cache.db', `UPDATE OR IGNORE ${table} SET ${column} = ${expression}`);
      },
    );
  });
});

test('a corrupt places database is reported and not overwritten', async () => {
  const app = await openPopulatedApp();
  app.disk.writeFile('places.db', app.disk.readFile('places.db').fill(7, 0, 16));

  await app.open(BERN);

  expect(app.places.getState().status).toBe('unavailable');
  expect(await app.places.save(HALLS_GAP)).toBe('unavailable');
  expect(app.view()).toMatchObject(COMPLETE_VIEW);
  expect(() => app.disk.query('places.db', 'PRAGMA user_version')).toThrow('not a database');
});
