import {sumBy} from '@domain/arrays';
import type {IndexedPlace} from '../indexedPlace';
import {getCountryKeys} from '../text/countries';
import {isWithinEditDistance} from '../text/edits';
import {getHouseKey} from '../text/houseNumbers';
import {getPostcodeKey, splitNameWords} from '../text/nameKeys';
import {isSegmentStart, type ParsedQuery, type QueryHouseNumber, type QueryWord} from '../text/parseQuery';
import {IMPLIED_STREET_TYPES, LEGAL_FORMS, STREET_TYPES} from '../text/vocabulary';
import {COSTS} from './costs';
import {listNameMatches, type NameMatch} from './matchName';
import {UnmatchedWords} from './unmatchedWords';

/** A reading of the whole query as one place. */
export interface PlaceMatch {
  place: IndexedPlace;
  houseNumber: QueryHouseNumber | null;
  cost: number;
  /** The name is spelled exactly, the postcode or the city agrees, and no word contradicts the place. */
  isConfirmed: boolean;
}

interface MatchContext {
  query: ParsedQuery;
  place: IndexedPlace;
  nameMatch: NameMatch;
  unmatched: UnmatchedWords;
}

const POSTCODE_WORD = /^\d{4,}$/;
// Bounds the work for a query that repeats a name many times.
const MAX_NAME_MATCH_COUNT = 8;
const MIN_AREA_LENGTH_FOR_TYPO = 5;

/** Takes the number after the street name, or else the one before it. Only generic words may lie between. */
function takeHouseNumber({query, place, nameMatch, unmatched}: MatchContext): QueryHouseNumber | null {
  if (place.kind !== 'street') return null;
  const isAdjacent = (endIndex: number, startIndex: number) =>
    endIndex <= startIndex && query.words.slice(endIndex, startIndex).every(word => word.isGeneric);
  const candidates = query.houseNumbers.filter(candidate => unmatched.hasRange(candidate));
  const houseNumber =
    candidates.find(candidate => isAdjacent(nameMatch.endIndex, candidate.startIndex)) ??
    candidates.find(candidate => isAdjacent(candidate.endIndex, nameMatch.startIndex));
  if (houseNumber) unmatched.removeRange(houseNumber);
  return houseNumber ?? null;
}

/** Takes a neighbouring, misspelled or incomplete area name, and returns its cost. */
function takeInexactAreas({query, place, unmatched}: MatchContext): {
  nearbyCost: number;
  spellingCost: number;
} {
  const hasNearbyArea = unmatched.removeKeys(place.nearbyKeys);
  const hasPrefix = unmatched.removeSpans(
    ({endIndex, fullText}) =>
      endIndex === query.words.length &&
      [...place.areaKeys, ...place.nearbyKeys].some(key => key.startsWith(fullText)),
  );
  const hasTypo = unmatched.removeSpans(
    ({fullText}) =>
      fullText.length >= MIN_AREA_LENGTH_FOR_TYPO &&
      !/\d/.test(fullText) &&
      place.areaKeys.some(key => isWithinEditDistance(fullText, key, 1)),
  );
  return {
    nearbyCost: hasNearbyArea ? COSTS.nearbyArea : 0,
    spellingCost: (hasPrefix ? COSTS.incompleteArea : 0) + (hasTypo ? COSTS.typo : 0),
  };
}

/** A generic word may also be contracted, as `boulevard` is to `bd`. */
function isAbbreviation(word: QueryWord, nameWord: string): boolean {
  if (/\d/.test(word.text)) return word.text === nameWord;
  if (nameWord.startsWith(word.text)) return true;
  // The map may have the abbreviation, and the query the whole word.
  if (STREET_TYPES.has(word.text) && STREET_TYPES.has(nameWord) && word.text.startsWith(nameWord))
    return true;
  if (!word.isGeneric || word.text[0] !== nameWord[0]) return false;
  return new RegExp([...word.text].join('.*')).test(nameWord);
}

/**
 * Takes the words that stand for parts of the name that its key omits. Returns whether the query then has
 * the whole name with its street type, which distinguishes "Marktstr." from "Marktplatz".
 */
