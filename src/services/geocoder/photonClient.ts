import { SECOND } from '@/constants/time';
import { ServiceFailure } from '@/models/failure';
import type { Language } from '@/models/language';

import type { Http } from '../http';
import type { Geocoder } from './geocoder';
import { readPhotonReply } from './photonReply';

const RESULT_LIMIT = 20;
/** An overloaded Photon takes 30 s or more to fail, far longer than anyone waits for a search. */
const SEARCH_TIMEOUT = 8 * SECOND;
const REFUSALS = [403, 429, 503];

interface PhotonOptions {
  http: Http;
  origin: string;
  language: () => Language;
  /** Photon has refused phones' stock agents. A browser must set none. */
  userAgent?: string;
}

export function createPhotonClient({ http, origin, language, userAgent }: PhotonOptions): Geocoder {
  return {
    async search(text, signal) {
      const query = new URLSearchParams({
        q: text.trim(),
        limit: String(RESULT_LIMIT),
        lang: language(),
      });
      const { status, body } = await http.text(`${origin}/api?${query}`, {
        signal,
        headers: userAgent ? { 'User-Agent': userAgent } : undefined,
        idleTimeout: SEARCH_TIMEOUT,
      });
      if (REFUSALS.includes(status)) throw new ServiceFailure('quota');
      if (status !== 200) throw new ServiceFailure('badReply');
      return readPhotonReply(body);
    },
  };
}
