import { boxesTouch } from '@/models/geo/box';

import { WfsException } from './exception';
import type { Layer, Row } from './layer';

type Filter = (row: Row) => boolean;

const BOX_CLAUSE = /^BBOX\(geometry((?:, ?-?\d+(?:\.\d+)?){4})(, ?'EPSG:4326')?\)$/;
const SINCE_CLAUSE = /^(\w+) ?>= ?'(\d{4}-\d\d-\d\d(?:T[\d:.]+Z)?)'$/;

export function columnOf(layer: Layer, name: string): string {
  if (layer.columns.includes(name)) return name;
  throw new WfsException(`Illegal property name: ${name} for feature type public:${layer.name}`);
}

/** As much CQL as the app has use for: boxes and earliest dates, joined by AND. */
export function filterOf(layer: Layer, cql: string | undefined): Filter {
  const clauses = cql?.split(/ AND /i).map((clause) => clauseOf(layer, clause.trim())) ?? [];
  return (row) => clauses.every((holds) => holds(row));
}

function clauseOf(layer: Layer, clause: string): Filter {
  const [, edges, degrees] = BOX_CLAUSE.exec(clause) ?? [];
  if (edges) {
    const [, west = 0, south = 0, east = 0, north = 0] = edges.split(',').map(Number);
    // A box with no reference system is taken as metres, and is too small to hold anything.
    return ({ box }) => degrees !== undefined && boxesTouch(box, { west, south, east, north });
  }
  const [, name = '', date = ''] = SINCE_CLAUSE.exec(clause) ?? [];
  const since = Date.parse(date);
  if (Number.isNaN(since)) throw new WfsException(`Could not parse CQL filter list: ${clause}`);
  const column = columnOf(layer, name);
  return ({ properties }) => Date.parse(String(properties[column])) >= since;
}

/** Reads a list such as `rep_date D,lat A`. */
export function orderOf(layer: Layer, sortBy: string | undefined): (a: Row, b: Row) => number {
  const keys = (sortBy?.split(',') ?? []).map((key) => {
    const [name = '', direction = 'A'] = key.trim().split(' ');
    return { column: columnOf(layer, name), sign: direction.startsWith('D') ? -1 : 1 };
  });
  return (a, b) => {
    for (const { column, sign } of keys) {
      const first = a.properties[column] ?? '';
      const second = b.properties[column] ?? '';
      if (first !== second) return first < second ? -sign : sign;
    }
    return 0;
  };
}
