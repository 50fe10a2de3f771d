import type {Random} from '@domain/random';
import {UNBOUNDED, type TourProblem} from '../problem';
import {createGraph, getCost, getDuration, getInboundCost, type Graph, type TourNode} from '../tourNode';
import {updateEarliestTimes, updateLatestTimes} from './timeWarp';

/** The tour that the search changes in place. It always respects precedence and capacity, but not always windows. */
export interface Tour extends Graph {
  /** The units of removal and insertion: each pair, represented by its pickup, and each stop without a pair. */
  requests: TourNode[];
  capacity: number;
  hasWindows: boolean;
  /** Valid after `refreshTour`. */
  cost: number;
  /** The cost of one unit of time warp. */
  warpPenalty: number;
  random: Random;
}

const SUCCESSOR_CANDIDATE_COUNT = 8;

function canFollow(node: TourNode, successor: TourNode): boolean {
  if (successor === node || successor === node.pickup) return false;
  return node.windowStart + getDuration(node, successor) <= successor.windowEnd;
}

export function createEmptyTour(problem: TourProblem, random: Random): Tour {
  const {start, stops, end} = createGraph(problem);
  for (const node of [start, ...stops]) {
    const nearestNodes = [...stops, end].sort((left, right) => getCost(node, left) - getCost(node, right));
    node.nearestStops = nearestNodes.filter(other => other !== end);
    node.successorCandidates = nearestNodes
      .filter(other => canFollow(node, other))
      .slice(0, SUCCESSOR_CANDIDATE_COUNT);
  }
  start.earliestTime = start.windowStart;
  end.latestTime = end.windowEnd;

  const hasWindows = problem.stops.some(stop => stop.windowEnd < UNBOUNDED);
  const requests = stops.filter(node => !node.pickup);
  const {capacity} = problem;
  const tour = {start, stops, end, requests, capacity, hasWindows, cost: 0, warpPenalty: 0, random};
  setStopOrder(tour, []);
  return tour;
}

export function linkNodes(from: TourNode, to: TourNode): void {
  from.next = to;
  to.previous = from;
  from.arcCost = getCost(from, to);
}

/** The cost of visiting `node` between `previous` and its successor. */
export function getDetour(previous: TourNode, node: TourNode): number {
  return getInboundCost(previous, node) + getCost(node, previous.next) - previous.arcCost;
}

export function insertAfter(previous: TourNode, node: TourNode): void {
  linkNodes(node, previous.next);
  linkNodes(previous, node);
}

/** Counts back from the empty vehicle at the end, so goods that start on board weigh nothing while their stop is removed. */
function updateLoads({start}: Tour, lastChanged: TourNode): void {
  for (let node = lastChanged.next; node !== start; node = node.previous)
    node.previous.load = node.load - node.demand;
}

/** Updates the loads and the schedule, which is all that the next insertion needs. */
export function propagateChange(tour: Tour, firstChanged: TourNode, lastChanged: TourNode): void {
  if (tour.capacity < UNBOUNDED) updateLoads(tour, lastChanged);
  if (!tour.hasWindows) return;
  updateEarliestTimes(firstChanged, tour.end);
  updateLatestTimes(lastChanged, tour.start);
}

/** Recalculates everything that derives from the links. */
export function refreshTour(tour: Tour): void {
  const {start, end} = tour;
  let cost = 0;
  for (let node = start; node !== end; node = node.next) {
    cost += node.arcCost;
    node.next.position = node.position + 1;
    node.next.reversalCost = node.reversalCost + getCost(node.next, node) - node.arcCost;
  }
  tour.cost = cost;
  propagateChange(tour, start.next, end.previous);
}

export function setStopOrder(tour: Tour, stopOrder: readonly TourNode[]): void {
  let previous = tour.start;
  for (const node of stopOrder) {
    linkNodes(previous, node);
    previous = node;
  }
  linkNodes(previous, tour.end);
  refreshTour(tour);
}

export function getStopOrder({start, end}: Tour): TourNode[] {
  const stopOrder = [];
  for (let node = start.next; node !== end; node = node.next) stopOrder.push(node);
  return stopOrder;
}
