import { decode } from 'pluscodes';

import { combine, invalid, located } from '../outcomes';
import { pattern } from '../pattern';
import type { Query, Reading } from '../query';

const DIGIT = /[2-9CFGHJMPQRVWX]/;
const CODE = pattern('gi')`\b(${DIGIT}{2,8})(0{0,6})\+([a-z\d]{0,7})(?![a-z\d])`;
const SPACED_PLUS = pattern('gi')`(${DIGIT}{8}) ?\+ ?(?=${DIGIT}{1,3}\b|$)`;
/** The first two digits of a full code stop at 90° N and 180° E. */
const ON_EARTH = /^[2-9C][^WX]/;
const REFINEMENT = pattern('')`^${DIGIT}*$`;
/** A full code before its plus. Four figures and two letters may be a Dutch postcode. */
const BEGINNING = pattern('i')`(?:^|[ :])(?!\d+$|\d{4}[a-z]{1,2}$)[2-9]${DIGIT}{4,7}0{0,2}$`;

function readCode(match: RegExpExecArray): Query | undefined {
  const [code = '', area = '', padding = '', refinement = ''] = match.map((group) =>
    group.toUpperCase(),
  );
  const length = area.length + padding.length;
  if (length < 8) {
    // "2345+67" is a sum or a survey station.
    const isShortCode = length % 2 === 0 && code.length > 4 && /[A-Z]/.test(code);
    if (!isShortCode || padding || !REFINEMENT.test(refinement)) return undefined;
    return invalid(refinement.length < 2 ? 'incomplete' : 'needs-locality');
  }
  if (refinement.length === 1) return invalid('incomplete');

  const isWellFormed = ON_EARTH.test(area) && area.length % 2 === 0 && !(padding && refinement);
  const centre = isWellFormed && decode(code);
  if (!centre) return invalid('unreadable');
  const readings: Reading[] = [{ lat: centre.latitude, lon: centre.longitude, format: 'plusCode' }];
  return padding || refinement ? located(readings) : invalid('incomplete', readings);
}

export function readPlusCode(text: string): Query | undefined {
  const codes = text.replace(SPACED_PLUS, '$1+').matchAll(CODE);
  const outcome = combine([...codes].map(readCode));
  return outcome ?? (BEGINNING.test(text) ? invalid('incomplete') : undefined);
}
