/** Why a service gave no usable answer. */
export type FailureReason =
  'unreachable' | 'timeout' | 'badReply' | 'tooLarge' | 'quota' | 'badKey' | 'wrongClock';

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
