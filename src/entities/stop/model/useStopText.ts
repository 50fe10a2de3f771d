import {useTranslation} from 'react-i18next';
import {getLatenessMin, getWindowStatus, type TimeWindow} from '@domain/schedule';
import type {Instant} from '@domain/time';
import {getLocalDayIndex} from '@domain/timeZone';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/services';

export type ZonedTimeWindow = TimeWindow & {timeZone: string};

/** Words the times of a stop in the stop's own zone, without the date on the day of `referenceDate` (today). */
export function useStopText(referenceDate?: Date) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {formatDuration, formatTime, formatUpcomingTime} = useFormatters();

  function formatStopTime(instant: Instant, timeZone: string): string {
    return formatUpcomingTime(instant, timeZone, referenceDate ?? clock.getNow());
  }

  /** Returns null for a stop without a window. */
  function formatWindow({windowStart, windowEnd, timeZone}: ZonedTimeWindow): string | null {
    if (!windowStart) return windowEnd && t('stop.window.until', {end: formatStopTime(windowEnd, timeZone)});
    const start = formatStopTime(windowStart, timeZone);
    if (!windowEnd) return t('stop.window.from', {start});

    const isSameDay =
      getLocalDayIndex(Date.parse(windowStart), timeZone) ===
      getLocalDayIndex(Date.parse(windowEnd), timeZone);
    return t('stop.window.range', {
      start,
      end: (isSameDay ? formatTime : formatStopTime)(windowEnd, timeZone),
    });
  }

  function formatWindowStatus(eta: Instant, window: TimeWindow): string {
    return t(`stop.windowStatuses.${getWindowStatus(eta, window)}`, {
      duration: formatDuration(getLatenessMin(eta, window)),
    });
  }

  return {formatStopTime, formatWindow, formatWindowStatus};
}
