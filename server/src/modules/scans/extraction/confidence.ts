import type {ScanField} from '@domain/scan';
import {hasAlphanumeric, type Segment} from './segments';

/** The confidence that a text belongs to a field. Only `labelled` is high enough to go unhighlighted. */
export const CERTAINTY = {labelled: 0.97, ambiguous: 0.85, inferred: 0.7, incomplete: 0.6, conflicting: 0.5};

/** A field is as reliable as its assignment or its least legible word, whichever is lower. */
export function createField<Value>(
  value: Value,
  sources: readonly Segment[],
  certainty: number,
): ScanField<Value> {
  const words = sources.flatMap(segment => segment.words).filter(word => hasAlphanumeric(word.text));
  return {value, confidence: Math.min(certainty, ...words.map(word => word.confidence))};
}
