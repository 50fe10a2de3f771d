import {getItem, sumBy} from '@domain/arrays';
import {splitSearchWords} from '@domain/searchText';
import {isWithinEditDistance} from '../../../geocode/text/edits';
import {getLineGap, listColumnSegments, listSegmentsRightOf, takeWhile, type Segment} from '../segments';
import {listParts} from './addressParts';
import {
  endsWithLegalForm,
  hasPostalCode,
  hasPostalCodeWithCity,
  hasStreetWord,
  isContactDetail,
  startsWithFourDigits,
} from './addressPatterns';
import {formatParts, isCompany, parseParty, type Party} from './parseParty';
import type {Section} from './sections';

export interface UnlabelledParty extends Party {
  /** The number of signs that this party issued the document. */
  issuerScore: number;
}

const MAX_LINE_GAP = 3.5;
/** A gap that exceeds the line spacing of an address by this much ends its block. */
const MIN_PARAGRAPH_GAP = 1;
const MAX_CONTACT_LINE_GAP = 2.5;
const MAX_PIECE_GAP = 6;
const MAX_BLOCK_LINE_COUNT = 6;
const CHARACTERS_PER_EDIT = 5;
const MAX_FOOTER_SEGMENT_FRACTION = 0.25;
const MIN_BODY_SEGMENT_COUNT = 20;

function isSameWord(first: string, second: string): boolean {
  const isAbbreviation =
    /^\D{3}/.test(first) && /^\D{3}/.test(second) && (first.startsWith(second) || second.startsWith(first));
  return (
    isAbbreviation || isWithinEditDistance(first, second, Math.floor(first.length / CHARACTERS_PER_EDIT))
  );
}

/** Tolerates misread letters, and a country that only one of the two states. */
export function isSameAddress(first: Party, second: Party): boolean {
  const [shorterWords = [], longerWords = []] = [first, second]
    .map(party => splitSearchWords(formatParts(party.addressParts)))
    .sort((left, right) => left.length - right.length);
  return (
    shorterWords.length > 0 && shorterWords.every(word => longerWords.some(other => isSameWord(word, other)))
  );
}

/** Returns `line` and the widely spaced pieces that continue it. */
function listRowPieces(segments: readonly Segment[], line: Segment): Segment[] {
  const row = [line, ...listSegmentsRightOf(segments, line)];
  return takeWhile(
    row,
    ({left}, index) => left - (row[index - 1] ?? line).right < MAX_PIECE_GAP * line.textHeight,
  );
}

/** An issuer prints its address on one line above the envelope window and in the footer. */
function isOtherAddress(segments: readonly Segment[], line: Segment): boolean {
  const pieces = listRowPieces(segments, line);
  const parts = listParts(pieces.length > 2 ? pieces : [line]);
  return parts.some(({text}, index) => hasPostalCodeWithCity(text) || (index > 1 && /\d{4}/.test(text)));
}

/** Returns the lines of the street and the name, nearest first. */
function listLinesAbove(
  segments: readonly Segment[],
  codeLine: Segment,
  headings: readonly Segment[],
): Segment[] {
  const column = takeWhile(
    listColumnSegments(segments, codeLine, 'above', MAX_LINE_GAP).slice(0, MAX_BLOCK_LINE_COUNT),
    (line, index) =>
      !headings.includes(line) &&
      (!isOtherAddress(segments, line) || (index === 0 && startsWithFourDigits(line.text))),
  );
  const companyIndex = column.findIndex(({text}) => endsWithLegalForm(text));
  const gaps = column.map((line, index) => getLineGap(line, column[index - 1] ?? codeLine));
  return takeWhile(
    column,
    (_line, index) =>
      index <= Math.max(1, companyIndex) ||
      getItem(gaps, index) < Math.max(...gaps.slice(0, index)) + MIN_PARAGRAPH_GAP,
  );
}

function readParty(
  segments: readonly Segment[],
  codeLine: Segment,
  headings: readonly Segment[],
): UnlabelledParty {
  const singleLineParty = parseParty([codeLine]);
  if (singleLineParty.name && singleLineParty.hasWholeAddress) return {...singleLineParty, issuerScore: 1};

  const linesAbove = listLinesAbove(segments, codeLine, headings);
  const linesBelow = listColumnSegments(segments, codeLine, 'below', MAX_CONTACT_LINE_GAP).slice(
    0,
    MAX_BLOCK_LINE_COUNT,
  );
  const party = parseParty([...linesAbove.toReversed(), codeLine, ...linesBelow.slice(0, 1)]);
  const ownLinesBelow = takeWhile(linesBelow, line => !isOtherAddress(segments, line));
  if (party.hasWholeAddress)
    return {...party, issuerScore: Number(ownLinesBelow.some(line => isContactDetail(line.text)))};

  const row = segments.filter(
    segment => segment.left <= codeLine.left && listRowPieces(segments, segment).includes(codeLine),
  );
  return {...parseParty(row.sort((left, right) => left.left - right.left)), issuerScore: 1};
}

/** Article numbers resemble postal codes, so an address needs two of three further signs. */
function isCredible(party: Party): boolean {
  const texts = party.addressParts.map(part => part.text);
  const signs = [
    texts.some(hasPostalCodeWithCity) || isCompany(party),
    texts.some(hasStreetWord),
    party.name !== null,
  ];
  return party.hasWholeAddress && signs.filter(Boolean).length >= 2;
}

/** Returns the addresses that no heading introduces, from top to bottom. */
export function listUnlabelledParties(
  segments: readonly Segment[],
  sections: readonly Section[],
): UnlabelledParty[] {
  const headings = sections.map(({heading}) => heading.segment);
  const parties = segments
    .flatMap((line, index) => {
      if (!/\d/.test(line.text) || !listParts([line]).some(part => hasPostalCode(part.text))) return [];
      const party = readParty(segments, line, headings);
      const isInFooter = segments.length - index <= MAX_FOOTER_SEGMENT_FRACTION * segments.length;
      return {
        ...party,
        issuerScore: party.issuerScore + Number(isInFooter && index > MIN_BODY_SEGMENT_COUNT),
      };
    })
    .filter(isCredible)
    .filter(party => !sections.some(section => section.hasWholeAddress && isSameAddress(section, party)));
  return parties.map(party => {
    const occurrences = parties.filter(other => isSameAddress(other, party));
    return {...party, issuerScore: sumBy(occurrences, other => other.issuerScore)};
  });
}
