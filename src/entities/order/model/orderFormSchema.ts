import {z} from 'zod';
import {cleanBarcode, findMatchingBarcode} from '@domain/barcode';
import {parseTunnelCode} from '@domain/hazmat';
import {parseDecimal, parseGroupedNumber} from '@domain/numberText';
import {validateOrder, type OrderFields} from '@domain/order';
import type {Stop} from '@domain/stop';
import {createRefinement, type ValidationIssue} from '@domain/validation';
import type {OrderFormValues, StopFormValues} from './orderForm';

/** Returns `barcodes` itself when `text` is blank or repeats one of them. */
export function appendBarcode(barcodes: string[], text: string): string[] {
  const barcode = cleanBarcode(text);
  return barcode === '' || findMatchingBarcode(barcodes, barcode) ? barcodes : [...barcodes, barcode];
}

function parseStop(values: StopFormValues): Stop {
  const {id, address, timeZone, windowStart, windowEnd} = values;
  return {
    id,
    ...(address ?? {address: '', lat: NaN, lon: NaN, timeZone}),
    windowStart,
    windowEnd,
    serviceMin: parseDecimal(values.serviceMin) ?? NaN,
    contactPhone: values.contactPhone.trim() || null,
  };
}

function parseHazmat({hasHazmat, hazardClass, unNumber, tunnelCode}: OrderFormValues) {
  if (!hasHazmat) return {hazardClass: null, unNumber: null, tunnelCode: null};
  return {
    hazardClass,
    unNumber: unNumber.replace(/\s/g, '').replace(/^UN[-:.]?(?=\d)/i, '') || null,
    tunnelCode: parseTunnelCode(tunnelCode),
  };
}

/** An unparsable number becomes NaN, which fails its range rule, so that one pass reports every issue. */
function parseOrderForm(values: OrderFormValues): OrderFields {
  return {
    customer: values.customer.trim(),
    weightKg: parseGroupedNumber(values.weightKg.replace(/kg\s*$/i, '')) ?? NaN,
    pickup: parseStop(values.pickup),
    delivery: parseStop(values.delivery),
    ...parseHazmat(values),
    barcodes: appendBarcode(values.barcodes, values.barcodeText),
    notes: values.notes.trim(),
    sourceScanId: values.sourceScanId,
  };
}

/** Covers the input that parsing maps to null, which `validateOrder` cannot distinguish from no input. */
function validateHazmatInput({hasHazmat, hazardClass, tunnelCode}: OrderFormValues): ValidationIssue[] {
  if (!hasHazmat) return [];
  const issues: ValidationIssue[] = [];
  if (hazardClass === null) issues.push({path: ['hazardClass'], code: 'hazard_class_required'});
  if (parseTunnelCode(tunnelCode) === null)
    issues.push({path: ['tunnelCode'], code: tunnelCode.trim() ? 'tunnel_code' : 'tunnel_code_required'});
  return issues;
}

function validateOrderForm(values: OrderFormValues): ValidationIssue[] {
  return [...validateHazmatInput(values), ...validateOrder(parseOrderForm(values))];
}

export const orderFormSchema = z
  .custom<OrderFormValues>()
  .superRefine(createRefinement(validateOrderForm))
  .transform(parseOrderForm);
