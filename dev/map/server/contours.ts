import { PICTURE_SIZE } from '../tiles';

/** A cell's corners, clockwise. */
const CORNERS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
] as const;

/** SVG path data, by marching squares over `side` × `side` heights that span a tile edge to edge. */
export function contourPath(heights: Float32Array, side: number, interval: number): string {
  const cell = PICTURE_SIZE / (side - 1);
  let path = '';
  for (let row = 0; row < side - 1; row++) {
    for (let column = 0; column < side - 1; column++) {
      const corners = CORNERS.map(([right, down]) => ({
        x: (column + right) * cell,
        y: (row + down) * cell,
        // Plains lie at whole heights, and a contour at one would trace their noise.
        level: (heights[(row + down) * side + column + right]! - 0.5) / interval,
      }));
      const levels = corners.map(({ level }) => level);
      const lowest = Math.max(1, Math.ceil(Math.min(...levels)));
      for (let level = lowest; level <= Math.max(...levels); level++) {
        let crossings = 0;
        corners.forEach((to, index) => {
          const from = corners.at(index - 1)!;
          if (from.level < level === to.level < level) return;
          const share = (level - from.level) / (to.level - from.level);
          const [x, y] = [from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share];
          path += `${crossings++ % 2 ? ' ' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
        });
      }
    }
  }
  return path;
}
