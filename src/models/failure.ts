/** Why a service gave no usable answer, the most telling first. */
export const FAILURE_REASONS = [
  'quota',
  'badKey',
  'wrongClock',
  'outage',
  'tooLarge',
  'timeout',
  'unreachable',
  'badReply',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** Carries a reason and nothing else: a request's address holds the FIRMS key. */
export class ServiceFailure extends Error {
  constructor(readonly reason: FailureReason) {
    super(reason);
    this.name = 'ServiceFailure';
  }
}

export function reasonOf(error: unknown): FailureReason {
  return error instanceof ServiceFailure ? error.reason : 'badReply';
}
