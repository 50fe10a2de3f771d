import {parseDecimal} from '@domain/numberText';
import {normalizeSearchText} from '@domain/searchText';
import {splitList, type LanguageFile} from './languageFile';

/** A longer time cannot be one day's driving. */
const MAX_DRIVEN_MIN = 15 * 60;
const MIN_UNITLESS_MINUTE_WORD = 5;
const MAX_PHRASE_GAP_WORD_COUNT = 3;
const DURATION_MARKER = '#';
const NEVER_MATCHING_PATTERN = '(?!)';

/** Leaves words and numbers such as `3,5` or `3:40`, each between spaces. */
function normalizePhrase(text: string): string {
  return (normalizeSearchText(text).match(/[a-z]+|\d+(?:[.,:]\d+)?/g) ?? []).join(' ');
}

function createAlternation(phrases: string[]): string {
  const alternatives = phrases.map(normalizePhrase).sort((first, second) => second.length - first.length);
  return `(?:${alternatives.join('|') || NEVER_MATCHING_PATTERN})`;
}

/** Returns a function that reads the minutes driven from a question, or null unless they are unambiguous. */
export function createDrivenTimeParser(words: LanguageFile['calculation']): (text: string) => number | null {
  const valuesByWord = new Map(
    Object.entries(words.numberWords).flatMap(([value, list]) =>
      splitList(list).map(word => [normalizePhrase(word), Number(value)] as const),
    ),
  );
  const parseNumber = (text = '0') => valuesByWord.get(text) ?? parseDecimal(text) ?? NaN;
  const createListPattern = (list: string) => createAlternation(splitList(list));

  const numberWord = createAlternation([...valuesByWord.keys()]);
  // The word for 1 is often also an article, as in "3 Stunden eine Pause".
  const minuteWord = createAlternation(
    [...valuesByWord.keys()].filter(word => parseNumber(word) >= MIN_UNITLESS_MINUTE_WORD),
  );
  const hourUnit = createListPattern(words.hourWords);
  const minuteUnit = createListPattern(words.minuteWords);
  const andHalf = createListPattern(words.andHalfPhrases);
  // "3.40 h" usually means 3 h 40, so only one decimal place is read as a fraction.
  const hours = `(?<hours>\\d+(?:[.,]\\d)?|${numberWord})(?: ${andHalf})? ${hourUnit}`;
  const trailingMinutes = `(?: ${createListPattern(words.andWords)})? (?<minutes>[0-5]?\\d|${minuteWord})`;
  const durationForms = [
    `(?:${hours}|(?<oneHour>${createListPattern(words.oneHourPhrases)}))(?: ${andHalf}|${trailingMinutes}(?: ${minuteUnit})?)?`,
    `(?<onlyMinutes>\\d+|${numberWord}) ${minuteUnit}`,
    `(?<! ${createListPattern(words.clockPrefixes)} )(?<colonHours>\\d\\d?):(?<colonMinutes>[0-5]\\d)`,
  ];
  const durationPattern = new RegExp(`(?<= )(?:${durationForms.join('|')})(?= )`, 'g');
  const andHalfPattern = new RegExp(` ${andHalf}( |$)`);
  const driven = createListPattern(words.drivenPhrases);
  const gap = `(?: [a-z]+){0,${MAX_PHRASE_GAP_WORD_COUNT}}`;
  const drivenPattern = new RegExp(
    ` ${driven}${gap} ${DURATION_MARKER}|${DURATION_MARKER}${gap} ${driven} |^ ${DURATION_MARKER} $`,
  );
  const exclusionPattern = new RegExp(`\\d| ${createListPattern(words.exclusionPhrases)} `);

  function getDurationMin({0: text, groups = {}}: RegExpExecArray): number {
    const hourCount = groups.oneHour ? 1 : parseNumber(groups.hours ?? groups.colonHours);
    const minuteCount = parseNumber(groups.minutes ?? groups.onlyMinutes ?? groups.colonMinutes);
    return Math.round(hourCount * 60 + minuteCount + (andHalfPattern.test(text) ? 30 : 0));
  }

  return question => {
    const text = ` ${normalizePhrase(question)} `;
    const [duration, secondDuration] = text.matchAll(durationPattern);
    if (!duration || secondDuration) return null;

    // Another number or an earlier break would change the result in a way that is not parsed.
    const markedText = text.replace(durationPattern, DURATION_MARKER);
    if (exclusionPattern.test(markedText) || !drivenPattern.test(markedText)) return null;
    const drivenMin = getDurationMin(duration);
    return drivenMin <= MAX_DRIVEN_MIN ? drivenMin : null;
  };
}
