import {getItem, getLastItem} from '@domain/arrays';
import {createSegment, getLineGap, isSameRow, joinText, takeWhile, type Segment} from '../segments';
import {listParts} from './addressParts';
import {
  endsWithLegalForm,
  hasHouseNumber,
  hasPostalCode,
  hasPostalCodeWithCity,
  hasStreetWord,
  isLegalForm,
  startsWithFourDigits,
} from './addressPatterns';

export interface Party {
  name: Segment | null;
  /** False when the next line may continue the name. */
  hasWholeName: boolean;
  addressParts: Segment[];
  /** True for a street, a postal code and a city. */
  hasWholeAddress: boolean;
}

/** Only the German model has the letter of "Straße". */
const MISREAD_SHARP_S = /(?<=[Ss]tra)(?:[lfI]?[BRS3&]|f[ls])(?=e\b)/;
const MAX_PARTS_BEFORE_POSTAL_CODE = 7;
const MAX_PARTS_WITHOUT_POSTAL_CODE = 3;
const MAX_CITY_LINE_GAP = 2.5;
const MAX_NAME_HEIGHT_RATIO = 2;
const STREET_BEFORE_CODE = /\p{L}{2}.*\d.* \d{4}/u;
/** As in "Frankfurt am". */
const UNFINISHED_CITY = /(-| (am|an der|con|de|del|di|la|nad|sur|upon))$/i;

export function formatParts(parts: readonly Segment[]): string {
  return parts.map(part => part.text.replace(MISREAD_SHARP_S, 'ß')).join(', ');
}

export function isCompany({name}: Party): boolean {
  return name !== null && endsWithLegalForm(name.text);
}

function isNumberedStreet({text}: Segment): boolean {
  return hasStreetWord(text) && hasHouseNumber(text) && !endsWithLegalForm(text);
}

/** A name can resemble a street, as "Studio 54" and "Alfa Catering" do, so the first part is the last choice. */
function findStreetIndex(parts: readonly Segment[]): number | undefined {
  const indexes = [
    parts.findIndex(isNumberedStreet),
    parts.findIndex(
      ({text}, index) =>
        index > 0 && (hasHouseNumber(text) || hasStreetWord(text)) && !endsWithLegalForm(text),
    ),
    parts.findIndex(({text}) => hasHouseNumber(text) && !endsWithLegalForm(text)),
  ];
  return indexes.find(index => index !== -1);
}

/** `parts` precede the address. */
function parseName(parts: readonly Segment[]): Pick<Party, 'name' | 'hasWholeName'> {
  const names = parts.filter(({text}) => /\p{L}.?\p{L}/u.test(text));
  const index = names.findIndex(({text}) => endsWithLegalForm(text));
  if (index === -1) {
    const isLogo = ({textHeight}: Segment) =>
      textHeight > MAX_NAME_HEIGHT_RATIO * getLastItem(names).textHeight;
    return {name: names.find(part => !isLogo(part)) ?? null, hasWholeName: names.length === 1};
  }

  const [previousPart, name] = [names[index - 1], getItem(names, index)];
  const isWrapped = previousPart && isLegalForm(name.text);
  return {
    name: isWrapped ? createSegment([...previousPart.words, ...name.words]) : name,
    hasWholeName: index === (isWrapped ? 1 : 0),
  };
}

/** A number shortly before a postal code with a city is a department or a post office box, and a first one an ID. */
function findPostalCodeIndex(parts: readonly Segment[]): number {
  // In "1242 Chemin Vert, 84340 Malaucène", the first number is that of the house.
  const texts = parts.map(({text}, index) =>
    startsWithFourDigits(text) && parts.slice(index + 1, index + 3).some(part => hasPostalCode(part.text))
      ? ''
      : text,
  );
  const localityIndex = texts.findIndex(hasPostalCodeWithCity);
  const codeIndex = texts.findIndex((text, index) => index > 0 && hasPostalCode(text));
  return codeIndex === -1 || (localityIndex !== -1 && localityIndex - codeIndex <= 3)
    ? localityIndex
    : codeIndex;
}

