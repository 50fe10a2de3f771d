import {splitSearchWords} from '@domain/searchText';
import {listColumnSegments, listSegmentsRightOf, takeWhile, type Segment} from '../segments';
import {hasHouseNumber, hasPostalCodeWithCity, hasStreetWord, isContactDetail} from './addressPatterns';
import {formatParts, listParts, parseParty, type Party} from './parseParty';
import type {Section} from './sections';

export interface UnlabelledParty extends Party {
  /** The number of signs that this party issued the document. */
  issuerScore: number;
}

const MAX_LINE_GAP = 2.5;
const MAX_PIECE_GAP = 6;
const MAX_LINES_ABOVE_LOCALITY = 4;
const MAX_CONTACT_LINE_COUNT = 6;
const MIN_SHARED_WORD_FRACTION = 0.75;

/** Tolerates a misread word, and a country that only one of the two states. */
export function isSameAddress(first: Party, second: Party): boolean {
  const [shorterWords = [], longerWords = []] = [first, second]
    .map(party => splitSearchWords(formatParts(party.addressParts)))
    .sort((left, right) => left.length - right.length);
  const sharedWords = shorterWords.filter(word => longerWords.includes(word));
  return sharedWords.length > 0 && sharedWords.length >= MIN_SHARED_WORD_FRACTION * shorterWords.length;
}

function hasLocality(line: Segment): boolean {
  return /\d/.test(line.text) && listParts([line]).some(part => hasPostalCodeWithCity(part.text));
}

function hasStreet({addressParts}: Party): boolean {
  return addressParts.some(
    ({text}) => hasStreetWord(text) || (hasHouseNumber(text) && !hasPostalCodeWithCity(text)),
  );
}

/** Returns the widely spaced pieces that continue a one-line address. */
function listRowContinuation(segments: readonly Segment[], line: Segment): Segment[] {
  const row = listSegmentsRightOf(segments, line);
  return takeWhile(
    row,
    ({left}, index) => left - (row[index - 1] ?? line).right < MAX_PIECE_GAP * line.textHeight,
  );
}

function readParty(segments: readonly Segment[], localityLine: Segment): UnlabelledParty {
  // An issuer prints its address on one line above the envelope window and in the footer.
  const singleLineParty = parseParty([localityLine]);
  if (singleLineParty.name && hasStreet(singleLineParty)) return {...singleLineParty, issuerScore: 1};

  const column = listColumnSegments(segments, localityLine, 'above', MAX_LINE_GAP);
  const linesAbove = takeWhile(
    column,
    line => ![line, ...listRowContinuation(segments, line)].some(hasLocality),
  ).slice(0, MAX_LINES_ABOVE_LOCALITY);
  const hasContactDetails = listColumnSegments(segments, localityLine, 'below', MAX_LINE_GAP)
    .slice(0, MAX_CONTACT_LINE_COUNT)
    .some(line => isContactDetail(line.text));
  return {...parseParty([...linesAbove.reverse(), localityLine]), issuerScore: Number(hasContactDetails)};
}

/** Returns the addresses that no heading introduces, from top to bottom. */
export function listUnlabelledParties(
  segments: readonly Segment[],
  sections: readonly Section[],
): UnlabelledParty[] {
  const parties = segments
    .filter(hasLocality)
    .map(line => readParty(segments, line))
    .filter(party => hasStreet(party) && !sections.some(section => isSameAddress(section, party)));
  return parties.map(party => {
    const isRepeated = parties.some(other => other !== party && isSameAddress(other, party));
    return {...party, issuerScore: party.issuerScore + Number(isRepeated)};
  });
}
