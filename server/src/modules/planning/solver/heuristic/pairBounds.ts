import {getCost, type TourNode} from '../tourNode';
import {getWarpAfterInsertion} from './timeWarp';
import {getDetour, type Tour} from './tour';

/** The cost of visiting `pickup` and directly afterwards `delivery` between `previous` and its successor. */
export function getAdjacentDetour(previous: TourNode, pickup: TourNode, delivery: TourNode): number {
  return (
    getCost(previous, pickup) +
    getCost(pickup, delivery) +
    getCost(delivery, previous.next) -
    previous.arcCost
  );
}

/**
 * Prices the pickup and the delivery separately after each node, in one pass from the end of the tour, and returns
 * the node with the lowest bound. The bounds assume the triangle inequality. It sets on each node:
 * - `pickupDetour` and `deliveryDetour`;
 * - `minDeliveryDetour`: the lowest `deliveryDetour` from this node on, as far as the goods fit into the vehicle;
 * - `pairLowerBound`: the least that the pair can cost, with the warp penalty, if the pickup follows this node.
 */
export function updatePairBounds(tour: Tour, pickup: TourNode, delivery: TourNode): TourNode {
  const {start, end, hasWindows, warpPenalty} = tour;
  const maxLoad = tour.capacity - pickup.demand;
  let minPenalizedDeliveryDetour = Infinity;
  let bestNode = end;
  end.minDeliveryDetour = end.pairLowerBound = Infinity;

  for (let next = end; next !== start; next = next.previous) {
    const node = next.previous;
    if (node.load > maxLoad) {
      node.minDeliveryDetour = node.pairLowerBound = minPenalizedDeliveryDetour = Infinity;
      continue;
    }

    const pickupPenalty = hasWindows
      ? warpPenalty * (getWarpAfterInsertion(node, pickup) - end.prefixWarp)
      : 0;
    const deliveryPenalty = hasWindows
      ? warpPenalty * (getWarpAfterInsertion(node, delivery) - end.prefixWarp)
      : 0;
    node.pickupDetour = getDetour(node, pickup);
    node.deliveryDetour = getDetour(node, delivery);

    const adjacentBound =
      getAdjacentDetour(node, pickup, delivery) + Math.max(pickupPenalty, deliveryPenalty);
    const separateBound =
      node.pickupDetour + Math.max(next.minDeliveryDetour + pickupPenalty, minPenalizedDeliveryDetour);
    node.pairLowerBound = Math.min(adjacentBound, separateBound);
    if (node.pairLowerBound < bestNode.pairLowerBound) bestNode = node;

    node.minDeliveryDetour = Math.min(next.minDeliveryDetour, node.deliveryDetour);
    minPenalizedDeliveryDetour = Math.min(minPenalizedDeliveryDetour, node.deliveryDetour + deliveryPenalty);
  }
  return bestNode;
}