function hasCity({text}: Segment): boolean {
  return hasPostalCodeWithCity(text) || (/\p{L}{3}/u.test(text) && !STREET_BEFORE_CODE.test(text));
}

/** Returns the postal code, the rest of its row, and a city or a street that follows on the next line. */
function listLocalityParts(parts: readonly Segment[], hasStreet: boolean): Segment[] {
  const code = getItem(parts, 0);
  const row = takeWhile(
    parts,
    part => part === code || (isSameRow(part, code) && !hasPostalCodeWithCity(part.text)),
  );
  const nextPart = parts[row.length];
  if (!nextPart || getLineGap(code, nextPart) > MAX_CITY_LINE_GAP) return row;

  const lacksCity = (row.length === 1 && !hasCity(code)) || UNFINISHED_CITY.test(joinText(row));
  // In Poland and Ukraine, the street can follow the locality.
  const isContinuation = /\d/.test(nextPart.text) ? !hasStreet && hasHouseNumber(nextPart.text) : lacksCity;
  return isContinuation ? [...row, nextPart] : row;
}

/** Romanian and Italian documents often omit the postal code. */
function parsePartyWithoutCode(parts: readonly Segment[]): Party {
  const leadingParts = parts.slice(0, MAX_PARTS_WITHOUT_POSTAL_CODE);
  const street = leadingParts.find(
    part => isNumberedStreet(part) || (hasHouseNumber(part.text) && joinText(part.words).endsWith(',')),
  );
  const addressParts = street
    ? parts.filter((part, index) => isSameRow(part, street) || parts[index - 1] === street)
    : [];
  return {
    ...parseName(leadingParts.slice(0, findStreetIndex(leadingParts))),
    addressParts: addressParts.filter(({text}) => !endsWithLegalForm(text)),
    hasWholeAddress: false,
  };
}

/** `parts` precede the postal code. Without a recognizable street, the last part after the name is taken for one. */
function findAddressStartIndex(parts: readonly Segment[], streetIndex: number | undefined): number {
  const nameIndex = Math.max(
    0,
    parts.findLastIndex(({text}) => endsWithLegalForm(text)),
  );
  const index = streetIndex ?? Math.max(nameIndex + 1, parts.length - 1);
  const street = parts[index];
  if (!street) return parts.length;
  const rowStartIndex = parts.findIndex(part => isSameRow(part, street));
  return rowStartIndex > nameIndex ? rowStartIndex : index;
}

/** Reads a name, a street and a locality from consecutive lines. */
export function parseParty(lines: readonly Segment[]): Party {
  const parts = listParts(lines);
  const codeIndex = findPostalCodeIndex(parts.slice(0, MAX_PARTS_BEFORE_POSTAL_CODE + 1));
  if (codeIndex === -1) return parsePartyWithoutCode(parts);

  const code = getItem(parts, codeIndex);
  const precedingParts = parts.slice(0, codeIndex);
  const streetIndex =
    findStreetIndex(precedingParts) ?? (STREET_BEFORE_CODE.test(code.text) ? codeIndex : undefined);
  const localityParts = listLocalityParts(parts.slice(codeIndex), streetIndex !== undefined);
  const startIndex = findAddressStartIndex(precedingParts, streetIndex);
  const streetParts = precedingParts.slice(startIndex).filter(({text}) => !endsWithLegalForm(text));

  const hasStreet =
    streetIndex !== undefined || localityParts.slice(1).some(({text}) => hasHouseNumber(text));
  const hasCityPart = localityParts.length > 1 || streetParts.slice(1).some(part => isSameRow(part, code));
  return {
    ...parseName(parts.slice(0, startIndex)),
    addressParts: [...streetParts, ...localityParts],
    hasWholeAddress: hasStreet && (hasCity(code) || hasCityPart),
  };
}
