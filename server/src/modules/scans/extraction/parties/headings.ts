import {findLabel, listLabels, startsWithLabel} from '../labels';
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

export interface Heading {
  role: Role;
  segment: Segment;
  /** The text after a colon in the same segment. */
  inlineValue: Segment | null;
  /** False for a short word such as "Delivery", which also introduces things other than an address. */
  isSpecific: boolean;
}

/** The numbers are the same in every language. */
const ROLES_BY_CMR_BOX: Record<string, Role> = {
  1: 'sender',
  2: 'consignee',
  3: 'shipTo',
  4: 'shipFrom',
  5: 'otherHeading',
  16: 'otherHeading',
};

const MAX_BOX_NUMBER_LENGTH = 3;
const MIN_SPECIFIC_KEY_LENGTH = 10;
/** A phrase of this length does not begin a company's name or a sentence. */
const MIN_UNMISTAKABLE_KEY_LENGTH = 15;

export function isCmrNote(segments: readonly Segment[]): boolean {
  const boxHeadings = segments.filter(({text}) => /^\d\d?\.? \p{Lu}/u.test(text));
  return segments.some(({text}) => /\bCMR\b/.test(text)) && boxHeadings.length >= 4;
}

function parseHeading(segment: Segment): Heading | null {
  const label = findLabel(segment, ROLES);
  const role = ROLES.find(candidate => label?.terms.includes(candidate));
  if (!label || !role) return null;

  // Only a box number or a translation may precede the phrase.
  const prefix = sliceSegment(segment, 0, label.startIndex)?.text ?? '';
  const isFirstPhrase = prefix.length <= MAX_BOX_NUMBER_LENGTH && label === listLabels(segment)[0];
  if (!isFirstPhrase && !prefix.endsWith('/')) return null;

  const rest = sliceSegment(segment, label.endIndex);
  const colonIndex = segment.words.findIndex(word => word.text.endsWith(':'));
  const isPhraseComplete =
    !rest ||
    colonIndex === label.endIndex - 1 ||
    /^[:({/|-]/.test(rest.text) ||
    startsWithLabel(rest, [...ROLES, 'addressPart']) ||
    label.key.length >= MIN_UNMISTAKABLE_KEY_LENGTH;
  // "Kunde-Nr." is one word.
  const isCompound = (findLabel(segment, ['detail'])?.startIndex ?? Infinity) < label.endIndex;
  if (!isPhraseComplete || isCompound) return null;

  const inlineValue = colonIndex === -1 ? null : sliceSegment(segment, colonIndex + 1);
  return {role, segment, inlineValue, isSpecific: label.key.length >= MIN_SPECIFIC_KEY_LENGTH};
}

/** Finds the boxes whose caption is illegible or in another language. */
function listCmrBoxHeadings(segments: readonly Segment[], labelledHeadings: readonly Heading[]): Heading[] {
  return Object.entries(ROLES_BY_CMR_BOX).flatMap(([boxNumber, role]) => {
    if (role !== 'otherHeading' && labelledHeadings.some(heading => heading.role === role)) return [];
    const caption = new RegExp(String.raw`^${boxNumber}\.? \p{L}{3}`, 'u');
    const segment = segments.find(
      ({text}) => caption.test(text) && !hasStreetWord(text) && !hasPostalCode(text),
    );
    return segment && !parseHeading(segment) ? [{role, segment, inlineValue: null, isSpecific: true}] : [];
  });
}

export function listHeadings(segments: readonly Segment[]): Heading[] {
  const headings = segments.flatMap(segment => parseHeading(segment) ?? []);
  return isCmrNote(segments) ? [...headings, ...listCmrBoxHeadings(segments, headings)] : headings;
}
