import {getCost, getDuration, type TourNode} from '../tourNode';
import {updatePairBounds} from './pairBounds';
import {shouldSkipPosition} from './skipPosition';
import {clampToWindow, getExcess, getRemainingWarp} from './timeWarp';
import {getDetour, insertAfter, propagateChange, type Tour} from './tour';

/** The cheapest positions found so far. With both after the same node, the delivery directly follows the pickup. */
interface PairInsertion {
  pickup: TourNode;
  delivery: TourNode;
  beforePickup: TourNode;
  beforeDelivery: TourNode;
  cost: number;
}

/** Tries the pickup after `beforePickup` with each position of the delivery that can still improve `best`. */
function scanDeliveryPositions({end, warpPenalty}: Tour, beforePickup: TourNode, best: PairInsertion): void {
  const {pickup, delivery} = best;
  const {next} = beforePickup;
  const pickupDetour = getDetour(beforePickup, pickup);
  let beforeDelivery = beforePickup;
  let detour = pickupDetour + getCost(pickup, delivery) + getCost(delivery, next) - getCost(pickup, next);
  // The last node that the vehicle serves before the delivery: first the pickup, then each `beforeDelivery`.
  let served = pickup;
  let arrivalTime = beforePickup.earliestTime + getDuration(beforePickup, pickup);
  let addedWarp = beforePickup.prefixWarp - end.prefixWarp;

  for (;;) {
    const time = clampToWindow(served, arrivalTime);
    addedWarp += getExcess(arrivalTime, time);
    if (detour < best.cost) {
      const remainingWarp = getRemainingWarp(
        delivery,
        time + getDuration(served, delivery),
        beforeDelivery.next,
      );
      const cost = detour + warpPenalty * (addedWarp + remainingWarp);
      if (cost < best.cost) {
        best.cost = cost;
        best.beforePickup = beforePickup;
        best.beforeDelivery = beforeDelivery;
      }
    }

    beforeDelivery = beforeDelivery.next;
    const minDetour = pickupDetour + beforeDelivery.minDeliveryDetour;
    if (minDetour + warpPenalty * getExcess(addedWarp, 0) >= best.cost) return;
    detour = pickupDetour + getDetour(beforeDelivery, delivery);
    arrivalTime = time + getDuration(served, beforeDelivery);
    served = beforeDelivery;
  }
}

/** Inserts a pickup and its delivery at their cheapest positions. Bounds exclude most of the n² combinations. */
export function insertPair(tour: Tour, pickup: TourNode, delivery: TourNode): void {
  const likeliestNode = updatePairBounds(tour, pickup, delivery);
  const best = {pickup, delivery, beforePickup: likeliestNode, beforeDelivery: likeliestNode, cost: Infinity};

  if (!shouldSkipPosition(tour)) scanDeliveryPositions(tour, likeliestNode, best);
  for (let node = tour.start; node !== tour.end; node = node.next) {
    if (node.pairLowerBound < best.cost && node !== likeliestNode && !shouldSkipPosition(tour))
      scanDeliveryPositions(tour, node, best);
  }

  insertAfter(best.beforeDelivery, delivery);
  insertAfter(best.beforePickup, pickup);
  propagateChange(tour, pickup, delivery);
}
