import {expect, it} from 'vitest';
import {startTimeBudget} from '../../src/modules/planning/timeBudget';

/** Returns whether a round for 20 stops starts at each of `timesMs`. */
function startRounds(timesMs, hasFeasibleTour) {
  const readingsMs = [0, ...timesMs];
  const budget = startTimeBudget({getNow: () => new Date(readingsMs.shift())}, 20);
  return timesMs.map(() => budget.startRound(hasFeasibleTour));
}

it('starts the first round however long the matrix took', () => {
  expect(startRounds([60_000], true)).toEqual([true]);
});

it('starts no round that would end after the budget', () => {
  expect(startRounds([200, 600, 1000, 1400, 1800], true)).toEqual([true, true, true, true, false]);
});

it('exceeds the budget for the first three rounds', () => {
  expect(startRounds([2000, 4000, 6000, 8000], true)).toEqual([true, true, true, false]);
});

it('searches longer while no feasible tour is known', () => {
  expect(startRounds([12_000, 24_000, 36_000, 48_000, 59_000], false)).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
});
