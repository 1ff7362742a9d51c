import { parse } from 'papaparse';

import { type Availability, PROCESSINGS } from '@/models/coverage/availability';
import { parseDay } from '@/models/days';
import { FEEDS, LIVE_FEEDS } from '@/models/fires/feeds';

import { sourceName } from './paths';
import { refusalOf } from './refusal';

type Row = Partial<Record<'data_id' | 'min_date' | 'max_date', string>>;

/** A source missing from this table is taken not to have flown, so a damaged table is refused. */
export function readAvailability(body: string): Availability {
  const rows = parse<Row>(body, { header: true, delimiter: ',' }).data;
  const availability = FEEDS.flatMap((feed) =>
    PROCESSINGS.flatMap((processing) => {
      const row = rows.find(({ data_id }) => data_id === sourceName(feed, processing));
      if (!row) return [];
      const [first, last] = [parseDay(row.min_date ?? ''), parseDay(row.max_date ?? '')];
      if (first === null || last === null) throw refusalOf(body);
      return { feed, processing, first, last };
    }),
  );
  const isListed = (feed: string) => availability.some((source) => source.feed === feed);
  if (!LIVE_FEEDS.every(isListed)) throw refusalOf(body);
  return availability;
}
