import {z} from 'zod';
import {parseDecimal, parseGroupedNumber} from '@domain/numberText';

function createNumberTextSchema(parseNumber: (text: string) => number | null) {
  return z.string().trim().min(1, 'required').transform(parseNumber).pipe(z.number('not_a_number'));
}

/** For small quantities such as metres, tonnes and prices. */
export const decimalTextSchema = createNumberTextSchema(parseDecimal);

/** For quantities in the thousands, such as kilograms. */
export const groupedNumberTextSchema = createNumberTextSchema(parseGroupedNumber);
