import {createIntegerRange, getItem, sumBy} from '@domain/arrays';
import {getInitialLoad, type Solution, type TourProblem} from './problem';
import {addSolution, getAdmissionCost} from './solutionList';
import {createGraph, getCost, getDuration, type TourNode} from './tourNode';

/** The state of the vehicle when service starts at `node`. */
interface PartialTour {
  node: TourNode;
  time: number;
  load: number;
  cost: number;
  /** A lower bound on the cost of the rest: every unvisited node is entered by its cheapest arc. */
  minRemainingCost: number;
}

/** Returns the cheapest feasible tours by branch and bound. The time grows factorially with the stop count. */
export function searchExactly(problem: TourProblem): Solution[] {
  const {start, stops, end} = createGraph(problem);
  const indices = createIntegerRange({min: 0, max: stops.length});
  const minEntryCosts = indices.map(to =>
    Math.min(...problem.costs.filter((_row, from) => from !== to).map(row => getItem(row, to))),
  );
  const isVisited = indices.map(() => false);
  const stopIndices: number[] = [];
  const solutions: Solution[] = [];

  function visitNode(tour: PartialTour, node: TourNode): void {
    const time = Math.max(tour.time + getDuration(tour.node, node), node.windowStart);
    const load = tour.load + node.demand;
    const cost = tour.cost + getCost(tour.node, node);
    const minRemainingCost = tour.minRemainingCost - getItem(minEntryCosts, node.index);
    if (time > node.windowEnd || load > problem.capacity) return;
    if (cost + minRemainingCost >= getAdmissionCost(solutions)) return;
    if (node === end) return addSolution(solutions, {stopIndices: [...stopIndices], cost});

    isVisited[node.index] = true;
    stopIndices.push(node.index);
    extendTour({node, time, load, cost, minRemainingCost});
    stopIndices.pop();
    isVisited[node.index] = false;
  }

  function extendTour(tour: PartialTour): void {
    if (stopIndices.length === stops.length) return visitNode(tour, end);
    for (const node of stops) {
      if (!isVisited[node.index] && (!node.pickup || isVisited[node.pickup.index])) visitNode(tour, node);
    }
  }

  const minRemainingCost = sumBy(minEntryCosts, cost => cost);
  extendTour({
    node: start,
    time: start.windowStart,
    load: getInitialLoad(problem),
    cost: 0,
    minRemainingCost,
  });
  return solutions;
}
