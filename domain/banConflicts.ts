import {getItem} from './arrays';
import type {TimedBan} from './directions';
import type {Schedule} from './schedule';
import {formatInstant, MINUTE_MS, type Instant} from './time';

/** A ban that the vehicle would break, first at `offsetM` and `reachedAt`. */
export interface BanConflict extends Omit<TimedBan, 'lengthM'> {
  reachedAt: Instant;
}

interface Passage {
  offsetM: number;
  timeMs: number;
}

/** Driving between two stops or breaks, assumed to be at a constant speed. */
interface DrivingInterval {
  start: Passage;
  end: Passage;
}

interface Journey {
  start: Passage;
  /** One entry for each of `schedule.stops`. */
  legs: readonly {endOffsetM: number; legDurationMin: number}[];
  schedule: Schedule;
}

function listDrivingIntervals({start: journeyStart, legs, schedule}: Journey): DrivingInterval[] {
  const intervals: DrivingInterval[] = [];
  let start = journeyStart;

  function addInterval(offsetM: number, arrivalMs: number, departureMs: number): void {
    const isMoving = offsetM > start.offsetM && arrivalMs > start.timeMs;
    if (isMoving) intervals.push({start, end: {offsetM, timeMs: arrivalMs}});
    start = {offsetM, timeMs: departureMs};
  }

  legs.forEach(({endOffsetM, legDurationMin}, legIndex) => {
    const legStartOffsetM = start.offsetM;
    const legBreaks = schedule.breaks.filter(({stopIndex}) => stopIndex === legIndex);
    for (const {legDrivingMin, startsAt, durationMin} of legBreaks) {
      const offsetM = legStartOffsetM + ((endOffsetM - legStartOffsetM) * legDrivingMin) / legDurationMin;
      addInterval(offsetM, Date.parse(startsAt), Date.parse(startsAt) + durationMin * MINUTE_MS);
    }
    const {eta, departureAt} = getItem(schedule.stops, legIndex);
    addInterval(endOffsetM, Date.parse(eta), Date.parse(departureAt));
  });
  return intervals;
}

function findConflict({lengthM, ...ban}: TimedBan, {start, end}: DrivingInterval): BanConflict | null {
  const msPerMeter = (end.timeMs - start.timeMs) / (end.offsetM - start.offsetM);
  const getPassageMs = (offsetM: number) => start.timeMs + (offsetM - start.offsetM) * msPerMeter;
  const firstMs = Math.max(start.timeMs, getPassageMs(ban.offsetM), Date.parse(ban.startsAt));
  const lastMs = Math.min(end.timeMs, getPassageMs(ban.offsetM + lengthM), Date.parse(ban.endsAt));
  if (firstMs >= lastMs) return null;

  const offsetM = start.offsetM + (firstMs - start.timeMs) / msPerMeter;
  return {...ban, offsetM, reachedAt: formatInstant(Math.round(firstMs))};
}

/** True when both bans are signposted or both are of one country, and the period of `outer` includes that of `inner`. */
export function includesBan(outer: BanConflict, inner: BanConflict): boolean {
  return (
    outer.nationalRule?.country === inner.nationalRule?.country &&
    outer.startsAt <= inner.startsAt &&
    outer.endsAt >= inner.endsAt
  );
}

/** Returns the bans that are in force while their section is driven: the earliest first, and each period once. */
export function findBanConflicts(bans: readonly TimedBan[], journey: Journey): BanConflict[] {
  const conflicts = listDrivingIntervals(journey)
    .flatMap(interval => bans.flatMap(ban => findConflict(ban, interval) ?? []))
    .sort(
      (left, right) =>
        Date.parse(left.reachedAt) - Date.parse(right.reachedAt) ||
        Date.parse(right.endsAt) - Date.parse(left.endsAt),
    );
  return conflicts.filter(
    (conflict, index) => !conflicts.slice(0, index).some(earlier => includesBan(earlier, conflict)),
  );
}
