import * as fc from 'fast-check';

import { HOUR } from '@/constants/time';

import { passesIn } from './passes';
import { examineRing } from './placeStatus';
import { listRing, nearestBeyond, ringByDay, summariseRing } from './ringQueries';
import { anyCrowd, NOON, selectAll } from '../../../test/support/rows';
import { distanceKm } from '../geo/position';

test('ring queries equal brute-force haversine, at the poles and the date line too', () => {
  fc.assert(
    fc.property(
      anyCrowd({ degrees: 1.5 }),
      fc.constantFrom(10, 25, 50, 100),
      fc.constantFrom(0, 0, 170),
      ({ centre, rows }, radiusKm, turn) => {
        const ring = { lat: centre.lat, lon: centre.lon - Math.sign(centre.lon) * turn, radiusKm };
        const selection = selectAll(rows);
        const distances = rows.map((row) => distanceKm(ring, row)).sort((a, b) => a - b);
        const inside = distances.filter((km) => km <= radiusKm);
        const { count, nearest } = summariseRing(selection, ring);

        expect(listRing(selection, ring).map(({ km }) => km)).toEqual(
          inside.map((km) => expect.closeTo(km, 6)),
        );
        expect(count).toBe(inside.length);
        expect((nearest ?? nearestBeyond(selection, ring))?.km ?? -1).toBeCloseTo(
          distances[0] ?? -1,
          6,
        );
      },
    ),
    { numRuns: 300 },
  );
});

const RING = { lat: 50, lon: -120, radiusKm: 25 };
const sourcesOf = (shown, others = {}) => ({
  shown: selectAll(shown),
  unfiltered: selectAll(shown),
  recent: [],
  perimeters: [],
  ...others,
});

test('a cloudy day leaves an empty ring with its older, hidden and nearby detections named', () => {
  const beyond = { lat: 51, lon: -120 };
  const recent = selectAll([{ lat: 50.1, lon: -120, at: NOON - 48 * HOUR }]);
  const findings = examineRing(
    RING,
    sourcesOf([beyond], { recent, unfiltered: selectAll([beyond, RING]) }),
  );
  expect(findings).toMatchObject({
    summary: { count: 0 },
    hidden: 1,
    earlier: 1,
    beyond: { km: expect.closeTo(111.19, 1) },
  });
  expect([...ringByDay(recent, RING).nearestKm.values()]).toEqual([expect.closeTo(11.12, 2)]);
});

test('a reprocessed pixel is not new, but a late pass from before the last look is', () => {
  const seenPasses = passesIn(selectAll([{ lat: 50.1, lon: -120 }]), RING);
  const moved = { lat: 50.1005, lon: -120.0004 };
  const newCount = (rows) => examineRing({ ...RING, seenPasses }, sourcesOf(rows)).summary.marked;
  expect(newCount([moved])).toBe(0);
  expect(newCount([moved, { ...moved, at: NOON - 2 * HOUR }, { ...moved, confidence: 80 }])).toBe(
    2,
  );
  expect(passesIn(selectAll([moved]), RING, seenPasses)).toBe(seenPasses);
});
