/** Similarity from 0 to 1 by vocabulary word. */
export type WordMatches = Map<string, number>;

const MIN_STEM_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 3;
const MIN_COMPOUND_PART_LENGTH = 5;
const MIN_TYPO_SIMILARITY = 0.6;
const INFLECTION_SIMILARITY = 0.9;
const COMPOUND_SIMILARITY = 0.6;

export function listNgrams(word: string, length: number): string[] {
  const paddedWord = ` ${word} `;
  const ngrams: string[] = [];
  for (let index = 0; index + length <= paddedWord.length; index++)
    ngrams.push(paddedWord.slice(index, index + length));
  return ngrams;
}

function haveSameStem(shorter: string, longer: string): boolean {
  if (longer === `${shorter}s`) return true;
  const stemLength = Math.max(MIN_STEM_LENGTH, longer.length - MAX_SUFFIX_LENGTH, shorter.length - 2);
  return shorter.length >= stemLength && longer.startsWith(shorter.slice(0, stemLength));
}

function getSimilarity(first: string, second: string, sharedTrigramCount: number): number {
  if (first === second) return 1;
  if (/\d/.test(first)) return 0;
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (haveSameStem(shorter, longer)) return INFLECTION_SIMILARITY;
  if (shorter.length < MIN_COMPOUND_PART_LENGTH) return 0;
  if (longer.includes(shorter)) return COMPOUND_SIMILARITY;
  const diceCoefficient = (2 * sharedTrigramCount) / (first.length + second.length);
  return diceCoefficient >= MIN_TYPO_SIMILARITY ? diceCoefficient : 0;
}

/** Matches inflected forms, parts of compounds and misspellings, with no stemmer for a particular language. */
export function createWordMatcher(vocabulary: Iterable<string>): (word: string) => WordMatches {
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
      const similarity = getSimilarity(word, candidate, sharedTrigramCount);
      if (similarity > 0) matches.set(candidate, similarity);
    }
    return matches;
  };
}
