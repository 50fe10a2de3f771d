import type {DrivingBan} from '@domain/directions';
import {DAY_MS} from '@domain/time';
import {getStartOfDayMs, isInSeason} from '../tolls/calendar';
import {getDayNames} from './banDays';
import type {BanRule} from './banRules';

/** Exceeds the longest chain of Sundays and holidays, so that a merged period has its real start and end. */
const SEARCH_MARGIN_MS = 4 * DAY_MS;

/** In local time, with an exclusive end. */
export interface BanPeriod {
  reason: DrivingBan['reason'];
  startMs: number;
  endMs: number;
}

function listPeriodsOfDay(rules: readonly BanRule[], dayMs: number): BanPeriod[] {
  const dayNames = getDayNames(dayMs);
  const includesDay = (days: string[]) => days.some(day => dayNames.includes(day));
  return rules
    .filter(({days, exceptDays}) => (!days || includesDay(days)) && !includesDay(exceptDays))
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
 * Returns the periods around the local times `firstMs` to `lastMs`. Adjoining weekend and holiday bans form one
 * period. Night bans stay separate, because their exemptions differ.
 */
export function listBanPeriods(rules: readonly BanRule[], firstMs: number, lastMs: number): BanPeriod[] {
  const periods: BanPeriod[] = [];
  const firstDayMs = getStartOfDayMs(firstMs - SEARCH_MARGIN_MS);
  for (let dayMs = firstDayMs; dayMs <= lastMs + SEARCH_MARGIN_MS; dayMs += DAY_MS) {
    periods.push(...listPeriodsOfDay(rules, dayMs));
  }
  return [
    ...mergePeriods(periods.filter(period => period.reason !== 'night')),
    ...periods.filter(period => period.reason === 'night'),
  ];
}
