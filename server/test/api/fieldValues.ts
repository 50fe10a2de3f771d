import fc from 'fast-check';
import {hasType} from './openApi';

// prettier-ignore
const UNUSUAL_TEXTS = [
  '', ' ', '\0', '\ud800', 'a\r\nb: c', "'; --", '%_\\', '<b>{{name}}</b>', '__proto__', 'constructor', '(([', 'İßﬃ🚚',
  '91, 181', '-1', '1e999', 'NaN', '~~~~~~~~~~~~', 'M0 0L1e99 0', 'Etc/GMT-14', '+01:00',
];
// prettier-ignore
const EXTREME_INSTANTS = [
  '0000-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '2027-03-28T02:30:00+01:00',
  '2199-12-31T23:59:59.999Z', '9999-12-31T23:59:59-23:59',
];
const MISTYPED_VALUES = [undefined, null, true, 0, -1e308, 'text', [], [null], [[]], {}];

const isNumeric = schema => hasType(schema, 'number') || hasType(schema, 'integer');
const repeatItem = (validItems, length) => Array(length).fill(validItems?.[0] ?? 'a');

/** Returns values just outside each limit of `schema`. */
export function listExcessiveValues(schema, validValue) {
  const {format, maxLength, maxItems, minimum, maximum} = schema;
  if (schema.enum || format === 'uuid') return ['unlisted'];
  if (format === 'binary') return [Buffer.alloc(maxLength + 1)];
  if (maxLength) return ['a'.repeat(maxLength + 1)];
  if (maxItems) return [repeatItem(validValue, maxItems + 1)];
  return isNumeric(schema) ? [minimum - 1, maximum + 1] : [];
}

function createTextArbitrary({maxLength = 36}) {
  const text = fc.oneof(fc.constantFrom(...UNUSUAL_TEXTS), fc.string({unit: 'binary'}));
  return fc.oneof(
    text,
    text.map(pattern => ''.padEnd(maxLength, pattern)),
  );
}

/** Values of the right type, most of which pass validation and reach the handler. */
function createExtremeArbitrary(schema, validValue) {
  const {minimum: min, maximum: max} = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date-time') return fc.constantFrom(...EXTREME_INSTANTS);
  if (hasType(schema, 'string')) return createTextArbitrary(schema);
  if (isNumeric(schema)) return fc.oneof(fc.constantFrom(min, max), fc.double({min, max, noNaN: true}));
  if (hasType(schema, 'array'))
    return fc.constantFrom(0, 1, 2, schema.maxItems).map(length => repeatItem(validValue, length));
  return hasType(schema, 'boolean') ? fc.boolean() : fc.jsonValue({maxDepth: 2});
}

export function createValueArbitrary(schema, validValue) {
  if (schema.format === 'binary') {
    const damagedJpeg = fc.tuple(fc.nat(validValue.length), fc.uint8Array());
    return damagedJpeg.map(([length, suffix]) => Buffer.concat([validValue.subarray(0, length), suffix]));
  }
  return fc.oneof(fc.constantFrom(...MISTYPED_VALUES), createExtremeArbitrary(schema, validValue));
}
