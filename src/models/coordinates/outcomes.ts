import type { Query, QueryContext, QueryProblem, Reading } from './query';
import { distanceKm } from '../geo/position';

/** One spot written twice, say to the second and in decimals, differs by less than this. */
const SAME_SPOT_KM = 0.03;
const MAX_READINGS = 10;

function distinct(readings: Reading[]): Reading[] {
  const kept: Reading[] = [];
  for (const reading of readings) {
    if (kept.length === MAX_READINGS) break;
    if (kept.every((other) => distanceKm(other, reading) > SAME_SPOT_KM)) kept.push(reading);
  }
  return kept;
}

export function located(readings: Reading[]): Query {
  return { kind: 'position', readings: distinct(readings) };
}

export function invalid(problem: QueryProblem, suggestions: Reading[] = []): Query {
  return { kind: 'invalid', problem, suggestions: distinct(suggestions) };
}

export function readingsOf(query: Query | undefined): Reading[] {
  return query?.kind === 'position' ? query.readings : [];
}

/** For readings that the text supports equally well. */
export function homeFirst(readings: Reading[], { isNearHome }: QueryContext): Reading[] {
  const near = readings.filter((reading) => isNearHome(reading));
  return [...near, ...readings.filter((reading) => !near.includes(reading))];
}

/** Every position found in the parts of a text or, failing that, the first definite answer. */
export function combine(outcomes: (Query | undefined)[]): Query | undefined {
  const readings = outcomes.flatMap(readingsOf);
  if (readings.length > 0) return located(readings);
  const answers = outcomes.filter((outcome) => outcome !== undefined);
  const isDefinite = (answer: Query) =>
    answer.kind !== 'invalid' || answer.problem !== 'incomplete';
  return answers.find(isDefinite) ?? answers[0];
}
