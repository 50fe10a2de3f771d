import {useTranslation} from 'react-i18next';
import {DAY_MS} from '@domain/time';
import {joinParts} from './joinParts';
import {useFormatters} from './useFormatters';

const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;
// Beyond this distance from today, a day and a month are ambiguous.
const MAX_DAYS_WITHOUT_YEAR = 180;

/** Returns a function that gives text such as "Today · Tuesday 12 January" for results of `getLocalDayIndex`. */
export function useDayText(): (dayIndex: number, todayIndex: number) => string {
  const {t} = useTranslation();
  const {formatDate, formatDay} = useFormatters();
  return (dayIndex, todayIndex) => {
    const dayOffset = dayIndex - todayIndex;
    const relativeKey = RELATIVE_DAY_KEYS[dayOffset + 1];
    const formatCalendarDay = Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR ? formatDate : formatDay;
    return joinParts(
      relativeKey && t(`common.days.${relativeKey}`),
      formatCalendarDay(dayIndex * DAY_MS, 'UTC'),
    );
  };
}
