import { type Label, type Tile, TILE_SIZE, tilesAcross } from '../tiles';
import { once } from './once';
import { countries, provinces } from './regions';
import { type Candidate, towns } from './towns';

/** Points. A town this close to a more prominent one waits for a closer zoom. */
const TOWN_SPACING = 62;
/** Names are wide and low, so towns may be this many times closer north to south. */
const SQUASH = 1.8;

const regions = once(async () => (await Promise.all([countries(), provinces()])).flat());

export async function tileLabels(tile: Tile): Promise<Label[]> {
  const across = tilesAcross(tile.zoom);
  const spacing = TOWN_SPACING / TILE_SIZE / across;
  const within = (margin: number) => (candidate: Candidate) =>
    Math.abs(candidate.x - (tile.x + 0.5) / across) <= 0.5 / across + margin &&
    Math.abs(candidate.y - (tile.y + 0.5) / across) <= 0.5 / across + margin &&
    tile.zoom >= candidate.fromZoom &&
    tile.zoom <= candidate.toZoom;

  // Towns just outside the tile take part, or a suburb would show beside the city next door.
  const rivals = towns()
    .filter(within(spacing))
    .sort((a, b) => b.label.prominence - a.label.prominence);
  const foremostAround = (town: Candidate) =>
    rivals.find(({ x, y }) => (x - town.x) ** 2 + ((y - town.y) * SQUASH) ** 2 < spacing ** 2);
  const spaced = rivals.filter((town) => foremostAround(town) === town);
  return [...(await regions()), ...spaced].filter(within(0)).map(({ label }) => label);
}
