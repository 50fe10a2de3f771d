import {getItem, getLastItem} from '@domain/arrays';
import type {DrivingBan, TimedBan} from '@domain/directions';
import type {VehicleProfile} from '@domain/vehicle';
import type {RoadSegment} from '../routing/roadSegment';
import {convertToInstant, createLocalTimeConverter} from '../tolls/calendar';
import type {BanPeriod} from './banPeriods';
import {listBanSections, type BanSection} from './banSections';

function convertPeriod({reason, startMs, endMs}: BanPeriod, {country, timeZone}: BanSection): DrivingBan {
  return {
    country,
    reason,
    startsAt: convertToInstant(startMs, timeZone),
    endsAt: convertToInstant(endMs, timeZone),
    timeZone,
  };
}

function listViolatedBans(section: BanSection): DrivingBan[] {
  const getLocalTimeMs = createLocalTimeConverter(section.timeZone);
  const localTimesMs = section.segments.map(segment => getLocalTimeMs(segment.passageTimeMs));
  return section.periods
    .filter(({startMs, endMs}) => localTimesMs.some(timeMs => timeMs >= startMs && timeMs < endMs))
    .map(period => convertPeriod(period, section));
}

function containsBan(outer: DrivingBan, inner: DrivingBan): boolean {
  return outer.country === inner.country && outer.startsAt <= inner.startsAt && outer.endsAt >= inner.endsAt;
}

/** Returns the national truck bans that are in force while a segment is driven, sorted by their start. */
export function findDrivingBans(segments: readonly RoadSegment[], vehicle: VehicleProfile): DrivingBan[] {
  const bans = listBanSections(segments, vehicle)
    .flatMap(listViolatedBans)
    .sort(
      (left, right) => left.startsAt.localeCompare(right.startsAt) || right.endsAt.localeCompare(left.endsAt),
    );
  return bans.filter((ban, index) => !bans.slice(0, index).some(earlierBan => containsBan(earlierBan, ban)));
}

/** Returns the national truck bans around the planned passage, whether or not the plan meets them. */
export function findNationalTimedBans(segments: readonly RoadSegment[], vehicle: VehicleProfile): TimedBan[] {
  return listBanSections(segments, vehicle).flatMap(section => {
    const {offsetM} = getItem(section.segments, 0);
    const lastSegment = getLastItem(section.segments);
    const lengthM = lastSegment.offsetM + lastSegment.lengthM - offsetM;
    return section.periods.map(period => {
      const {country, reason, ...times} = convertPeriod(period, section);
      return {offsetM, lengthM, ...times, nationalRule: {country, reason}};
    });
  });
}
