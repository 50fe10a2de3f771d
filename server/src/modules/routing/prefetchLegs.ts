import type {Itinerary} from './leg/timeline';
import {planLegs, selectSearchScope} from './planLegs';
import type {RoutingContext} from './routingContext';

export const MAX_SEQUENTIAL_STOP_COUNT = 25;
const PARALLEL_SECTION_COUNT = 4;

/** Legs depend on each other, so planning is sequential. Planning sections in parallel first fills the cache. */
export async function prefetchLegs(context: RoutingContext, itinerary: Itinerary): Promise<void> {
  const {stops} = itinerary;
  if (stops.length <= MAX_SEQUENTIAL_STOP_COUNT) return;

  const legCount = Math.ceil(stops.length / PARALLEL_SECTION_COUNT);
  const planSection = (startIndex: number) =>
    planLegs(
      context,
      {...itinerary, stops: stops.slice(startIndex, startIndex + legCount + 1)},
      {scope: selectSearchScope(itinerary)},
    );
  await Promise.all(
    Array.from({length: PARALLEL_SECTION_COUNT}, (_value, index) => planSection(index * legCount)),
  );
}
