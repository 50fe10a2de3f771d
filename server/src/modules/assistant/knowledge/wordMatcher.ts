/** Similarity from 0 to 1 by vocabulary word. */
export type WordMatches = Map<string, number>;

const MIN_STEM_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 3;
const MIN_COMPOUND_PART_LENGTH = 5;
const MIN_TYPO_SIMILARITY = 0.6;
const INFLECTION_SIMILARITY = 0.9;
const SYNONYM_SIMILARITY = 0.9;
// A compound implies its parts, whereas a part only hints at the compound.
const COMPOUND_SIMILARITY = 0.75;
const COMPOUND_PART_SIMILARITY = 0.5;

export function listNgrams(word: string, length: number): string[] {
  const paddedWord = ` ${word} `;
  const ngrams: string[] = [];
  for (let index = 0; index + length <= paddedWord.length; index++)
    ngrams.push(paddedWord.slice(index, index + length));
  return ngrams;
}

function haveSameStem(shorter: string, longer: string): boolean {
  if (longer === `${shorter}s`) return true;
  let stemLength = 0;
  while (stemLength < shorter.length && shorter[stemLength] === longer[stemLength]) stemLength++;
  const totalSuffixLength = shorter.length + longer.length - 2 * stemLength;
  return stemLength >= Math.max(MIN_STEM_LENGTH, longer.length - MAX_SUFFIX_LENGTH, totalSuffixLength + 1);
}

/** A word of the vocabulary is no misspelling, and means more than its parts: "flashing" is not "lashing". */
function getSimilarity(
  word: string,
  isKnown: boolean,
  candidate: string,
  sharedTrigramCount: number,
): number {
  if (word === candidate) return 1;
  if (/\d/.test(word)) return 0;
  const [shorter, longer] = word.length <= candidate.length ? [word, candidate] : [candidate, word];
  if (haveSameStem(shorter, longer)) return INFLECTION_SIMILARITY;
  if (shorter.length < MIN_COMPOUND_PART_LENGTH) return 0;
  if (!isKnown && word.includes(candidate)) return COMPOUND_SIMILARITY;
  if (longer.includes(shorter)) return COMPOUND_PART_SIMILARITY;
  const diceCoefficient = (2 * sharedTrigramCount) / (word.length + candidate.length);
  return !isKnown && diceCoefficient >= MIN_TYPO_SIMILARITY ? diceCoefficient : 0;
}

function addSynonyms(matches: WordMatches, synonymGroups: string[][]): WordMatches {
  const extendedMatches = new Map(matches);
  for (const group of synonymGroups) {
    const bestSimilarity = Math.max(...group.map(word => matches.get(word) ?? 0));
    if (bestSimilarity < INFLECTION_SIMILARITY) continue;
    for (const word of group)
      extendedMatches.set(
        word,
        Math.max(extendedMatches.get(word) ?? 0, bestSimilarity * SYNONYM_SIMILARITY),
      );
  }
  return extendedMatches;
}

/** Matches inflected forms, parts of compounds, misspellings and synonyms, with no stemmer for a particular language. */
export function createWordMatcher(words: string[], synonymGroups: string[][]): (word: string) => WordMatches {
  const vocabulary = new Set([...words, ...synonymGroups.flat()]);
  const wordsByTrigram = new Map<string, Set<string>>();
  for (const word of vocabulary) {
    for (const trigram of listNgrams(word, 3))
      wordsByTrigram.set(trigram, (wordsByTrigram.get(trigram) ?? new Set<string>()).add(word));
  }

  return word => {
    const sharedTrigramCounts = new Map<string, number>();
    for (const trigram of new Set(listNgrams(word, 3))) {
      for (const candidate of wordsByTrigram.get(trigram) ?? [])
        sharedTrigramCounts.set(candidate, (sharedTrigramCounts.get(candidate) ?? 0) + 1);
    }

    const matches: WordMatches = new Map();
    for (const [candidate, sharedTrigramCount] of sharedTrigramCounts) {
      const similarity = getSimilarity(word, vocabulary.has(word), candidate, sharedTrigramCount);
      if (similarity > 0) matches.set(candidate, similarity);
    }
    return addSynonyms(matches, synonymGroups);
  };
}
