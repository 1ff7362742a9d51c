import type { URL } from 'node:url';

import { exceptionReport, WfsException } from './exception';
import { HOTSPOTS } from './hotspots';
import type { Layer, Projection, Row } from './layer';
import { PERIMETERS } from './perimeters';
import { inDegrees, inMetres } from './projections';
import { columnOf, filterOf, orderOf } from './query';
import type { Context } from '../context';
import { jsonReply, type Reply } from '../reply';

/** By lower-case name, since WFS ignores the case of names. */
type Parameters = Partial<Record<string, string>>;

const REQUIRED = {
  service: 'WFS',
  version: '2.0.0',
  request: 'GetFeature',
  outputformat: 'application/json',
};

export function answerWfs({ searchParams }: URL, context: Context): Reply {
  const entries = Array.from(searchParams, ([name, value]) => [name.toLowerCase(), value] as const);
  try {
    return jsonReply(getFeature(Object.fromEntries(entries), context));
  } catch (error) {
    if (error instanceof WfsException) return exceptionReport(error.message);
    throw error;
  }
}

function getFeature(parameters: Parameters, context: Context) {
  vet(parameters);
  const { typenames, cql_filter, sortby, propertyname, srsname, startindex, count } = parameters;
  const layer = [HOTSPOTS, PERIMETERS].find(({ name }) => typenames === `public:${name}`);
  if (!layer) throw new WfsException(`Feature type ${typenames} unknown`);

  const names = propertyname?.split(',') ?? ['geometry', ...layer.columns];
  const columns = names.filter((name) => name !== 'geometry').map((name) => columnOf(layer, name));
  const project = names.includes('geometry') ? (srsname ? inDegrees : inMetres) : null;
  const filter = filterOf(layer, cql_filter);
  const order = orderOf(layer, sortby);

  const matched = context.recordings ? [] : layer.rows(context).filter(filter).sort(order);
  const page = matched.slice(Number(startindex ?? 0)).slice(0, Number(count ?? Infinity));
  const crsName = `urn:ogc:def:crs:EPSG::${srsname ? 4326 : 3978}`;
  return {
    type: 'FeatureCollection',
    features: page.map((row) => featureOf(row, layer, columns, project)),
    totalFeatures: matched.length,
    numberMatched: matched.length,
    numberReturned: page.length,
    timeStamp: new Date(context.now).toISOString(),
    crs: project && page.length > 0 ? { type: 'name', properties: { name: crsName } } : null,
  };
}

function vet(parameters: Parameters): void {
  const { srsname = 'EPSG:4326', count = '0', startindex = '0', sortby, bbox } = parameters;
  for (const [name, value] of Object.entries(REQUIRED)) {
    if (parameters[name] !== value) throw new WfsException(`Expected ${name}=${value}`);
  }
  if (srsname !== 'EPSG:4326') throw new WfsException(`Unknown reference system ${srsname}`);
  if (bbox !== undefined) throw new WfsException('The box belongs in CQL_FILTER, not in bbox');
  if (![count, startindex].every((text) => /^\d+$/.test(text))) {
    throw new WfsException('count and startIndex must be whole numbers');
  }
  if (startindex !== '0' && !sortby) throw new WfsException('Paging needs a sortBy');
}

function featureOf(row: Row, layer: Layer, columns: string[], project: Projection | null) {
  return {
    type: 'Feature',
    id: `${layer.name}.${row.id}`,
    geometry: project && row.geometry(project),
    geometry_name: project ? 'geometry' : undefined,
    properties: Object.fromEntries(columns.map((column) => [column, row.properties[column]])),
  };
}