function takeAbbreviations({place, nameMatch, unmatched}: MatchContext): boolean {
  const nameWords = splitNameWords(nameMatch.name);
  const streetTypes = nameWords.filter(nameWord => STREET_TYPES.has(nameWord));
  const omittedWords = [...(nameMatch.form === 'full' ? [] : nameWords), ...splitNameWords(place.street)];
  const abbreviations = unmatched.removeWords(word =>
    omittedWords.some(omitted => isAbbreviation(word, omitted)),
  );
  if (streetTypes.length === 0) unmatched.removeWords(word => IMPLIED_STREET_TYPES.has(word.text));

  if (nameMatch.form !== 'core') return nameMatch.form === 'full';
  return streetTypes.every(streetType => abbreviations.some(word => isAbbreviation(word, streetType)));
}

/** Takes the unknown words before `addressStartIndex` as the addressee, and returns their cost. */
function takeCompany({query, unmatched}: MatchContext, addressStartIndex: number): number {
  const companyEndIndex = query.words.findLastIndex(
    (word, index) =>
      index <= addressStartIndex &&
      (isSegmentStart(word) || LEGAL_FORMS.has(query.words[index - 1]?.text ?? '')),
  );
  const separatedWords = unmatched.removeWords(
    (word, index) => index < companyEndIndex && !POSTCODE_WORD.test(word.text),
  );
  const unseparatedWords = unmatched.removeWords(
    (word, index) => index < addressStartIndex && !word.isGeneric && !POSTCODE_WORD.test(word.text),
  );
  if (unseparatedWords.length > 0) return COSTS.unseparatedCompany;
  return separatedWords.some(word => !word.isGeneric) ? COSTS.separatedCompany : 0;
}

function getExtraWordCost({text, isGeneric}: QueryWord): number {
  if (STREET_TYPES.has(text)) return COSTS.wrongStreetType;
  if (isGeneric) return COSTS.extraGenericWord;
  return POSTCODE_WORD.test(text) ? COSTS.wrongPostcode : COSTS.unknownWord;
}

const countSignificantWords = (words: QueryWord[]) => words.filter(word => !word.isGeneric).length;

/** Assigns the words around the name to the other parts of the place. Returns null if most remain unknown. */
function matchRemainingWords(
  query: ParsedQuery,
  place: IndexedPlace,
  nameMatch: NameMatch,
): PlaceMatch | null {
  const unmatched = new UnmatchedWords(query);
  const context = {query, place, nameMatch, unmatched};
  unmatched.removeRange(nameMatch);
  const hasPostcode = unmatched.removeKeys([getPostcodeKey(place.postcode)]);
  const houseNumber = takeHouseNumber(context);
  const hasArea = unmatched.removeKeys(place.areaKeys);
  unmatched.removeKeys(getCountryKeys(place.countryCode));
  unmatched.removeKeys([getHouseKey(place.houseNumber).replaceAll('-', '')]);
  const isNameComplete = takeAbbreviations(context);
  const {nearbyCost, spellingCost} = takeInexactAreas(context);
  const companyCost = houseNumber
    ? takeCompany(context, Math.min(nameMatch.startIndex, houseNumber.startIndex))
    : 0;

  const extraWords = unmatched.listWords();
  if (countSignificantWords(extraWords) > countSignificantWords(query.words) / 2) return null;

  const isSpelledExactly = nameMatch.isSpelledExactly && spellingCost === 0;
  const isAreaConfirmed = hasPostcode || (hasArea && isNameComplete && place.kind === 'street');
  const isContradicted =
    companyCost === COSTS.unseparatedCompany ||
    extraWords.some(word => !isNameComplete || !word.isGeneric || STREET_TYPES.has(word.text));
  return {
    place,
    houseNumber,
    cost: nameMatch.cost + nearbyCost + spellingCost + companyCost + sumBy(extraWords, getExtraWordCost),
    isConfirmed: isSpelledExactly && isAreaConfirmed && !isContradicted,
  };
}

/** Returns the cheapest reading of `query` as `place`, or null if there is none. */
export function matchPlace(query: ParsedQuery, place: IndexedPlace): PlaceMatch | null {
  const matches = listNameMatches(query, place)
    .slice(0, MAX_NAME_MATCH_COUNT)
    .flatMap(nameMatch => matchRemainingWords(query, place, nameMatch) ?? []);
  return matches.sort((left, right) => left.cost - right.cost)[0] ?? null;
}
