import type { Size } from '@/models/map/camera';

export interface Spot {
  x: number;
  y: number;
}

/** A rectangle by its centre, in points on the canvas. */
export type Patch = Spot & Size;

/** A name's size, at the position that it names. */
export interface Claim extends Patch {
  /** A town's name stands beside its dot; a region's lies on it. */
  isTown: boolean;
}

export interface Placement {
  /** From the named position to the middle of the name. */
  offset: Spot;
  dot: boolean;
}

export const DOT_RADIUS = 2.25;
const BETWEEN_LABELS = 8;
const AROUND_OBSTACLES = 1;
/** From a town to its name: beside its dot, or else clear of a marker that sits on the town. */
const TOWN_GAPS = [6, 13];
const COVERED_TOWN_GAPS = [6, 13, 20, 27];
const REGION_STEPS = [0, 12, 24];

const overlap = (a: Patch, b: Patch, gap: number) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap;

const besideTown = ({ width, height }: Size, gap: number): Spot[] => [
  { x: gap + width / 2, y: 0 },
  { x: -gap - width / 2, y: 0 },
  { x: 0, y: gap + height / 2 - 2 },
  { x: 0, y: -gap - height / 2 + 2 },
];

const onRegion = (step: number): Spot[] => [
  { x: 0, y: step },
  { x: 0, y: -step },
];

/** Gives each claim, first come first served, a place clear of the obstacles and of the others. */
export function layOut(claims: Claim[], obstacles: Patch[], size: Size): (Placement | undefined)[] {
  const canvas = { x: size.width / 2, y: size.height / 2, width: size.width, height: size.height };
  const taken: Patch[] = [];
  const blocked = (patch: Patch) => obstacles.some((it) => overlap(it, patch, AROUND_OBSTACLES));
  const crowded = (patch: Patch) => taken.some((it) => overlap(it, patch, BETWEEN_LABELS));
  const cutOff = (patch: Patch) =>
    overlap(patch, canvas, 0) && Math.abs(patch.x - canvas.x) > (size.width - patch.width) / 2;

  return claims.map((claim) => {
    const dotPatch = { ...claim, width: 2 * DOT_RADIUS, height: 2 * DOT_RADIUS };
    if (claim.isTown && crowded(dotPatch)) return undefined;
    const dot = claim.isTown && !blocked(dotPatch);
    const offsets = claim.isTown
      ? (dot ? TOWN_GAPS : COVERED_TOWN_GAPS).flatMap((gap) => besideTown(claim, gap))
      : REGION_STEPS.flatMap(onRegion);
    for (const offset of offsets) {
      const patch = { ...claim, x: claim.x + offset.x, y: claim.y + offset.y };
      if (cutOff(patch) || crowded(patch) || blocked(patch)) continue;
      taken.push(patch);
      if (dot) taken.push(dotPatch);
      return { offset, dot };
    }
    return undefined;
  });
}
