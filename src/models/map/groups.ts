import type { Bin } from './bins';
import { projectorOf, type Viewport } from './camera';
import { STEPS_PER_DEGREE } from '../fires/tiles';
import type { Box } from '../geo/box';
import type { Position } from '../geo/position';

/** Bins that would overlap on screen, placed at the centroid of the fullest one. */
export interface Group extends Position {
  /** Screen points. */
  x: number;
  y: number;
  count: number;
  viirs: number;
  /** The fullest first. */
  bins: Bin[];
}

/** Markers are made this many points beyond the canvas, so that a short pan shows no bare edge. */
export const OVERSCAN = 40;
const WIDENING = 1.2;
/** Keeps rounding, which differs from pan to pan, from deciding a tie. */
const ROUNDING = 1e-6;
/** More squares than any screen is wide. */
const SQUARES_PER_ROW = 1021;

/** Groups at least `spacing` points apart, and further apart if that keeps them within `budget`. */
export function groupBins(bins: Bin[], view: Viewport, spacing: number, budget: number): Group[] {
  const project = projectorOf(view);
  const steps = STEPS_PER_DEGREE;
  const [right, bottom] = [view.width + OVERSCAN, view.height + OVERSCAN];
  const placed: Group[] = [];
  bins.forEach((bin) => {
    const lat = bin.latSum / bin.count / steps;
    const lon = bin.lonSum / bin.count / steps;
    const x = project.x(lon);
    if (x < -OVERSCAN || x > right) return;
    const y = project.y(lat);
    if (y >= -OVERSCAN && y <= bottom)
      placed.push({ lat, lon, x, y, count: bin.count, viirs: bin.viirs, bins: [bin] });
  });
  // Ties go by position, so that the outcome does not depend on the order of loading.
  placed.sort((a, b) => b.count - a.count || a.lat - b.lat || a.lon - b.lon);

  for (let apart = spacing; ; apart *= WIDENING) {
    const groups = gather(placed, apart);
    if (groups.length <= budget) return groups;
  }
}

function gather(placed: Group[], apart: number): Group[] {
  const groups: Group[] = [];
  // In squares two spacings wide, all that is near a point lies in the four around it.
  const squares = new Map<number, Group[]>();
  const side = 2 * apart;
  const squareAt = (x: number, y: number) =>
    ((y / side + 4) | 0) * SQUARES_PER_ROW + ((x / side + 4) | 0);

  placed.forEach(({ lat, lon, x, y, count, viirs, bins }) => {
    const corner = squareAt(x - apart, y - apart);
    let nearest: Group | undefined;
    let shortest = apart * apart;
    for (let quarter = 0; quarter < 4; quarter++) {
      const near = squares.get(corner + (quarter >> 1) * SQUARES_PER_ROW + (quarter & 1));
      for (let index = 0; near && index < near.length; index++) {
        const group = near[index]!;
        const squared = (group.x - x) * (group.x - x) + (group.y - y) * (group.y - y);
        if (squared >= shortest) continue;
        nearest = group;
        shortest = squared - ROUNDING;
      }
    }
    if (nearest) {
      nearest.count += count;
      nearest.viirs += viirs;
      nearest.bins.push(bins[0]!);
      return;
    }
    const group = { lat, lon, x, y, count, viirs, bins: [bins[0]!] };
    const square = squareAt(x, y);
    groups.push(group);
    squares.set(square, (squares.get(square) ?? []).concat(group));
  });
  return groups;
}

export function boxOfGroup({ bins }: Group): Box {
  const steps = STEPS_PER_DEGREE;
  const turn = 360 * steps;
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  bins.forEach((bin) => {
    const binWest = bin.west - turn * Math.round((bin.west - bins[0]!.west) / turn);
    if (binWest < west) west = binWest;
    if (bin.south < south) south = bin.south;
    if (binWest + bin.side > east) east = binWest + bin.side;
    if (bin.south + bin.side > north) north = bin.south + bin.side;
  });
  return { west: west / steps, south: south / steps, east: east / steps, north: north / steps };
}
