/** The one FIRMS key that the stand-in accepts. NASA has never heard of it. */
export const STAND_IN_KEY = 'emberglass0sample0key00000000000';
