import {getItem, sumBy} from '@domain/arrays';
import {calculateSchedule, type DriverHours, type Schedule} from '@domain/schedule';
import {MINUTE_MS, SECOND_MS, type Instant} from '@domain/time';
import type {LegTraffic} from '../../traffic/findTrafficOnLeg';
import type {PathEdge, RoadPath} from '../path/roadPath';
import type {RequestStop} from '../schemas';

/** The times at which the vehicle passes the edges of one path, in milliseconds since the epoch. */
export interface Timeline {
  getEntryTimeMs(edge: PathEdge): number;
  getExitTimeMs(edge: PathEdge): number;
}

export interface LegClock {
  departureTimeMs: number;
  createTimeline(path: RoadPath, traffic: LegTraffic): Timeline;
}

export interface Itinerary {
  /** The start, then the stops. */
  stops: readonly RequestStop[];
  departAt: Instant;
  driverHours: DriverHours | null;
}

function scheduleLegs({stops, departAt, driverHours}: Itinerary, legDurationsS: readonly number[]): Schedule {
  const scheduleStops = legDurationsS.map((durationS, legIndex) => {
    const {serviceMin = 0, windowStart = null} = getItem(stops, legIndex + 1);
    return {legDurationMin: durationS / 60, serviceMin, windowStart, windowEnd: null};
  });
  return calculateSchedule(departAt, scheduleStops, driverHours);
}

/** Returns the clock of the leg that follows legs of `previousDurationsS`. It counts delays and breaks. */
export function createLegClock(itinerary: Itinerary, previousDurationsS: readonly number[]): LegClock {
  const previousStop = scheduleLegs(itinerary, previousDurationsS).stops.at(-1);
  const departureTimeMs = Date.parse(previousStop?.departureAt ?? itinerary.departAt);

  function listBreaks(durationS: number): Schedule['breaks'] {
    if (!itinerary.driverHours) return [];
    const {breaks} = scheduleLegs(itinerary, [...previousDurationsS, durationS]);
    return breaks.filter(({stopIndex}) => stopIndex === previousDurationsS.length);
  }

  function createTimeline(path: RoadPath, traffic: LegTraffic): Timeline {
    const breaks = listBreaks(path.durationS + traffic.delayS);

    function getTimeMs(offsetM: number, elapsedS: number): number {
      const delayMin = sumBy(traffic.hazards, hazard =>
        hazard.type === 'traffic' && hazard.offsetM < offsetM ? hazard.delayMin : 0,
      );
      const drivingMs = elapsedS * SECOND_MS + delayMin * MINUTE_MS;
      const breakMin = sumBy(breaks, ({legDrivingMin, durationMin}) =>
        legDrivingMin * MINUTE_MS <= drivingMs ? durationMin : 0,
      );
      return departureTimeMs + drivingMs + breakMin * MINUTE_MS;
    }

    return {
      getEntryTimeMs: edge => getTimeMs(edge.offsetM, edge.elapsedS),
      getExitTimeMs: edge => getTimeMs(edge.offsetM + edge.lengthM, edge.elapsedS + edge.durationS),
    };
  }

  return {departureTimeMs, createTimeline};
}
