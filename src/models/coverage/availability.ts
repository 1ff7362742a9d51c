import type { Day, DayRange } from '../days';
import type { Feed } from '../fires/feeds';

/** Standard (archive) processing comes first: where both cover a day, only it is asked. */
export const PROCESSINGS = ['SP', 'NRT'] as const;
export type Processing = (typeof PROCESSINGS)[number];

/** The days that each FIRMS source holds. Outside them it answers as if there were no fires. */
export type Availability = readonly (DayRange & { feed: Feed; processing: Processing })[];

export function processingFor(sources: Availability, feed: Feed, day: Day): Processing | null {
  const holding = sources.filter((s) => s.feed === feed && s.first <= day && day <= s.last);
  return PROCESSINGS.find((wanted) => holding.some((s) => s.processing === wanted)) ?? null;
}
