import type { Fetch } from '@/services/http';

import type { Recordings } from './context';
import { type Fault, faultyReply } from './faults';
import { inProcessFetch } from './inProcessFetch';
import { errorPage, type Reply } from './reply';
import { resolve } from './routes';

export type { Fault, Reply };

interface StandInOptions {
  /** The one FIRMS key that is accepted. */
  mapKey: string;
  now?: () => number;
  /** Scales the number of fires. At 0, a few near Jasper, Yosemite and the Grampians remain. */
  density?: number;
}

/** NASA FIRMS, CWFIS and Photon, answering in their own wire forms about a made-up world. */
export interface StandIns {
  answer(url: string): Reply;
  /** The path and query of every request, in order. */
  requests: string[];
  /** Faults last until the next call. The first that matches a request strikes it. */
  setFaults(faults: Fault[]): void;
  /** Serves recorded FIRMS rows, and no Canadian layers, until called with null. */
  replay(files: Recordings | null): void;
  fetch: Fetch;
}

export function createStandIns(options: StandInOptions): StandIns {
  const { mapKey, now = () => Date.now(), density = 1 } = options;
  const requests: string[] = [];
  let faults: Fault[] = [];
  let recordings: Recordings | null = null;

  function answer(address: string): Reply {
    const { url, route } = resolve(address);
    requests.push(url.pathname + url.search);
    if (!route) return errorPage(404);

    const time = now();
    const sound = () => route.answer(url, { mapKey, now: time, density, recordings });
    const fault = faults.find(({ match = '' }) => address.includes(match));
    const reply = fault ? faultyReply(fault, sound, route) : sound();
    return { ...reply, headers: { ...reply.headers, date: new Date(time).toUTCString() } };
  }

  return {
    answer,
    requests,
    setFaults: (next) => void (faults = next),
    replay: (files) => void (recordings = files),
    fetch: inProcessFetch(answer),
  };
}
