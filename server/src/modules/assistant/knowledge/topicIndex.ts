import {sumBy} from '@domain/arrays';
import {normalizeSearchText} from '@domain/searchText';
import {getTopicText, splitList, type LanguageFile} from './languageFile';
import {TOPIC_IDS, type TopicId} from './topics';
import {createWordMatcher, type WordMatches} from './wordMatcher';

export interface IndexedTopic {
  topicId: TopicId;
  /** From 0 to 1. Each mention adds to it, so an incidental word of one example counts little. */
  strengthsByWord: Map<string, number>;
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

const SENTENCE_MENTION_STRENGTH = 0.5;
const LIST_MENTION_STRENGTH = 0.95;
const MIN_KNOWN_WORD_FREQUENCY = 0.4;
/** A word that no topic contains is evidence that the question is about something else. */
const UNKNOWN_WORD_WEIGHT = 3;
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
  const strengthsByWord = new Map<string, number>();
  function addMentions(texts: string[], mentionStrength: number): void {
    for (const word of texts.flatMap(tokenize)) {
      const strength = strengthsByWord.get(word) ?? 0;
      strengthsByWord.set(word, strength + (1 - strength) * mentionStrength);
    }
  }
  addMentions([summary, ...points, ...questions], SENTENCE_MENTION_STRENGTH);
  addMentions([title, terms, keywords], LIST_MENTION_STRENGTH);
  return {
    topicId,
    strengthsByWord,
    examples: [title, ...questions].map(tokenize),
    terms: splitList(terms).map(tokenize),
  };
}

export function getMatchStrength({strengthsByWord}: IndexedTopic, matches: WordMatches): number {
  let strength = 0;
  for (const [word, similarity] of matches)
    strength = Math.max(strength, similarity * (strengthsByWord.get(word) ?? 0));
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
    topics.flatMap(topic => [...topic.strengthsByWord.keys()]),
    file.synonyms.map(tokenize),
  );
  const weightsByWord = new Map<string, number>();

  /** Weighs `word` by inverse document frequency. */
  function createQueryWord(word: string): QueryWord {
    const matches = findMatches(word);
    if (contextWords.has(word)) return {matches, weight: CONTEXT_WORD_WEIGHT, isContextWord: true};
    const frequency = sumBy(topics, topic => getMatchStrength(topic, matches));
    const weight =
      frequency > MIN_KNOWN_WORD_FREQUENCY ? Math.log(topics.length / (1 + frequency)) : UNKNOWN_WORD_WEIGHT;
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
