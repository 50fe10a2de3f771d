import {sumBy} from '@domain/arrays';
import {normalizeSearchText} from '@domain/searchText';
import {getTopicText, splitList, type LanguageFile} from './languageFile';
import {TOPIC_IDS, type TopicId} from './topics';
import {createWordMatcher, type WordMatches} from './wordMatcher';

export interface IndexedTopic {
  topicId: TopicId;
  fieldWeightsByWord: Map<string, number>;
  /** The words of the title and of each example question. */
  examples: string[][];
  terms: string[][];
}

export interface QueryWord {
  matches: WordMatches;
  weight: number;
  isContextWord: boolean;
}

export interface TopicIndex {
  topics: IndexedTopic[];
  parseQuery(question: string): {words: QueryWord[]; countries: string[]};
  getWordWeight(word: string): number;
}

export const FIELD_WEIGHTS = {body: 0.4, search: 1};
/** A word that no topic contains is evidence that the question is about something else. */
const UNKNOWN_WORD_WEIGHT = 2;
const CONTEXT_WORD_WEIGHT = 0.7;
const NUMBER_WEIGHT_FACTOR = 0.7;

function splitWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/[a-z]{2,}|\d+(?:[.,]\d+)?/g) ?? [];
  return words.map(word => word.replace(',', '.'));
}

function indexTopic(
  file: LanguageFile,
  topicId: TopicId,
  tokenize: (text: string) => string[],
): IndexedTopic {
  const {title, summary = '', points = [], questions, terms, keywords} = getTopicText(file, topicId);
  const weighWords = (texts: string[], weight: number) =>
    texts.flatMap(tokenize).map(word => [word, weight] as const);
  return {
    topicId,
    // A later entry replaces an earlier one, so a word keeps its highest weight.
    fieldWeightsByWord: new Map([
      ...weighWords([summary, ...points], FIELD_WEIGHTS.body),
      ...weighWords([title, ...questions, terms, keywords], FIELD_WEIGHTS.search),
    ]),
    examples: [title, ...questions].map(tokenize),
    terms: splitList(terms).map(tokenize),
  };
}

export function getMatchStrength({fieldWeightsByWord}: IndexedTopic, matches: WordMatches): number {
  let strength = 0;
  for (const [word, similarity] of matches)
    strength = Math.max(strength, similarity * (fieldWeightsByWord.get(word) ?? 0));
  return strength;
}

export function createTopicIndex(file: LanguageFile): TopicIndex {
  const stopWords = new Set(splitWords(file.stopWords));
  const contextWords = new Set(splitWords(file.contextWords));
  const countriesByWord = new Map(
    Object.entries(file.countries).flatMap(([country, names]) =>
      splitWords(names).map(word => [word, country] as const),
    ),
  );
  const tokenize = (text: string) =>
    [...new Set(splitWords(text))].filter(word => !stopWords.has(word) && !countriesByWord.has(word));

  const topics = TOPIC_IDS.map(topicId => indexTopic(file, topicId, tokenize));
  const findMatches = createWordMatcher(
    new Set(topics.flatMap(topic => [...topic.fieldWeightsByWord.keys()])),
  );
  const weightsByWord = new Map<string, number>();

  /** Weighs `word` by inverse document frequency. */
  function createQueryWord(word: string): QueryWord {
    const matches = findMatches(word);
    if (contextWords.has(word)) return {matches, weight: CONTEXT_WORD_WEIGHT, isContextWord: true};
    const frequency = sumBy(topics, topic => getMatchStrength(topic, matches));
    const weight =
      frequency > FIELD_WEIGHTS.body ? Math.log(topics.length / (1 + frequency)) : UNKNOWN_WORD_WEIGHT;
    return {matches, weight: /\d/.test(word) ? weight * NUMBER_WEIGHT_FACTOR : weight, isContextWord: false};
  }

  return {
    topics,
    parseQuery: question => ({
      words: tokenize(question).map(createQueryWord),
      countries: splitWords(question).flatMap(word => countriesByWord.get(word) ?? []),
    }),
    getWordWeight(word) {
      const weight = weightsByWord.get(word) ?? createQueryWord(word).weight;
      weightsByWord.set(word, weight);
      return weight;
    },
  };
}
