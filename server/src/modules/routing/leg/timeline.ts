import {getItem, sumBy} from '@domain/arrays';
import {calculateSchedule, type DriverHours, type Schedule} from '@domain/schedule';
import {MINUTE_MS, SECOND_MS, type Instant} from '@domain/time';
import {memoizeByKey} from '../../../memoizeByKey';
import type {LegTraffic, Trip} from '../../traffic/findTrafficOnLeg';
import type {PathEdge, RoadPath} from '../path/roadPath';
import type {RequestStop} from '../schemas';

/** The times at which the vehicle passes the edges of one path, in milliseconds since the epoch. */
export interface Timeline {
  getEntryTimeMs(edge: PathEdge): number;
  getExitTimeMs(edge: PathEdge): number;
}

export interface LegClock {
  departureTimeMs: number;
  getPassageTimeMs: Trip['getPassageTimeMs'];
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

  const listBreaks = memoizeByKey((durationS: number): Schedule['breaks'] => {
    if (!itinerary.driverHours) return [];
    const {breaks} = scheduleLegs(itinerary, [...previousDurationsS, durationS]);
    return breaks.filter(({stopIndex}) => stopIndex === previousDurationsS.length);
  });

  function getPassageTimeMs(drivingS: number, durationS: number): number {
    const breakMin = sumBy(listBreaks(durationS), ({legDrivingMin, durationMin}) =>
      legDrivingMin * 60 <= drivingS ? durationMin : 0,
    );
    return departureTimeMs + drivingS * SECOND_MS + breakMin * MINUTE_MS;
  }

  function createTimeline(path: RoadPath, traffic: LegTraffic): Timeline {
    function getTimeMs(offsetM: number, elapsedS: number): number {
      const delayMin = sumBy(traffic.hazards, hazard =>
        hazard.type === 'traffic' && hazard.offsetM < offsetM ? hazard.delayMin : 0,
      );
      return getPassageTimeMs(elapsedS + delayMin * 60, path.durationS + traffic.delayS);
    }

    return {
      getEntryTimeMs: edge => getTimeMs(edge.offsetM, edge.elapsedS),
      getExitTimeMs: edge => getTimeMs(edge.offsetM + edge.lengthM, edge.elapsedS + edge.durationS),
    };
  }

  return {departureTimeMs, getPassageTimeMs, createTimeline};
}
