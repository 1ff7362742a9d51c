import { HOUR } from '@/constants/time';
import { ServiceFailure } from '@/models/failure';

import { finish } from '../breathe';
import type { Http, ReplyHead } from '../http';
import { readAvailability } from './availabilityReader';
import { createCsvReader } from './csvReader';
import type { FireSource } from './fireSource';
import { availabilityPath, detectionsPath, keyStatusPath } from './paths';
import { refusalOf } from './refusal';

const MAX_CLOCK_ERROR = 6 * HOUR;

interface FirmsOptions {
  http: Http;
  origin: string;
  clock: () => number;
}

export function createFirmsClient({ http, origin, clock }: FirmsOptions): FireSource {
  function vet({ status, headers }: ReplyHead, askedAt: number): void {
    if (status !== 200) throw new ServiceFailure('badReply');
    // A wrong clock names the wrong days, and a day in the future looks exactly like "no fires".
    const clockError = Math.abs(Date.parse(headers.get('date') ?? '') - askedAt);
    if (clockError > MAX_CLOCK_ERROR) throw new ServiceFailure('wrongClock');
  }

  return {
    async detections(request, signal) {
      const askedAt = clock();
      const reader = createCsvReader(request.feed);
      const url = origin + detectionsPath(request, askedAt);
      const head = await http.stream(url, (text) => finish(reader.read(text), signal), { signal });
      // The body is judged first, since it says why a request was refused.
      const reply = await finish(reader.end(), signal);
      vet(head, askedAt);
      return reply;
    },

    async availability(mapKey, signal) {
      const reply = await http.text(origin + availabilityPath(mapKey), { signal });
      const availability = readAvailability(reply.body);
      vet(reply, clock());
      return availability;
    },

    async checkKey(mapKey) {
      const { body } = await http.text(origin + keyStatusPath(mapKey));
      if (body.includes('"transaction_limit"')) return;
      // Here, unlike elsewhere, "invalid or over the limit" means the key.
      throw /map_key is invalid/i.test(body) ? new ServiceFailure('badKey') : refusalOf(body);
    },
  };
}
