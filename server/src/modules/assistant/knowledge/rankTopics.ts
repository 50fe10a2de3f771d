import {sumBy} from '@domain/arrays';
import {
  FIELD_WEIGHTS,
  getMatchStrength,
  type IndexedTopic,
  type QueryWord,
  type TopicIndex,
} from './topicIndex';
import {TOPICS, type TopicId} from './topics';

export interface RankedTopic {
  topicId: TopicId;
  /** From 0 to 1. Unlike a BM25 score it is comparable between questions, so a threshold can decline one. */
  score: number;
}

const SCORE_SHARES = {coverage: 0.55, example: 0.15, term: 0.3};
const MIN_TERM_SIMILARITY = 0.7;
/** By the number of distinct words in the matched terms. More words score 1. */
const TERM_SCORES = [0, 0.75, 0.9];
const ISOLATED_WORD_FACTOR = 0.5;
const OTHER_SCOPE_FACTOR = 0.85;

function getBestSimilarity(word: string, query: QueryWord[]): number {
  return Math.max(...query.map(({matches}) => matches.get(word) ?? 0));
}

/** Returns the weighted Dice coefficient of the two sets of words. */
function getExampleSimilarity(index: TopicIndex, example: string[], query: QueryWord[]): number {
  const sharedWeight = sumBy(example, word => index.getWordWeight(word) * getBestSimilarity(word, query));
  const totalWeight = sumBy(example, word => index.getWordWeight(word)) + sumBy(query, ({weight}) => weight);
  return Math.min(1, (2 * sharedWeight) / totalWeight);
}

function getTermScore({terms}: IndexedTopic, query: QueryWord[]): number {
  const matchedWords = terms.flatMap(term => {
    const words = new Set(
      term.map(word => query.find(({matches}) => (matches.get(word) ?? 0) >= MIN_TERM_SIMILARITY)),
    );
    return words.size === term.length && !words.has(undefined) ? [...words] : [];
  });
  return TERM_SCORES[new Set(matchedWords).size] ?? 1;
}

/** One everyday word among unrelated ones, as in "lose weight", is no evidence for a topic. */
function isIsolatedMatch(topic: IndexedTopic, query: QueryWord[]): boolean {
  const relevantWords = query.filter(
    ({matches, isContextWord}) => isContextWord || getMatchStrength(topic, matches) > FIELD_WEIGHTS.body,
  );
  return relevantWords.length < 2 && query.length >= 2;
}

function scoreTopic(index: TopicIndex, topic: IndexedTopic, query: QueryWord[]): number {
  const coveredWeight = sumBy(query, ({matches, weight}) => weight * getMatchStrength(topic, matches));
  if (coveredWeight === 0) return 0;

  const coverage = coveredWeight / sumBy(query, ({weight}) => weight);
  const exampleSimilarity = Math.max(
    ...topic.examples.map(example => getExampleSimilarity(index, example, query)),
  );
  const termScore = getTermScore(topic, query);
  const score =
    SCORE_SHARES.coverage * coverage +
    SCORE_SHARES.example * exampleSimilarity +
    SCORE_SHARES.term * termScore;
  return termScore === 0 && isIsolatedMatch(topic, query) ? score * ISOLATED_WORD_FACTOR : score;
}

/** Returns 0 for a topic that says nothing about a named country, whose rules may differ. */
function getScopeFactor(topicId: TopicId, namedCountries: string[]): number {
  const {countries, isNational} = TOPICS[topicId];
  if (namedCountries.length === 0) return isNational ? OTHER_SCOPE_FACTOR : 1;
  if (!countries) return OTHER_SCOPE_FACTOR;
  return namedCountries.some(country => countries.includes(country)) ? 1 : 0;
}

/** Scores every topic, best first. */
export function rankTopics(index: TopicIndex, question: string): RankedTopic[] {
  const {words, countries} = index.parseQuery(question);
  return index.topics
    .map(topic => ({
      topicId: topic.topicId,
      score: scoreTopic(index, topic, words) * getScopeFactor(topic.topicId, countries),
    }))
    .sort((first, second) => second.score - first.score);
}
