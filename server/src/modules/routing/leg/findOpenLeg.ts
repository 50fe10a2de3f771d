import {avoidTraffic} from '../../traffic/avoidTraffic';
import type {RoutingContext} from '../routingContext';
import {findLegalLeg} from './findLegalLeg';
import type {LegQuery} from './legRequest';
import {createTrip, type RouteLeg} from './routeLeg';

/** Returns the best leg that is legal and not closed, or null. */
export async function findOpenLeg(context: RoutingContext, query: LegQuery): Promise<RouteLeg | null> {
  const freeFlowLeg = await findLegalLeg(context, query);
  if (!freeFlowLeg) return null;

  const {leg} = await avoidTraffic(context.traffic, createTrip(context, query.clock), freeFlowLeg, options =>
    findLegalLeg(context, {
      ...query,
      costFactors: [...query.costFactors, ...options.linear_cost_factors],
      excludedLocations: options.exclude_locations,
    }),
  );
  return leg.traffic.isBlocked ? null : leg;
}
