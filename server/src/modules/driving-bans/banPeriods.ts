import type {DrivingBan} from '@domain/directions';
import {DAY_MS} from '@domain/time';
import {getStartOfDayMs, isInSeason} from '../tolls/calendar';
import {createDayMatcher} from './banDays';
import type {BanRule} from './banRules';
import type {TimeSpan} from './passageSpan';

/** Exceeds the longest chain of Sundays and holidays, so that a merged period has its real start and end. */
const SEARCH_MARGIN_MS = 4 * DAY_MS;

/** In local time, with an exclusive end. */
export interface BanPeriod {
  reason: DrivingBan['reason'];
  startMs: number;
  endMs: number;
}

function listPeriodsOfDay(rules: readonly BanRule[], country: string, dayMs: number): BanPeriod[] {
  const includesDay = createDayMatcher(dayMs, country);
  return rules
    .filter(({days}) => !days || includesDay(days))
    .filter(({weekdays, exceptDays}) => includesDay(weekdays) && !includesDay(exceptDays))
    .filter(({season}) => !season || isInSeason(dayMs, season))
    .map(({reason, hours, dayOffsets}) => ({
      reason,
      startMs: dayMs + dayOffsets[0] * DAY_MS + hours[0],
      endMs: dayMs + dayOffsets[1] * DAY_MS + hours[1],
    }));
}

function mergePeriods(periods: readonly BanPeriod[]): BanPeriod[] {
  const mergedPeriods: BanPeriod[] = [];
  for (const period of periods.toSorted((left, right) => left.startMs - right.startMs)) {
    const previous = mergedPeriods.at(-1);
    if (previous && period.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, period.endMs);
      if (period.reason === 'public_holiday') previous.reason = period.reason;
    } else {
      mergedPeriods.push({...period});
    }
  }
  return mergedPeriods;
}

/**
 * Returns the periods that overlap the local times `firstMs` to `lastMs`. Adjoining weekend and holiday bans form
 * one period. Night bans stay separate, because their exemptions differ.
 */
export function listBanPeriods(
  rules: readonly BanRule[],
  country: string,
  {firstMs, lastMs}: TimeSpan,
): BanPeriod[] {
  const periods: BanPeriod[] = [];
  const firstDayMs = getStartOfDayMs(firstMs - SEARCH_MARGIN_MS);
  for (let dayMs = firstDayMs; dayMs <= lastMs + SEARCH_MARGIN_MS; dayMs += DAY_MS) {
    periods.push(...listPeriodsOfDay(rules, country, dayMs));
  }
  return [
    ...mergePeriods(periods.filter(period => period.reason !== 'night')),
    ...periods.filter(period => period.reason === 'night'),
  ].filter(({startMs, endMs}) => startMs <= lastMs && endMs > firstMs);
}
