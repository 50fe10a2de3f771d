import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createSeededRandom} from '@domain/random';
import {convertToProblem, evaluateTour} from '../../benchmarks/optimizer/instance';
import {searchHeuristically} from '../../src/modules/planning/solver/heuristic/searchHeuristically';
import {isCapacitySufficient} from '../../src/modules/planning/solver/problem';
import {solveTour} from '../../src/modules/planning/solver/solveTour';
import {listPermutations} from './permutations';

/** Costs and durations are independent and asymmetric. Stops are pairs, goods on board and waypoints. */
function generateInstance({seed, stopCount, windowProbability}) {
  const random = createSeededRandom(seed);
  const getInteger = limit => Math.floor(random() * limit);
  const indices = [...Array(stopCount + 1).keys()];
  const generateMatrix = () => indices.map(from => indices.map(to => (from === to ? 0 : getInteger(50))));

  const stops = indices.map(index => {
    const hasWindow = random() < windowProbability;
    const windowStart = index === 0 ? 0 : getInteger(20 * stopCount);
    const windowEnd = windowStart + getInteger((index === 0 ? 100 : 25) * stopCount);
    const window = hasWindow ? {windowStart, windowEnd} : {windowStart: null, windowEnd: null};
    return {...window, serviceTime: getInteger(10), demand: 0};
  });

  const pairs = [];
  const unassignedIndices = indices.slice(1);
  const takeIndex = () => unassignedIndices.splice(getInteger(unassignedIndices.length), 1)[0];
  while (unassignedIndices.length >= 2 && random() < 1 - 2 / (stopCount + 1)) {
    const [pickup, delivery] = [takeIndex(), takeIndex()];
    stops[pickup].demand = getInteger(12);
    stops[delivery].demand = -stops[pickup].demand;
    pairs.push([pickup, delivery]);
  }
  let initialLoad = 0;
  for (const index of unassignedIndices.slice(0, 3)) {
    stops[index].demand = -getInteger(5);
    initialLoad -= stops[index].demand;
  }

  const [costs, durations] = [generateMatrix(), generateMatrix()];
  return {
    stops,
    pairs,
    costs,
    durations,
    initialLoad,
    capacity: 10 + getInteger(10),
    returnsToStart: random() < 0.5,
  };
}

const createInstanceArbitrary = (min, max) =>
  fc
    .record({
      seed: fc.noBias(fc.nat()),
      stopCount: fc.noBias(fc.integer({min, max})),
      windowProbability: fc.constantFrom(0, 0.4, 1),
    })
    .map(generateInstance);

/** Counts calls instead of time, so that results do not depend on the machine. */
function createOptions(callCount) {
  let usedCount = 0;
  return {getUsedBudget: () => usedCount++ / callCount};
}

const evaluateSolution = (instance, {stopIndices}) =>
  evaluateTour(instance, stopIndices, instance.initialLoad);

/** Infinity when no tour is feasible. */
function findMinCostByBruteForce(instance) {
  return listPermutations([...instance.stops.keys()].slice(1)).reduce(
    (minCost, stopIndices) => Math.min(minCost, evaluateSolution(instance, {stopIndices}) ?? Infinity),
    Infinity,
  );
}

const smallCases = fc.sample(createInstanceArbitrary(1, 8), 120).map(instance => ({
  instance,
  problem: convertToProblem(instance),
  minCost: findMinCostByBruteForce(instance),
}));

function expectMinCosts(cases, solve) {
  const costs = cases.map(({instance, problem}) => {
    const [best] = solve(problem, createOptions(50));
    return best ? evaluateSolution(instance, best) : Infinity;
  });
  expect(costs).toEqual(cases.map(({minCost}) => minCost));
}

it('is tested with feasible and infeasible instances of 8 stops', () => {
  const largestCases = smallCases.filter(({instance}) => instance.stops.length === 9);

  expect(new Set(largestCases.map(({minCost}) => minCost < Infinity))).toEqual(new Set([true, false]));
});

it('matches brute force up to 8 stops', () => {
  expectMinCosts(smallCases, solveTour);
});

it('matches brute force up to 8 stops with the heuristic alone', () => {
  expectMinCosts(
    smallCases.filter(({problem}) => isCapacitySufficient(problem)),
    searchHeuristically,
  );
});

it('returns only feasible tours, with their true costs in rising order', () => {
  fc.assert(
    fc.property(createInstanceArbitrary(9, 40), instance => {
      const solutions = solveTour(convertToProblem(instance), createOptions(6));

      const sortedCosts = solutions.map(({cost}) => cost).sort((left, right) => left - right);
      expect(solutions.map(solution => evaluateSolution(instance, solution))).toEqual(sortedCosts);
    }),
    {numRuns: 40},
  );
});

it('never returns a more expensive tour than the feasible one that it refines', () => {
  const problem = convertToProblem({
    ...generateInstance({seed: 1, stopCount: 40, windowProbability: 0}),
    capacity: null,
  });
  const [initial] = solveTour(problem, createOptions(40));

  const [refined] = solveTour(problem, {...createOptions(1), initialStopIndices: initial.stopIndices});

  expect(refined.cost).toBeLessThanOrEqual(initial.cost);
});
