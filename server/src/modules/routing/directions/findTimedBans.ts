import {getItem, getLastItem, sumBy} from '@domain/arrays';
import type {TimedBan} from '@domain/directions';
import {DAY_MS, MINUTE_MS} from '@domain/time';
import {splitIntoRuns} from '../../../grouping';
import {getPossiblePassageSpan, type TimeSpan} from '../../driving-bans/passageSpan';
import {convertToInstant, createLocalTimeConverter, getStartOfDayMs} from '../../tolls/calendar';
import {getEdgeTimeZone, splitLocalTime} from '../leg/localTime';
import type {RouteLeg} from '../leg/routeLeg';
import {findEdgeRuns, type EdgeRun, type PathEdge} from '../path/roadPath';
import {appliesToVehicle} from '../restrictions/restriction';
import {isWithinPeriod, type TimeRule} from '../restrictions/timePeriod';
import type {RoutingProfile} from '../routingContext';

/** In local time, with an exclusive end. */
interface Interval {
  startMs: number;
  endMs: number;
}

// A longer ban is reported as ending there.
const MAX_BAN_DURATION_MS = 366 * DAY_MS;

/** Returns the parts of one day that lie within `period`. */
function listIntervalsOfDay(period: TimeRule[], country: string | null, dayMs: number): Interval[] {
  const minutes = period.flatMap(rule => rule.minuteRanges).flatMap(({start, end}) => [start, end]);
  const startTimesMs = [
    ...new Set([0, ...minutes].map(minute => dayMs + ((minute * MINUTE_MS) % DAY_MS))),
  ].sort((left, right) => left - right);
  return startTimesMs
    .map((startMs, index) => ({startMs, endMs: startTimesMs[index + 1] ?? dayMs + DAY_MS}))
    .filter(({startMs}) => isWithinPeriod(period, splitLocalTime(startMs, country)));
}

/** Returns each uninterrupted interval of `period` that overlaps the span, with its real start and end. */
function listIntervals(period: TimeRule[], country: string | null, {firstMs, lastMs}: TimeSpan): Interval[] {
  const listDay = (dayMs: number) => listIntervalsOfDay(period, country, dayMs);
  const isWholeDay = (dayMs: number) =>
    Math.abs(dayMs - firstMs) < MAX_BAN_DURATION_MS &&
    sumBy(listDay(dayMs), ({startMs, endMs}) => endMs - startMs) === DAY_MS;

  let firstDayMs = getStartOfDayMs(firstMs) - DAY_MS;
  let lastDayMs = getStartOfDayMs(lastMs) + DAY_MS;
  while (isWholeDay(firstDayMs)) firstDayMs -= DAY_MS;
  while (isWholeDay(lastDayMs)) lastDayMs += DAY_MS;

  const parts: Interval[] = [];
  for (let dayMs = firstDayMs; dayMs <= lastDayMs; dayMs += DAY_MS) parts.push(...listDay(dayMs));
  return splitIntoRuns(parts, (previous, next) => next.startMs === previous.endMs)
    .map(run => ({startMs: getItem(run, 0).startMs, endMs: getLastItem(run).endMs}))
    .filter(({startMs, endMs}) => startMs <= lastMs && endMs > firstMs);
}

function listRunBans(
  {edges, offsetM, lengthM}: EdgeRun<string>,
  period: TimeRule[],
  {timeline}: RouteLeg,
): TimedBan[] {
  const firstEdge = getItem(edges, 0);
  const timeZone = getEdgeTimeZone(firstEdge);
  const getLocalTimeMs = createLocalTimeConverter(timeZone);
  const span = getPossiblePassageSpan(
    getLocalTimeMs(timeline.getEntryTimeMs(firstEdge)),
    getLocalTimeMs(timeline.getExitTimeMs(getLastItem(edges))),
  );
  return listIntervals(period, firstEdge.country, span).map(({startMs, endMs}) => ({
    offsetM,
    lengthM,
    startsAt: convertToInstant(startMs, timeZone),
    endsAt: convertToInstant(endMs, timeZone),
    timeZone,
    nationalRule: null,
  }));
}

/** Returns the signposted bans around the planned passage. Offsets count from the start of the leg. */
export function findLegTimedBans(leg: RouteLeg, {vehicle, hazmat}: RoutingProfile): TimedBan[] {
  const accessEdges = new Set([
    leg.edges[0],
    leg.edges.at(-1),
    ...leg.accessOnlyRuns.flatMap(run => run.edges),
  ]);

  return [false, true].flatMap(isDestinationExempt => {
    const getPeriod = ({restrictions}: PathEdge) =>
      restrictions
        .filter(restriction => restriction.isDestinationExempt === isDestinationExempt)
        .filter(restriction => appliesToVehicle(restriction, vehicle, hazmat))
        .flatMap(restriction => restriction.period ?? []);
    const getPeriodKey = (edge: PathEdge) =>
      edge.restrictions.some(restriction => restriction.period) ? JSON.stringify(getPeriod(edge)) : null;

    return findEdgeRuns(leg.edges, getPeriodKey)
      .filter(run => !isDestinationExempt || !run.edges.some(edge => accessEdges.has(edge)))
      .flatMap(run => listRunBans(run, getPeriod(getItem(run.edges, 0)), leg));
  });
}
