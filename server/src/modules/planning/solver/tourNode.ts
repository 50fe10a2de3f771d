import {createIntegerRange, getItem} from '@domain/arrays';
import {UNBOUNDED, type TourProblem} from './problem';

/**
 * A stop or one end of the tour. The heuristic search changes a tour many thousand times a second, so it keeps
 * its state in these fields instead of allocating it.
 */
export class TourNode {
  // The problem.
  readonly index: number = 0;
  readonly windowStart: number = 0;
  readonly windowEnd: number = 0;
  readonly demand: number = 0;
  readonly outboundCosts: Float64Array;
  /** Each includes the service time at this node. */
  readonly outboundDurations: Float64Array;
  /** Copies of the other nodes' outbound values, so that the scan for a position reads only this node's arrays. */
  readonly inboundCosts: Float64Array;
  readonly inboundDurations: Float64Array;
  pickup: TourNode | null = null;
  delivery: TourNode | null = null;
  /** Every stop, by rising cost from this node. */
  nearestStops: TourNode[] = [];
  /** The nearest nodes that can directly follow this one. */
  successorCandidates: TourNode[] = [];

  // The current tour, a doubly linked list: see tour.ts.
  previous: TourNode = this;
  next: TourNode = this;
  position = 0;
  /** On departure. */
  load = 0;
  /** Of the arc to `next`. */
  arcCost = 0;
  /** The extra cost of driving from this node back to the start, against the tour. */
  reversalCost = 0;

  // Its schedule: see timeWarp.ts.
  earliestTime = 0;
  latestTime = UNBOUNDED;
  prefixWarp = 0;
  suffixWarp = 0;

  // The costs of inserting one pair after this node: see pairBounds.ts.
  minDeliveryDetour = Infinity;
  pairLowerBound = Infinity;

  isRemoved = false;
  isQueued = false;
  /** The last `SegmentTrial` that has appended this node. */
  trialNumber = 0;

  constructor({stops, costs, durations}: TourProblem, index: number) {
    const {windowStart, windowEnd, demand, serviceTime} = getItem(stops, index);
    this.index = index;
    this.windowStart = windowStart;
    this.windowEnd = windowEnd;
    this.demand = demand;
    this.outboundCosts = new Float64Array(getItem(costs, index));
    this.outboundDurations = new Float64Array(getItem(durations, index).map(time => serviceTime + time));
    this.inboundCosts = new Float64Array(costs.map(row => getItem(row, index)));
    this.inboundDurations = new Float64Array(
      durations.map((row, from) => getItem(stops, from).serviceTime + getItem(row, index)),
    );
  }
}

export interface Graph {
  start: TourNode;
  /** `stops[n].index` is n + 1. */
  stops: TourNode[];
  end: TourNode;
}

export function createGraph(problem: TourProblem): Graph {
  const stopIndices = createIntegerRange({min: 1, max: problem.stops.length - 1});
  const stops = stopIndices.map(index => new TourNode(problem, index));
  for (const [pickupIndex, deliveryIndex] of problem.pairs) {
    const pickup = getItem(stops, pickupIndex - 1);
    const delivery = getItem(stops, deliveryIndex - 1);
    pickup.delivery = delivery;
    delivery.pickup = pickup;
  }
  return {start: new TourNode(problem, 0), stops, end: new TourNode(problem, 0)};
}

export function getCost(from: TourNode, to: TourNode): number {
  return from.outboundCosts[to.index] ?? Infinity;
}

/** From the start of service at `from` to the arrival at `to`. */
export function getDuration(from: TourNode, to: TourNode): number {
  return from.outboundDurations[to.index] ?? Infinity;
}

/** Equals `getCost`, and is faster in a loop over `from`. */
export function getInboundCost(from: TourNode, to: TourNode): number {
  return to.inboundCosts[from.index] ?? Infinity;
}

/** Equals `getDuration`, and is faster in a loop over `from`. */
export function getInboundDuration(from: TourNode, to: TourNode): number {
  return to.inboundDurations[from.index] ?? Infinity;
}
