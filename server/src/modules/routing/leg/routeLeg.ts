import {findTrafficOnLeg, type LegTraffic, type Trip} from '../../traffic/findTrafficOnLeg';
import type {RoadPath} from '../path/roadPath';
import type {RoadSegment} from '../roadSegment';
import type {RoutingContext} from '../routingContext';
import type {LegClock, Timeline} from './timeline';
import {verifyPath, type Verification} from './verifyPath';

/** A path at a specific time. */
export interface RouteLeg extends RoadPath, Verification {
  traffic: LegTraffic;
  timeline: Timeline;
}

export function createTrip({vehicle, hazmat}: RoutingContext, {getPassageTimeMs}: LegClock): Trip {
  return {vehicle, hasHazmat: hazmat.hasHazmat, getPassageTimeMs};
}

export function createRouteLeg(context: RoutingContext, path: RoadPath, clock: LegClock): RouteLeg {
  const traffic = findTrafficOnLeg(context.traffic, createTrip(context, clock), path);
  const timeline = clock.createTimeline(path, traffic);
  return {...path, ...verifyPath(path, context, timeline), traffic, timeline};
}

export function getLegDurationS(leg: RouteLeg): number {
  return leg.durationS + leg.traffic.delayS;
}

export function getRoadSegments({edges, timeline}: RouteLeg, legOffsetM: number): RoadSegment[] {
  return edges.map(edge => {
    const {offsetM, lengthM, start, end, country, roadClass, isFerry, name, tags} = edge;
    const passageTimeMs = timeline.getEntryTimeMs(edge);
    return {
      offsetM: legOffsetM + offsetM,
      lengthM,
      start,
      end,
      passageTimeMs,
      country,
      roadClass,
      isFerry,
      name,
      tags,
    };
  });
}
