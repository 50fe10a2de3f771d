import {getItem} from '@domain/arrays';
import {CERTAINTY} from '../confidence';
import {findLabel, getTextAfterColon, listLabels, startsWithLabel, type Label} from '../labels';
import {sliceSegment, type Segment} from '../segments';
import {hasPostalCode, hasStreetWord} from './addressPatterns';

/** A phrase with several meanings takes the first. */
const ROLES = [
  'shipFrom',
  'shipTo',
  'sender',
  'consignee',
  'seller',
  'buyer',
  'billTo',
  'principal',
  'otherHeading',
] as const;
export type Role = (typeof ROLES)[number];

export const SITE_ROLES: Role[] = ['shipFrom', 'shipTo'];

export interface Heading {
  role: Role;
  segment: Segment;
  /** The text after a colon in the same segment. */
  inlineValue: Segment | null;
  /** False for a short word such as "Delivery", which also introduces things other than an address. */
  isSpecific: boolean;
  /** The confidence that the heading has this role. */
  certainty: number;
}

/** The numbers are the same in every language, but the IRU form of 2007 swaps boxes 3 and 4. */
const ROLES_BY_CMR_BOX: Record<string, Role> = {
  1: 'sender',
  2: 'consignee',
  3: 'shipTo',
  4: 'shipFrom',
  5: 'otherHeading',
  16: 'otherHeading',
};

/** Also matches a number that was misread as one letter. */
const BOX_NUMBER = /^(\P{L}{1,3}|.)$/u;
/** As in "Ladestelle 2:" and "Loading 13.01.2027". */
const ORDINAL_OR_DATE = /^(#?\d\b\.? ?($|[:/-])|\d\d[./]\d\d[./]\d\d)/;
const MAX_PREFIX_WORD_COUNT = 3;
const MIN_SPECIFIC_KEY_LENGTH = 10;
/** A phrase of this length does not begin a company's name or a sentence. */
const MIN_UNMISTAKABLE_KEY_LENGTH = 15;

export function isCmrNote(segments: readonly Segment[]): boolean {
  const boxHeadings = segments.filter(({text}) => /^\d\d?\.? \p{Lu}/u.test(text));
  return segments.some(({text}) => /\bCMR\b/.test(text)) && boxHeadings.length >= 4;
}

/** A box number, a translation, or words such as "Address of the" may precede the phrase. */
function hasHeadingPrefix(segment: Segment, label: Label): boolean {
  const prefix = sliceSegment(segment, 0, label.startIndex);
  if (!prefix) return label === listLabels(segment)[0];
  return (
    BOX_NUMBER.test(prefix.text) ||
    prefix.text.endsWith('/') ||
    (startsWithLabel(prefix, ['addressPart']) &&
      prefix.words.length <= MAX_PREFIX_WORD_COUNT &&
      !prefix.text.includes(':'))
  );
}

/** False when the phrase only begins a longer one, as in "Delivery terms" and "Kunde-Nr.". */
function hasHeadingSuffix(segment: Segment, label: Label): boolean {
  if ((findLabel(segment, ['detail'])?.startIndex ?? Infinity) < label.endIndex) return false;
  const suffix = sliceSegment(segment, label.endIndex);
  return (
    !suffix ||
    getItem(segment.words, label.endIndex - 1).text.endsWith(':') ||
    /^[:({/|-]/.test(suffix.text) ||
    ORDINAL_OR_DATE.test(suffix.text) ||
    startsWithLabel(suffix, [...ROLES, 'addressPart']) ||
    label.key.length >= MIN_UNMISTAKABLE_KEY_LENGTH
  );
}

function findInlineValue(segment: Segment): Segment | null {
  const value = getTextAfterColon(segment);
  // In "Consignee: name, address", the caption continues after the colon.
  const isCaption = value && startsWithLabel(value, ['addressPart']) && !/\d/.test(value.text);
  return isCaption ? null : value;
}

function parseHeading(segment: Segment): Heading | null {
  const label = findLabel(segment, ROLES);
  const role = ROLES.find(candidate => label?.terms.includes(candidate));
  if (!label || !role || !hasHeadingPrefix(segment, label) || !hasHeadingSuffix(segment, label)) return null;
  return {
    role,
    segment,
    inlineValue: findInlineValue(segment),
    isSpecific: label.key.length >= MIN_SPECIFIC_KEY_LENGTH,
    certainty: CERTAINTY.labelled,
  };
}

/** Finds the boxes whose caption is illegible or in another language. */
function listCmrBoxHeadings(segments: readonly Segment[], labelledHeadings: readonly Heading[]): Heading[] {
  return Object.entries(ROLES_BY_CMR_BOX).flatMap(([boxNumber, role]) => {
    if (role !== 'otherHeading' && labelledHeadings.some(heading => heading.role === role)) return [];
    const caption = new RegExp(String.raw`^${boxNumber}\.? \p{L}{3}`, 'u');
    const segment = segments.find(
      ({text}) => caption.test(text) && !hasStreetWord(text) && !hasPostalCode(text),
    );
    if (!segment || parseHeading(segment)) return [];
    return {role, segment, inlineValue: null, isSpecific: true, certainty: CERTAINTY.ambiguous};
  });
}

export function listHeadings(segments: readonly Segment[]): Heading[] {
  const headings = segments.flatMap(segment => parseHeading(segment) ?? []);
  return isCmrNote(segments) ? [...headings, ...listCmrBoxHeadings(segments, headings)] : headings;
}
