import {pickRandomItem, type Random} from '@domain/random';
import type {TourNode} from '../tourNode';
import {setStopOrder, type Tour} from './tour';

interface Removal {
  stopOrder: readonly TourNode[];
  targetCount: number;
  requests: TourNode[];
  random: Random;
}

const MAX_REMOVED_REQUEST_COUNT = 20;

function getRandomInteger(random: Random, limit: number): number {
  return Math.floor(random() * limit);
}

function isComplete({requests, targetCount}: Removal): boolean {
  return requests.length === targetCount;
}

function removeRequest(removal: Removal, node: TourNode): void {
  if (node.isRemoved || isComplete(removal)) return;
  const request = node.pickup ?? node;
  request.isRemoved = true;
  if (request.delivery) request.delivery.isRemoved = true;
  removal.requests.push(request);
}

function removeRandomStops(removal: Removal): void {
  while (!isComplete(removal)) removeRequest(removal, pickRandomItem(removal.random, removal.stopOrder));
}

/** Removes runs of consecutive stops around the stops that are nearest to a random one. */
function removeNearbyRuns(removal: Removal, minRunLength: number, maxRunLength: number): void {
  const {stopOrder, random} = removal;
  for (const center of pickRandomItem(random, stopOrder).nearestStops) {
    if (isComplete(removal)) return;
    if (center.isRemoved) continue;
    const runLength = minRunLength + getRandomInteger(random, maxRunLength - minRunLength + 1);
    const firstIndex = Math.max(0, stopOrder.indexOf(center) - getRandomInteger(random, runLength));
    for (const node of stopOrder.slice(firstIndex, firstIndex + runLength)) removeRequest(removal, node);
  }
}

/** Sets the tour to `stopOrder` without some requests, and returns those. */
export function ruinTour(tour: Tour, stopOrder: readonly TourNode[]): TourNode[] {
  const {random} = tour;
  const targetCount = 1 + getRandomInteger(random, Math.min(MAX_REMOVED_REQUEST_COUNT, tour.requests.length));
  const removal: Removal = {stopOrder, targetCount, requests: [], random};

  const choice = random();
  if (choice < 0.1) removeRandomStops(removal);
  else if (choice < 0.3) removeNearbyRuns(removal, 1, 1);
  else if (choice < 0.5) removeNearbyRuns(removal, targetCount, targetCount);
  else removeNearbyRuns(removal, 1, targetCount);

  setStopOrder(
    tour,
    stopOrder.filter(node => !node.isRemoved),
  );
  for (const node of stopOrder) node.isRemoved = false;
  return removal.requests;
}
