import {HOUR_MS, MINUTE_MS} from '@domain/time';
import {findChild, findElements, findText, findTexts, type XmlElement} from '../../../feeds/xml';
import type {DailyWindow, Period, Validity} from '../validity';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

function findTimeMs(root: XmlElement | undefined, name: string): number | null {
  const timeMs = Date.parse(findText(root, name));
  return Number.isNaN(timeMs) ? null : timeMs;
}

/** Parses the leading `hh:mm` of `text`, and returns 0 without one. */
function parseClockTimeMs(text: string): number {
  const [, hours = 0, minutes = 0] = /^(\d\d):(\d\d)/.exec(text) ?? [];
  return Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
}

function parseUtcOffsetMs(text: string): number | null {
  if (text.endsWith('Z')) return 0;
  const [, sign, clockTime] = /([+-])(\d\d:\d\d)$/.exec(text) ?? [];
  return clockTime ? (sign === '-' ? -1 : 1) * parseClockTimeMs(clockTime) : null;
}

function parseDailyWindows(period: XmlElement, defaultUtcOffsetMs: number): DailyWindow[] {
  const weekdays = findTexts(period, 'applicableDay').map(day => WEEKDAYS.indexOf(day));
  const parseWindow = (timePeriod?: XmlElement): DailyWindow => ({
    startMs: parseClockTimeMs(findText(timePeriod, 'startTimeOfPeriod')),
    endMs: parseClockTimeMs(findText(timePeriod, 'endTimeOfPeriod')),
    utcOffsetMs: parseUtcOffsetMs(findText(timePeriod, 'startTimeOfPeriod')) ?? defaultUtcOffsetMs,
    weekdays,
  });
  const timePeriods = findElements(period, 'recurringTimePeriodOfDay');
  const isWholeDays = timePeriods.length === 0 && weekdays.length > 0;
  return isWholeDays ? [parseWindow()] : timePeriods.map(parseWindow);
}

/** Returns null for a suspended record. */
export function parseValidity(record: XmlElement): Validity | null {
  const validity = findChild(record, 'validity');
  if (findText(validity, 'validityStatus') === 'suspended') return null;

  const defaultUtcOffsetMs = parseUtcOffsetMs(findText(validity, 'overallStartTime')) ?? 0;
  const parsePeriod = (period: XmlElement): Period => ({
    startMs: findTimeMs(period, 'startOfPeriod'),
    endMs: findTimeMs(period, 'endOfPeriod'),
    dailyWindows: parseDailyWindows(period, defaultUtcOffsetMs),
  });
  // Status `active` does not override the times, because some publishers send it on every record.
  return {
    startMs: findTimeMs(validity, 'overallStartTime'),
    endMs: findTimeMs(validity, 'overallEndTime'),
    periods: findElements(validity, 'validPeriod').map(parsePeriod),
    exceptions: findElements(validity, 'exceptionPeriod').map(parsePeriod),
  };
}
