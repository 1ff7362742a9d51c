import type { QueryProblem } from '../query';
import { degreesOf, type Angle } from './angle';
import { meaningOfO } from './vocabulary';

export interface Direction {
  /** 1 for north or east, -1 for south or west; both, likelier first, if the text leaves it open. */
  signs: number[];
  /** Positive only because nothing says otherwise. */
  isAssumed?: boolean;
  problem?: QueryProblem;
}

export function directionOf(angle: Angle, partner: Angle, language: string): Direction {
  const { sign } = degreesOf(angle);
  if (!angle.hemisphere) {
    if (sign === 'dash') return { signs: angle.start > partner.start ? [-1, 1] : [1, -1] };
    if (sign) return { signs: [sign === 'minus' ? -1 : 1] };
    // "52.8N 118.2" lacks its last letter, whereas "52.8, 118.2W" needs no other.
    const lacksLetter = partner.hemisphere === 'N' || partner.hemisphere === 'E';
    return lacksLetter ? { signs: [1, -1] } : { signs: [1], isAssumed: true };
  }

  const hemisphere = angle.hemisphere === 'O' ? meaningOfO(language) : angle.hemisphere;
  if (!hemisphere) {
    return sign === 'minus' ? { signs: [-1] } : { signs: [-1, 1], problem: 'ambiguous-o' };
  }
  const byLetter = hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return sign === (byLetter < 0 ? 'plus' : 'minus')
    ? { signs: [byLetter, -byLetter], problem: 'sign-conflict' }
    : { signs: [byLetter] };
}
