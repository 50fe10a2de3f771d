import {sumBy} from '@domain/arrays';
import {normalizeSearchText} from '@domain/searchText';
import {getTopicText, splitList, type LanguageFile} from './languageFile';
import {TOPIC_IDS, TOPICS, type TopicId} from './topics';
import {createWordMatcher, type WordMatches} from './wordMatcher';

export interface RankedTopic {
  topicId: TopicId;
  /** From 0 to 1. Unlike a BM25 score it is comparable between questions, so a threshold can decline one. */
  score: number;
}

interface IndexedTopic {
  topicId: TopicId;
  fieldWeightsByWord: Map<string, number>;
  /** The words of the title, of each example question and of each keyword entry. */
  phrases: string[][];
}

interface QueryWord {
  matches: WordMatches;
  weight: number;
}

const FIELD_WEIGHTS = {body: 0.35, question: 0.8, keyword: 1};
/** A word that no topic contains is evidence that the question is about something else. */
const UNKNOWN_WORD_WEIGHT = 2.5;
const NUMBER_WEIGHT_FACTOR = 0.7;
const PHRASE_SCORE_SHARE = 0.35;
const OTHER_SCOPE_FACTOR = 0.85;

function splitWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/[a-z]{2,}|\d+(?:[.,]\d+)?/g) ?? [];
  return words.map(word => word.replace(',', '.'));
}

function indexTopic(
  file: LanguageFile,
  topicId: TopicId,
  tokenize: (text: string) => string[],
): IndexedTopic {
  const {title, summary = '', points = [], questions, keywords} = getTopicText(file, topicId);
  const weighWords = (texts: string[], weight: number) =>
    texts.flatMap(tokenize).map(word => [word, weight] as const);
  return {
    topicId,
    // A later entry replaces an earlier one, so a word keeps its highest weight.
    fieldWeightsByWord: new Map([
      ...weighWords([summary, ...points], FIELD_WEIGHTS.body),
      ...weighWords([title, ...questions], FIELD_WEIGHTS.question),
      ...weighWords([keywords], FIELD_WEIGHTS.keyword),
    ]),
    phrases: [title, ...questions, ...splitList(keywords)].map(tokenize),
  };
}

function getMatchStrength({fieldWeightsByWord}: IndexedTopic, matches: WordMatches): number {
  let strength = 0;
  for (const [word, similarity] of matches)
    strength = Math.max(strength, similarity * (fieldWeightsByWord.get(word) ?? 0));
  return strength;
}

/** Returns 0 for a topic that says nothing about a named country, whose rules may differ. */
function getScopeFactor(topicId: TopicId, namedCountries: string[]): number {
  const {countries, isNational} = TOPICS[topicId];
  if (namedCountries.length === 0) return isNational ? OTHER_SCOPE_FACTOR : 1;
  if (!countries) return OTHER_SCOPE_FACTOR;
  return namedCountries.some(country => countries.includes(country)) ? 1 : 0;
}

/** Returns a function that scores every topic for a question, best first. */
export function createTopicRanker(file: LanguageFile): (question: string) => RankedTopic[] {
  const stopWords = new Set(splitWords(file.stopWords));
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

  /** Weighs `word` by inverse document frequency. */
  function createQueryWord(word: string): QueryWord {
    const matches = findMatches(word);
    const topicFrequency = sumBy(topics, topic => getMatchStrength(topic, matches));
    const weight =
      topicFrequency > FIELD_WEIGHTS.body ? Math.log(topics.length / topicFrequency) : UNKNOWN_WORD_WEIGHT;
    return {matches, weight: /\d/.test(word) ? weight * NUMBER_WEIGHT_FACTOR : weight};
  }

  const phraseWords = new Set(topics.flatMap(topic => topic.phrases.flat()));
  const weightsByWord = new Map([...phraseWords].map(word => [word, createQueryWord(word).weight]));

  /** Returns the weighted Dice coefficient of the two sets of words. */
  function getPhraseSimilarity(phrase: string[], query: QueryWord[]): number {
    let sharedWeight = 0;
    let totalWeight = sumBy(query, ({weight}) => weight);
    for (const word of phrase) {
      const weight = weightsByWord.get(word) ?? 0;
      sharedWeight += weight * Math.max(...query.map(({matches}) => matches.get(word) ?? 0));
      totalWeight += weight;
    }
    return Math.min(1, (2 * sharedWeight) / totalWeight);
  }

  function scoreTopic(topic: IndexedTopic, query: QueryWord[]): number {
    const coveredWeight = sumBy(query, ({matches, weight}) => weight * getMatchStrength(topic, matches));
    if (coveredWeight === 0) return 0;
    const coverage = coveredWeight / sumBy(query, ({weight}) => weight);
    const phraseSimilarity = Math.max(...topic.phrases.map(phrase => getPhraseSimilarity(phrase, query)));
    return (1 - PHRASE_SCORE_SHARE) * coverage + PHRASE_SCORE_SHARE * phraseSimilarity;
  }

  return question => {
    const query = tokenize(question).map(createQueryWord);
    const namedCountries = splitWords(question).flatMap(word => countriesByWord.get(word) ?? []);
    return topics
      .map(topic => ({
        topicId: topic.topicId,
        score: scoreTopic(topic, query) * getScopeFactor(topic.topicId, namedCountries),
      }))
      .sort((first, second) => second.score - first.score);
  };
}
