import type {ParsedQuery, QuerySpan, QueryWord, WordRange} from '../text/parseQuery';

/** The words of a query that no part of a place has matched yet. */
export class UnmatchedWords {
  private readonly isMatched: boolean[];

  constructor(private readonly query: ParsedQuery) {
    this.isMatched = query.words.map(() => false);
  }

  hasRange({startIndex, endIndex}: WordRange): boolean {
    return !this.isMatched.slice(startIndex, endIndex).includes(true);
  }

  removeRange({startIndex, endIndex}: WordRange): void {
    this.isMatched.fill(true, startIndex, endIndex);
  }

  /** Removes the spans that satisfy `predicate`, and returns whether there was one. */
  removeSpans(predicate: (span: QuerySpan) => boolean): boolean {
    const spans = this.query.spans.filter(span => predicate(span) && this.hasRange(span));
    spans.forEach(span => this.removeRange(span));
    return spans.length > 0;
  }

  removeKeys(keys: string[]): boolean {
    return this.removeSpans(
      ({fullText, coreText}) => keys.includes(fullText) || (coreText !== '' && keys.includes(coreText)),
    );
  }

  /** Removes and returns the words that satisfy `predicate`. */
  removeWords(predicate: (word: QueryWord, index: number) => boolean): QueryWord[] {
    const removedWords: QueryWord[] = [];
    for (const [index, word] of this.query.words.entries()) {
      if (this.isMatched[index] || !predicate(word, index)) continue;
      this.isMatched[index] = true;
      removedWords.push(word);
    }
    return removedWords;
  }

  listWords(): QueryWord[] {
    return this.query.words.filter((_word, index) => !this.isMatched[index]);
  }
}
