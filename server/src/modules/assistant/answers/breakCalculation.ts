import {formatAnswerLine} from '@domain/chat';
import {addDrivingTime, getNextBreak, MAX_DAILY_DRIVING_MIN, RESTED_DRIVER_HOURS} from '@domain/schedule';
import {citeDrivingTimeArticle} from '../knowledge/topics';
import type {Wording} from './wording';

/** Assumes that `drivenMin` is all driving since the last daily rest, without a break. The lines say so. */
export function describeNextBreak(drivenMin: number, {fillTemplate, formatDuration}: Wording): string[] {
  const {kind, remainingDrivingMin, durationMin} = getNextBreak(
    addDrivingTime(RESTED_DRIVER_HOURS, drivenMin),
  );
  const values = {
    driven: formatDuration(drivenMin),
    remaining: formatDuration(remainingDrivingMin),
    duration: formatDuration(durationMin),
    limit: formatDuration(MAX_DAILY_DRIVING_MIN),
  };

  if (kind === 'daily_rest') {
    return [
      formatAnswerLine('title', fillTemplate('restDueTitle')),
      formatAnswerLine('paragraph', fillTemplate('restDue', values)),
      formatAnswerLine('point', fillTemplate('dailyExtension')),
      formatAnswerLine('source', citeDrivingTimeArticle('6(1), 8')),
    ];
  }

  const templateName = remainingDrivingMin > 0 ? 'breakAhead' : 'breakDue';
  const dailyRemaining = formatDuration(MAX_DAILY_DRIVING_MIN - drivenMin);
  return [
    formatAnswerLine('title', fillTemplate(`${templateName}Title`, values)),
    formatAnswerLine('paragraph', fillTemplate(templateName, values)),
    formatAnswerLine('point', fillTemplate('dailyRemaining', {...values, remaining: dailyRemaining})),
    formatAnswerLine('source', citeDrivingTimeArticle('6(1), 7')),
  ];
}
