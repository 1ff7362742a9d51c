import { ServiceFailure } from '@/models/failure';

/** FIRMS refuses in short plain text, under any status, 200 included. */
export function refusalOf(body: string): ServiceFailure {
  if (/transaction(\/time)? limit/i.test(body)) return new ServiceFailure('quota');
  return new ServiceFailure(/invalid map_key/i.test(body) ? 'badKey' : 'badReply');
}
