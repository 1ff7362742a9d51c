import type { CanadaHotspot, Perimeter } from '@/models/canada/layers';
import { ServiceFailure } from '@/models/failure';
import { type Box, splitAtDateLine } from '@/models/geo/box';

import { breathe } from '../breathe';
import type { Http } from '../http';
import type { CanadaSource } from './canadaSource';
import { readHotspot, readPerimeter } from './features';
import { readPages } from './pages';

interface CwfisOptions {
  http: Http;
  /** The WFS endpoint, with no query. */
  url: string;
  hotspotsLayer: string;
  perimetersLayer: string;
}

interface Layer<Item> {
  /** `sortBy` goes beyond the date, or features of one pass could change places between pages. */
  parameters: { typeNames: string; propertyName?: string; count: number; sortBy: string };
  /** How many features to read between chances for the screen to draw. */
  slice: number;
  read(feature: unknown): Item | null;
  shouldInclude(item: Item): boolean;
}

/** The provinces, the territories and Parks Canada. The layer's `CA` is California. */
const CANADIAN_AGENCIES = new Set('AB BC MB NB NL NS NT NU ON PE QC SK YT PC'.split(' '));

const GET_FEATURE = {
  service: 'WFS',
  version: '2.0.0',
  request: 'GetFeature',
  outputFormat: 'application/json',
  // Without it, coordinates come in projected metres.
  srsName: 'EPSG:4326',
};

const toQuery = (parameters: Record<string, string | number>) =>
  Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

/** The box goes in the filter, because the service refuses `bbox=` beside one. */
const boxFilters = (box: Box) =>
  splitAtDateLine(box).map(
    ({ west, south, east, north }) =>
      `BBOX(geometry,${west},${south},${east},${north},'EPSG:4326')`,
  );

export function createCwfisClient(options: CwfisOptions): CanadaSource {
  const { http, url, hotspotsLayer, perimetersLayer } = options;

  const hotspots: Layer<CanadaHotspot> = {
    parameters: {
      typeNames: hotspotsLayer,
      propertyName: 'lat,lon,rep_date,sensor,satellite,agency,frp',
      count: 20_000,
      sortBy: 'rep_date D,lat D,lon D',
    },
    slice: 100,
    read: readHotspot,
    shouldInclude: ({ agency }) => agency !== null && CANADIAN_AGENCIES.has(agency),
  };

  const perimeters: Layer<Perimeter> = {
    parameters: { typeNames: perimetersLayer, count: 500, sortBy: 'lastdate D,firstdate D,area D' },
    slice: 1,
    read: readPerimeter,
    shouldInclude: () => true,
  };

  async function fetchLayer<Item>(layer: Layer<Item>, filters: string[], signal?: AbortSignal) {
    const byContent = new Map<string, Item>();
    let skippedCount = 0;

    async function onFeatures(features: unknown[]) {
      let malformedCount = 0;
      for (let index = 0; index < features.length; index++) {
        if (index % layer.slice === 0) await breathe();
        const item = layer.read(features[index]);
        if (!item) malformedCount++;
        // Exact duplicates come under different ids.
        else if (layer.shouldInclude(item))
          byContent.set(JSON.stringify({ ...item, id: null }), item);
      }
      if (malformedCount > 0 && malformedCount === features.length)
        throw new ServiceFailure('badReply');
      skippedCount += malformedCount;
    }

    for (const filter of filters) {
      const query = toQuery({ ...GET_FEATURE, ...layer.parameters, CQL_FILTER: filter });
      await readPages({
        pageSize: layer.parameters.count,
        fetchPage: (index) => http.text(`${url}?${query}&startIndex=${index}`, { signal }),
        onFeatures,
      });
    }
    return { items: [...byContent.values()], skippedCount };
  }

  return {
    hotspots: (box, signal) => fetchLayer(hotspots, boxFilters(box), signal),
    perimeters(box, activeSince, signal) {
      const since = new Date(activeSince).toISOString().replace(/\.\d+Z$/, 'Z');
      const filters = boxFilters(box).map((inBox) => `${inBox} AND lastdate >= '${since}'`);
      return fetchLayer(perimeters, filters, signal);
    },
  };
}
