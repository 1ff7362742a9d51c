import { readDegrees } from './degrees/readDegrees';
import { readMgrs } from './grids/readMgrs';
import { readPlusCode } from './grids/readPlusCode';
import { readUtm } from './grids/readUtm';
import { combine } from './outcomes';
import type { Query, QueryContext } from './query';

/** Reads normalised text in every notation. Undefined when it holds no trace of a position. */
export function readCoordinates(text: string, context: QueryContext): Query | undefined {
  return combine([
    readPlusCode(text),
    readMgrs(text),
    readUtm(text, context),
    readDegrees(text, context),
  ]);
}
