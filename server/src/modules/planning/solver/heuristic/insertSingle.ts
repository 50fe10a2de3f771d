import type {TourNode} from '../tourNode';
import {shouldSkipPosition} from './skipPosition';
import {getWarpAfterInsertion} from './timeWarp';
import {getDetour, insertAfter, propagateChange, type Tour} from './tour';

/** Inserts a stop that has no pair at its cheapest position. Its goods, if any, are on board up to there. */
export function insertSingle(tour: Tour, node: TourNode): void {
  const {start, end, hasWindows, warpPenalty} = tour;
  const maxLoad = tour.capacity + node.demand;
  let bestCost = Infinity;
  let bestPrevious = start;

  for (let previous = start; previous !== end && previous.load <= maxLoad; previous = previous.next) {
    let cost = getDetour(previous, node);
    if (cost >= bestCost) continue;
    if (hasWindows) cost += warpPenalty * (getWarpAfterInsertion(previous, node) - end.prefixWarp);
    if (cost >= bestCost || shouldSkipPosition(tour)) continue;
    bestCost = cost;
    bestPrevious = previous;
  }

  insertAfter(bestPrevious, node);
  propagateChange(tour, node, node);
}
