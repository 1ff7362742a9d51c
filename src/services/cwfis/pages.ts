import { z } from 'zod';

import { MAX_REPLY_BYTES } from '@/constants/limits';
import { ServiceFailure } from '@/models/failure';

const MAX_PAGES = 20;

const pageSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.custom<unknown[]>(Array.isArray),
  // WFS lets a server answer "unknown".
  numberMatched: z.number().nullable().catch(null),
});

export interface Paging {
  pageSize: number;
  fetchPage(startIndex: number): Promise<{ status: number; body: string }>;
  onFeatures(features: unknown[]): Promise<void>;
}

function parsePage(body: string): z.infer<typeof pageSchema> {
  try {
    return pageSchema.parse(JSON.parse(body));
  } catch {
    // The service reports its own failures as XML, with status 200.
    throw new ServiceFailure('badReply');
  }
}

/** What no other page may share: each id and, as ids can change between requests, its two ends. */
function marksOf(features: unknown[]): unknown[] {
  const unchecked = features as ({ id?: unknown; properties?: unknown } | null)[];
  const ends = [unchecked.length, unchecked[0]?.properties, unchecked.at(-1)?.properties];
  return [JSON.stringify(ends), ...unchecked.map((feature) => feature?.id).filter(Boolean)];
}

/** Hands over every feature that a WFS query matches, a page at a time, or else fails. */
export async function readPages({ pageSize, fetchPage, onFeatures }: Paging): Promise<void> {
  const earlierMarks = new Set<unknown>();
  let promised: number | null = null;
  let received = 0;
  let characters = 0;

  for (let page = 0; page < MAX_PAGES; page++) {
    const { status, body } = await fetchPage(received);
    if (status !== 200) throw new ServiceFailure('badReply');
    characters += body.length;
    if (characters > MAX_REPLY_BYTES) break;
    const { features, numberMatched } = parsePage(body);

    // If the total moves or two pages overlap, features have slipped between the pages.
    promised ??= numberMatched;
    const marks = marksOf(features);
    if (numberMatched !== promised || marks.some((mark) => earlierMarks.has(mark))) {
      throw new ServiceFailure('badReply');
    }

    await onFeatures(features);
    received += features.length;
    if (promised === null ? features.length < pageSize : received >= promised) return;
    if (features.length === 0) throw new ServiceFailure('badReply');
    marks.forEach((mark) => earlierMarks.add(mark));
  }
  throw new ServiceFailure('tooLarge');
}
