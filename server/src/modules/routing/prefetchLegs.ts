import type {Itinerary} from './leg/timeline';
import {planLegs, selectSearchScope} from './planLegs';
import type {RoutingContext} from './routingContext';

const MAX_SECTION_COUNT = 4;
const SECTION_STOP_COUNT = 8;

/** Legs depend on each other, so planning is sequential. Planning sections in parallel first fills the cache. */
export async function prefetchLegs(context: RoutingContext, itinerary: Itinerary): Promise<void> {
  const {stops} = itinerary;
  const sectionCount = Math.min(MAX_SECTION_COUNT, Math.ceil(stops.length / SECTION_STOP_COUNT));
  const legCount = Math.ceil(stops.length / sectionCount);
  const planSection = (startIndex: number) =>
    planLegs(
      context,
      {...itinerary, stops: stops.slice(startIndex, startIndex + legCount + 1)},
      {scope: selectSearchScope(itinerary)},
    );
  await Promise.all(Array.from({length: sectionCount}, (_value, index) => planSection(index * legCount)));
}
