import {getCost, type TourNode} from '../tourNode';
import {insertPair} from './insertPair';
import {insertSingle} from './insertSingle';
import {refreshTour, type Tour} from './tour';

/** A request with a lower rank is inserted earlier. */
type Ranking = (request: TourNode, tour: Tour) => number;

function rankByWindowLength(request: TourNode): number {
  const last = request.delivery ?? request;
  return Math.min(request.windowEnd - request.windowStart, last.windowEnd - last.windowStart);
}

function rankByLongestTrip(request: TourNode, {end}: Tour): number {
  return -getCost(request, request.delivery ?? end);
}

function rankEqually(): number {
  return 1;
}

function pickRanking({random, hasWindows}: Tour): Ranking {
  const choice = random();
  if (choice < 0.25 && hasWindows) return rankByWindowLength;
  return choice > 0.85 ? rankByLongestTrip : rankEqually;
}

/** Inserts `requests` one by one, each at its cheapest position, in a partly random order. */
export function recreateTour(tour: Tour, requests: readonly TourNode[]): void {
  const getRank = pickRanking(tour);
  const rankedRequests = requests
    .map(request => ({request, rank: getRank(request, tour) * (1 + tour.random())}))
    .sort((left, right) => left.rank - right.rank);

  for (const {request} of rankedRequests) {
    if (request.delivery) insertPair(tour, request, request.delivery);
    else insertSingle(tour, request);
  }
  refreshTour(tour);
}
