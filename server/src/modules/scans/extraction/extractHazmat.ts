import {HAZARD_CLASSES, parseTunnelCode, type HazardClass, type TunnelCode} from '@domain/hazmat';
import type {ScanField} from '@domain/scan';
import type {ScanFields} from '../schemas';
import {CERTAINTY, createField} from './confidence';
import {listLabelledValues, type LabelledValue} from './labels';
import {listColumnSegments, listSegmentsRightOf, type Segment} from './segments';

const UN_NUMBER = /\bUN[ .:-]*(\d{4})(?!\d)/;
const CLASS_NUMBER = String.raw`([1-9](?:\.[1-6])?)[A-S]?`;
/** ADR 5.4.1.1.1 prescribes the sequence: UN number, name, class, packing group, tunnel code. */
const CLASS_IN_DESCRIPTION = new RegExp(
  String.raw`(?:^|[,.;]? )${CLASS_NUMBER}(?:[,.;] ?| )(?:\(|PG|VG|GE|[Il1|]{1,3}(?!\w))|, ${CLASS_NUMBER}(?:, |,?$)`,
);
/** Tesseract reads the slash of a split code as I, l or 1, or omits it. */
const BRACKETED_TUNNEL_CODE = /[({]([B-E]|[-–—])(?:\d{4}[C-E]| ?[/Il1|]? ?[C-E])?[)}]/;
const DESCRIPTION_LINE_COUNT = 2;

function parseHazardClass(text: string): HazardClass | null {
  const division = new RegExp(String.raw`^\W*${CLASS_NUMBER}(?![\w.]\w|\d)`).exec(text)?.[1];
  // Classes 1 and 2 are printed with a division, which an order does not record.
  return (
    HAZARD_CLASSES.find(hazardClass => hazardClass === division || hazardClass === division?.[0]) ?? null
  );
}

function findClassInDescription(text: string): HazardClass | null {
  const match = CLASS_IN_DESCRIPTION.exec(text);
  return parseHazardClass(match?.[1] ?? match?.[2] ?? '');
}

function findBracketedTunnelCode(text: string): TunnelCode | null {
  return parseTunnelCode(BRACKETED_TUNNEL_CODE.exec(text)?.[1] ?? '');
}

function parseLabelledTunnelCode(text: string): TunnelCode | null {
  return (
    findBracketedTunnelCode(text) ?? parseTunnelCode(/^[: ]*([B-E][/\dC-E]*)(?!\p{L})/u.exec(text)?.[1] ?? '')
  );
}

function listValues<Value>(
  sources: readonly Segment[],
  findValue: (text: string) => Value | null,
): LabelledValue<Value>[] {
  return sources.flatMap(source => {
    const value = findValue(source.text);
    return value === null ? [] : [{value, source}];
  });
}

/** One misread character changes the roads that the load may use, so a hazmat field is never certain. */
function createHazmatField<Value>(values: readonly LabelledValue<Value>[]): ScanField<Value> | null {
  const [first] = values;
  if (!first) return null;
  const isUnanimous = values.every(({value}) => value === first.value);
  return createField(first.value, [first.source], isUnanimous ? CERTAINTY.ambiguous : CERTAINTY.conflicting);
}

/** Of several dangerous goods, returns the first UN number and class, and the strictest tunnel code. */
export function extractHazmat(
  segments: readonly Segment[],
): Pick<ScanFields, 'unNumber' | 'hazardClass' | 'tunnelCode'> {
  const unNumbers = [
    ...listValues(segments, text => UN_NUMBER.exec(text)?.[1] ?? null),
    ...listLabelledValues(segments, 'unNumber', text => /^\W*(\d{4})(?!\d)/.exec(text)?.[1] ?? null),
  ];
  const descriptions = unNumbers.flatMap(({source}) => [
    source,
    ...listSegmentsRightOf(segments, source),
    ...listColumnSegments(segments, source, 'below', 2).slice(0, DESCRIPTION_LINE_COUNT),
  ]);
  const hazardClasses = [
    ...listValues(descriptions, findClassInDescription),
    ...listLabelledValues(segments, 'hazardClass', parseHazardClass),
    // Without a UN number, "Class 1" is a grade of fruit.
    ...(unNumbers.length > 0 ? listLabelledValues(segments, 'anyClass', parseHazardClass) : []),
  ];
  const tunnelCodes = [
    ...listValues(descriptions, findBracketedTunnelCode),
    ...listLabelledValues(segments, 'tunnelCode', parseLabelledTunnelCode),
  ].sort((left, right) => left.value.localeCompare(right.value));

  return {
    unNumber: createHazmatField(unNumbers),
    hazardClass: createHazmatField(hazardClasses),
    tunnelCode: createHazmatField(tunnelCodes),
  };
}
