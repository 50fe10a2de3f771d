export interface ScanField<Value> {
  value: Value;
  /** An estimate, from 0 to 1, that `value` was both read correctly and assigned to the right field. */
  confidence: number;
}

const MIN_TRUSTED_CONFIDENCE = 0.9;

export function isFieldUncertain({confidence}: ScanField<unknown>): boolean {
  return confidence < MIN_TRUSTED_CONFIDENCE;
}
