import {getCost, type TourNode} from '../tourNode';
import {SegmentTrial} from './segmentTrial';
import {linkNodes, refreshTour, type Tour} from './tour';

/** Moves whole segments, which removal and insertion of single requests cannot do. */
export interface LocalSearch {
  tour: Tour;
  trial: SegmentTrial;
  /** The nodes whose outbound arc is new. */
  queue: TourNode[];
}

// A smaller saving could be a rounding error, and two such moves could undo each other forever.
const MIN_SAVING = 1e-6;

export function createLocalSearch(tour: Tour): LocalSearch {
  return {tour, trial: new SegmentTrial(tour), queue: []};
}

function enqueueNode({queue}: LocalSearch, node: TourNode): void {
  if (!node.isQueued) queue.push(node);
  node.isQueued = true;
}

function replaceArc(search: LocalSearch, from: TourNode, to: TourNode): void {
  linkNodes(from, to);
  enqueueNode(search, from);
}

/** The 2-opt move: reverses the stops after `before` up to `last`, if that improves the tour. */
function tryReverseSegment(search: LocalSearch, before: TourNode, last: TourNode): boolean {
  const {tour, trial} = search;
  if (last === tour.end) return false;
  const first = before.next;
  const after = last.next;
  const addedCost = getCost(before, last) + getCost(first, after) + last.reversalCost - first.reversalCost;
  const saving = before.arcCost + last.arcCost - addedCost - MIN_SAVING;
  if (saving <= 0) return false;

  trial.beginSegment(before, after, saving);
  if (!trial.appendStops(last, first) || !trial.isImprovement()) return false;

  let successor = after;
  for (let node = first; node !== after;) {
    const {next} = node;
    linkNodes(node, successor);
    successor = node;
    node = next;
  }
  replaceArc(search, before, last);
  enqueueNode(search, last);
  enqueueNode(search, first);
  return true;
}

/** A 3-opt move: swaps the stops after `before` up to `middle` with those after `middle` up to `last`. */
function trySwapSegments(
  search: LocalSearch,
  before: TourNode,
  middle: TourNode,
  last: TourNode,
  saving: number,
): boolean {
  if (before.position >= middle.position || middle.position >= last.position) return false;
  const {trial} = search;
  const first = before.next;
  const after = last.next;

  trial.beginSegment(before, after, saving);
  if (!trial.appendStops(middle.next, last) || !trial.appendStops(first, middle) || !trial.isImprovement())
    return false;

  replaceArc(search, before, middle.next);
  replaceArc(search, last, first);
  replaceArc(search, middle, after);
  return true;
}

/**
 * A swap replaces the outbound arcs of three nodes: each takes over the successor of the next one. Given two of
 * the nodes, this looks for a third among those with which the sum of the savings stays positive.
 */
function tryCompleteSwap(search: LocalSearch, first: TourNode, second: TourNode): boolean {
  const firstSaving = first.arcCost - getCost(first, second.next);
  for (const successor of second.successorCandidates) {
    const partialSaving = firstSaving + second.arcCost - getCost(second, successor);
    if (partialSaving <= 0) return false;
    const third = successor.previous;
    const saving = partialSaving + third.arcCost - getCost(third, first.next) - MIN_SAVING;
    if (saving <= 0) continue;

    // At most one rotation of the three nodes is in tour order.
    if (trySwapSegments(search, first, second, third, saving)) return true;
    if (trySwapSegments(search, second, third, first, saving)) return true;
    if (trySwapSegments(search, third, first, second, saving)) return true;
  }
  return false;
}

/** Applies the first improving move that connects `node` with a nearer node than its successor. */
function tryShortenArc(search: LocalSearch, node: TourNode): boolean {
  for (const candidate of node.successorCandidates) {
    if (getCost(node, candidate) >= node.arcCost) return false;
    const isReversed =
      node.position < candidate.position
        ? tryReverseSegment(search, node, candidate)
        : tryReverseSegment(search, candidate, node);
    if (isReversed || tryCompleteSwap(search, node, candidate.previous)) return true;
  }
  return false;
}

/** Improves the tour around the arcs in which it differs from `previousOrder`, until no move is left. */
export function runLocalSearch(search: LocalSearch, previousOrder: readonly TourNode[]): void {
  const {tour, queue} = search;
  let previous = tour.start;
  for (const node of previousOrder) {
    if (previous.next !== node) enqueueNode(search, previous);
    previous = node;
  }
  if (previous.next !== tour.end) enqueueNode(search, previous);

  for (let node = queue.pop(); node; node = queue.pop()) {
    node.isQueued = false;
    if (tryShortenArc(search, node)) refreshTour(tour);
  }
}
