import {getItem, sumBy} from '@domain/arrays';
import {getMatchStrength, type IndexedTopic, type QueryWord, type TopicIndex} from './topicIndex';
import {TOPICS, type TopicId} from './topics';

export interface RankedTopic {
  topicId: TopicId;
  /** About 1 for a perfect match. Unlike a BM25 score it is comparable between questions, so a threshold can decline one. */
  score: number;
}

const SCORE_SHARES = {coverage: 0.65, example: 0.17, term: 0.18};
const MIN_TERM_SIMILARITY = 0.7;
/** By the number of distinct words in the matched terms. More words score 1. */
const TERM_SCORES = [0, 0.75, 0.9];
const ISOLATED_WORD_FACTOR = 0.5;
const OTHER_SCOPE_FACTOR = 0.85;
const OWN_COUNTRY_FACTOR = 1.4;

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
    ({matches, isContextWord}) => isContextWord || getMatchStrength(topic, matches) > 0,
  );
  return relevantWords.length < 2 && query.length >= 2;
}

/** Returns 0 for a topic that says nothing about a named country, whose rules may differ. */
function getScopeFactor(topicId: TopicId, namedCountries: string[]): number {
  const {countries, isNational} = TOPICS[topicId];
  if (namedCountries.length === 0) return isNational ? OTHER_SCOPE_FACTOR : 1;
  if (!countries) return OTHER_SCOPE_FACTOR;
  if (!namedCountries.some(country => countries.includes(country))) return 0;
  return isNational ? OWN_COUNTRY_FACTOR : 1;
}

function scoreWords(
  index: TopicIndex,
  topic: IndexedTopic,
  query: QueryWord[],
  isOwnCountry: boolean,
): number {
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
  return termScore === 0 && !isOwnCountry && isIsolatedMatch(topic, query)
    ? score * ISOLATED_WORD_FACTOR
    : score;
}

/** Scores every topic, best first. */
export function rankTopics(index: TopicIndex, question: string): RankedTopic[] {
  const {words, countries} = index.parseQuery(question);
  const matches = index.topics
    .map(topic => {
      const scopeFactor = getScopeFactor(topic.topicId, countries);
      return {
        topicId: topic.topicId,
        scopeFactor,
        wordScore: scoreWords(index, topic, words, scopeFactor > 1),
      };
    })
    .sort((first, second) => second.wordScore - first.wordScore);

  // A question about bans in a country without an article is not answered with driving times instead.
  const bestMatch = getItem(matches, 0);
  const isEligible = (topicId: TopicId) =>
    bestMatch.scopeFactor > 0 || TOPICS[topicId].category === TOPICS[bestMatch.topicId].category;
  return matches
    .map(({topicId, scopeFactor, wordScore}) => ({
      topicId,
      score: isEligible(topicId) ? wordScore * scopeFactor : 0,
    }))
    .sort((first, second) => second.score - first.score);
}
