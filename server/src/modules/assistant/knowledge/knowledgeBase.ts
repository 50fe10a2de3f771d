import {getItem} from '@domain/arrays';
import {LOCALES, type Locale} from '@domain/locale';
import {memoizeByKey} from '../../../memoizeByKey';
import {createDrivenTimeParser} from './drivenTime';
import {readLanguageFile} from './languageFile';
import {createLanguageScorer, splitLetterRuns} from './languageProfile';
import {rankTopics, type RankedTopic} from './rankTopics';
import {createTopicIndex} from './topicIndex';
import type {TopicId} from './topics';

export interface Interpretation {
  /** The language of the question, and of the answer. */
  locale: Locale;
  /** Set when the question asks for a break calculation. */
  drivenMin: number | null;
  /** Null when no topic matches well and clearly best. */
  topicId: TopicId | null;
  /** The plausible topics, best first. */
  candidateIds: TopicId[];
}

/** The best score, less `RUNNER_UP_PENALTY` times the second best, must reach this. */
const MIN_CONFIDENCE = 0.31;
const RUNNER_UP_PENALTY = 0.5;
const MIN_SCORE_RATIO = 1.05;
const MIN_CANDIDATE_SCORE = 0.2;
const MAX_CANDIDATE_COUNT = 3;
/** In words. Another language must lead the user's by more than this. */
const USER_LOCALE_BONUS = 0.6;
/** On any other topic, a driving time is only background, as in "I drove 20 minutes too long". */
const CALCULATION_TOPIC_IDS: TopicId[] = [
  'breaks',
  'splitBreak',
  'dailyDriving',
  'weeklyDriving',
  'dailyRest',
];

// A language is read and indexed on first use, so the number of languages does not delay the start.
export const getLanguageFile = memoizeByKey(readLanguageFile);
const getLanguageScorer = memoizeByKey((locale: Locale) => createLanguageScorer(getLanguageFile(locale)));
const getTopicIndex = memoizeByKey((locale: Locale) => createTopicIndex(getLanguageFile(locale)));
const getDrivenTimeParser = memoizeByKey((locale: Locale) =>
  createDrivenTimeParser(getLanguageFile(locale).calculation),
);

function detectLocale(question: string, preferredLocale: Locale): Locale {
  const words = splitLetterRuns(question);
  let best = {locale: preferredLocale, score: getLanguageScorer(preferredLocale)(words) + USER_LOCALE_BONUS};
  for (const locale of LOCALES) {
    // No score exceeds the word count, so the remaining languages need not be loaded.
    if (best.score >= words.length) break;
    const score = getLanguageScorer(locale)(words);
    if (score > best.score) best = {locale, score};
  }
  return best.locale;
}

function selectTopic(ranking: RankedTopic[]): TopicId | null {
  const best = getItem(ranking, 0);
  const runnerUpScore = getItem(ranking, 1).score;
  const isConfident = best.score - RUNNER_UP_PENALTY * runnerUpScore >= MIN_CONFIDENCE;
  return isConfident && best.score >= runnerUpScore * MIN_SCORE_RATIO ? best.topicId : null;
}

/** Ignores digits, because a driving time such as 3.5 also resembles a weight. */
function isAboutOtherTopic(question: string, locale: Locale): boolean {
  const topicId = selectTopic(rankTopics(getTopicIndex(locale), question.replace(/\d/g, ' ')));
  return topicId !== null && !CALCULATION_TOPIC_IDS.includes(topicId);
}

export function interpretQuestion(question: string, userLocale: Locale): Interpretation {
  const locale = detectLocale(question, userLocale);
  const drivenMin = getDrivenTimeParser(locale)(question);
  if (drivenMin !== null && !isAboutOtherTopic(question, locale))
    return {locale, drivenMin, topicId: 'breaks', candidateIds: ['breaks', 'dailyDriving']};

  const ranking = rankTopics(getTopicIndex(locale), question);
  return {
    locale,
    drivenMin: null,
    topicId: selectTopic(ranking),
    candidateIds: ranking
      .slice(0, MAX_CANDIDATE_COUNT)
      .filter(({score}) => score >= MIN_CANDIDATE_SCORE)
      .map(candidate => candidate.topicId),
  };
}
