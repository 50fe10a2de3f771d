import {getCost, getInboundCost, type TourNode} from '../tourNode';
import {getWarpAfterInsertion} from './timeWarp';
import type {Tour} from './tour';

// Most of the search's time is spent in this module, where the NaN handling of Math.min and Math.max is measurable.
const getLesser = (first: number, second: number) => (first < second ? first : second);
const getGreater = (first: number, second: number) => (first > second ? first : second);

/**
 * Prices the pickup and the delivery separately after each node, in one pass from the end of the tour, and returns
 * the node with the lowest bound. The bounds assume the triangle inequality. It sets on each node:
 * - `minDeliveryDetour`: the delivery's cheapest detour from this node on, as far as the goods fit into the vehicle;
 * - `pairLowerBound`: the least that the pair can cost, with the warp penalty, if the pickup follows this node.
 */
export function updatePairBounds(tour: Tour, pickup: TourNode, delivery: TourNode): TourNode {
  const {start, end, hasWindows, warpPenalty} = tour;
  const maxLoad = tour.capacity - pickup.demand;
  const tripCost = getCost(pickup, delivery);
  const tourWarp = end.prefixWarp;
  let minDeliveryDetour = Infinity;
  let minPenalizedDeliveryDetour = Infinity;
  let minLowerBound = Infinity;
  let bestNode = end;
  end.minDeliveryDetour = end.pairLowerBound = Infinity;

  for (let next = end; next !== start; next = next.previous) {
    const node = next.previous;
    if (node.load > maxLoad) {
      node.minDeliveryDetour = node.pairLowerBound = Infinity;
      minDeliveryDetour = minPenalizedDeliveryDetour = Infinity;
      continue;
    }

    const entryCost = getInboundCost(node, pickup) - node.arcCost;
    const exitCost = getCost(delivery, next);
    const pickupDetour = entryCost + getCost(pickup, next);
    const deliveryDetour = getInboundCost(node, delivery) - node.arcCost + exitCost;
    const adjacentDetour = entryCost + tripCost + exitCost;
    let pickupPenalty = 0;
    let deliveryPenalty = 0;
    if (hasWindows) {
      pickupPenalty = warpPenalty * (getWarpAfterInsertion(node, pickup) - tourWarp);
      deliveryPenalty = warpPenalty * (getWarpAfterInsertion(node, delivery) - tourWarp);
    }

    const lowerBound = getLesser(
      adjacentDetour + getGreater(pickupPenalty, deliveryPenalty),
      pickupDetour + getGreater(minDeliveryDetour + pickupPenalty, minPenalizedDeliveryDetour),
    );
    minDeliveryDetour = getLesser(minDeliveryDetour, deliveryDetour);
    minPenalizedDeliveryDetour = getLesser(minPenalizedDeliveryDetour, deliveryDetour + deliveryPenalty);

    node.minDeliveryDetour = minDeliveryDetour;
    node.pairLowerBound = lowerBound;
    if (lowerBound < minLowerBound) {
      minLowerBound = lowerBound;
      bestNode = node;
    }
  }
  return bestNode;
}
