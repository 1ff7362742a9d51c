import * as fc from 'fast-check';

import { perimeterNear, positionInside } from './proximity';
import { boxOfRings } from './rings';
import { compassPoint, distanceKm, KM_PER_DEGREE } from '../geo/position';

const ring = (...vertices) => [...vertices, vertices[0]];
const rectangle = (west, south, east, north) =>
  ring([west, south], [east, south], [east, north], [west, north]);
const perimeter = (...coordinates) => ({
  geometry: { type: 'MultiPolygon', coordinates },
  box: boxOfRings(coordinates.flat()),
  lastDate: '2026-08-01T00:00:00Z',
});

const FIRE = perimeter([rectangle(-121, 55, -119, 56), rectangle(-120.4, 55.4, -119.6, 55.6)]);

const between = (min, max) => fc.nat(1000).map((n) => min + ((max - min) * n) / 1000);

/** Star-shaped, so never self-crossing, anywhere from southern Ontario to the Arctic coast. */
const stars = fc
  .tuple(between(42, 70), fc.array(between(0.005, 0.2), { minLength: 4, maxLength: 12 }))
  .map(([lat, reaches]) => {
    const corners = reaches.map((reach, index) => {
      const angle = (index / reaches.length) * 2 * Math.PI;
      return [-120 + reach * Math.cos(angle), lat + reach * Math.sin(angle)];
    });
    return ring(...corners);
  });

describe('perimeterNear', () => {
  test.each([
    ['well within', { lat: 55.2, lon: -120 }],
    ['on the line of', { lat: 55, lon: -120 }],
    ['on a corner of', { lat: 56, lon: -119 }],
  ])('a place %s a perimeter is inside it', (_, place) => {
    expect(perimeterNear([FIRE], place, 10)).toEqual({ perimeter: FIRE, inside: true });
  });

  test('measures to an edge whose vertices are all out of reach', () => {
    const { inside, edge } = perimeterNear([FIRE], { lat: 54.95, lon: -120 }, 10);
    expect([inside, compassPoint(edge.bearingDeg)]).toEqual([false, 'N']);
    expect(edge.km).toBeCloseTo(0.05 * KM_PER_DEGREE, 3);
  });

  test('a place in a hole is outside, and measures to the rim', () => {
    const { inside, edge } = perimeterNear([FIRE], { lat: 55.42, lon: -120 }, 25);
    expect([inside, compassPoint(edge.bearingDeg)]).toEqual([false, 'S']);
    expect(edge.km).toBeCloseTo(0.02 * KM_PER_DEGREE, 3);
  });

  test('is null with nothing in the ring, even where the boxes touch', () => {
    expect(perimeterNear([], { lat: 55, lon: -120 }, 100)).toBeNull();
    expect(perimeterNear([FIRE], { lat: 54.92, lon: -121.14 }, 10)).toBeNull();
  });

  test('prefers the nearer edge to the nearer middle', () => {
    const small = perimeter([rectangle(-120.01, 54.8, -119.99, 54.81)]);
    expect(perimeterNear([small, FIRE], { lat: 54.95, lon: -120 }, 50).perimeter).toBe(FIRE);
  });

  test('looks at every part of a multi-polygon', () => {
    const two = perimeter([rectangle(-125, 55, -124, 56)], [rectangle(-121, 55, -120, 56)]);
    expect(perimeterNear([two], { lat: 55.5, lon: -120.5 }, 10).inside).toBe(true);
    const { edge } = perimeterNear([two], { lat: 55.5, lon: -121.1 }, 10);
    expect(compassPoint(edge.bearingDeg)).toBe('E');
  });

  test('inside two, names the one that burned last', () => {
    const newer = { ...FIRE, lastDate: '2026-08-03T00:00:00Z' };
    expect(perimeterNear([FIRE, newer], { lat: 55.2, lon: -120 }, 10).perimeter).toBe(newer);
  });

  test('measures across the date line, and past a repeated vertex', () => {
    const island = perimeter([ring([-179.9, 51], [-179.9, 51], [-179, 52], [-179.9, 53])]);
    const place = { lat: 52, lon: 179.9 };
    const expected = distanceKm(place, { lat: 52, lon: -179.9 });
    expect(perimeterNear([island], place, 25).edge.km).toBeCloseTo(expected, 2);
  });

  test('agrees within 25 m with a walk along the edges on the globe', () => {
    const walk = (from, to) =>
      Array.from({ length: 1000 }, (_, step) => ({
        lon: from[0] + ((to[0] - from[0]) * step) / 1000,
        lat: from[1] + ((to[1] - from[1]) * step) / 1000,
      }));
    fc.assert(
      fc.property(stars, between(-0.6, 0.6), between(-0.8, 0.8), (outline, north, east) => {
        const place = { lat: outline[0][1] + north, lon: outline[0][0] + east };
        const near = perimeterNear([perimeter([outline])], place, 100);
        fc.pre(!near.inside);
        const steps = outline.slice(1).flatMap((to, index) => walk(outline[index], to));
        const walked = Math.min(...steps.map((step) => distanceKm(place, step)));
        expect(Math.abs(near.edge.km - walked)).toBeLessThan(0.025);
      }),
      { numRuns: 40 },
    );
  });
});

describe('positionInside', () => {
  const isInside = (shape) => perimeterNear([shape], positionInside(shape), 1)?.inside;

  test('is the middle of the largest part', () => {
    const two = perimeter([rectangle(-125, 60, -124.9, 60.1)], [rectangle(-121, 59.5, -119, 60.5)]);
    expect(positionInside(two)).toEqual({ lat: expect.closeTo(60), lon: expect.closeTo(-120) });
  });

  test.each([
    ['a doughnut', FIRE],
    ['a chevron', perimeter([ring([-121, 55], [-120, 56], [-119, 55], [-120, 55.9])])],
    ['a sliver', perimeter([ring([-121, 55.00001], [-120, 55], [-119, 55.00001])])],
    ['a single point', perimeter([ring([-120, 55], [-120, 55], [-120, 55])])],
  ])('lies in %s', (_, shape) => {
    expect(isInside(shape)).toBe(true);
  });

  test('lies in any outline', () => {
    fc.assert(fc.property(stars, (outline) => expect(isInside(perimeter([outline]))).toBe(true)));
  });
});
