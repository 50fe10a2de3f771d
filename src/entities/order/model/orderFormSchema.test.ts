import fc from 'fast-check';
import {buildOrder, PAINT_HAZMAT} from '@test/factories/order';
import {createOrderFormValues} from './orderForm';
import {orderFormSchema} from './orderFormSchema';

const LOCALE = {deviceTimeZone: 'Europe/Berlin', formatInputNumber: String};

function parseForm(changes, draft = buildOrder(PAINT_HAZMAT)) {
  return orderFormSchema.safeParse({...createOrderFormValues(draft, LOCALE), ...changes});
}

const getIssues = result => result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);

it.each([
  ['weightKg', '6.400', 6400],
  ['weightKg', '6 400,5 kg', 6400.5],
  ['unNumber', 'UN 1263', '1263'],
  ['unNumber', 'un-0336', '0336'],
  ['tunnelCode', '(d/e)', 'D'],
  ['tunnelCode', 'B1000C', 'B'],
  ['tunnelCode', '(-)', 'E'],
])('parses the %s text "%s"', (field, text, expectedValue) => {
  expect(parseForm({[field]: text}).data[field]).toBe(expectedValue);
});

it('returns the fields of an unchanged order', () => {
  const order = buildOrder({...PAINT_HAZMAT, barcodes: ['A-1'], notes: 'Gate 2'});
  const {id, status, routeId, createdBy, updatedAt, ...fields} = order;

  expect(parseForm({}, order).data).toEqual(fields);
});

it('never parses the decimals of a stored weight as a thousands group', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 999_999}), weightGrams => {
      const weightKg = weightGrams / 1000;
      expect(parseForm({}, buildOrder({weightKg})).data.weightKg).toBeCloseTo(weightKg, 1);
    }),
  );
});

it('reports every issue of an empty form at once', () => {
  expect(getIssues(parseForm({hasHazmat: true}, {})).sort()).toEqual([
    'customer: required',
    'delivery.address: not_geocoded',
    'hazardClass: hazard_class_required',
    'pickup.address: not_geocoded',
    'tunnelCode: tunnel_code_required',
    'weightKg: range_kilograms',
  ]);
});

it('rejects an address that has no coordinates', () => {
  const draft = {...buildOrder(), delivery: {address: 'Lahnstr. 50'}};

  expect(getIssues(parseForm({}, draft))).toEqual(['delivery.address: not_geocoded']);
});

it('rejects an unknown tunnel code', () => {
  expect(getIssues(parseForm({tunnelCode: 'F'}))[0]).toBe('tunnelCode: tunnel_code');
});

it('clears the hazmat fields when hasHazmat is false', () => {
  expect(parseForm({hasHazmat: false}).data).toMatchObject({
    hazardClass: null,
    unNumber: null,
    tunnelCode: null,
  });
});

it('includes a barcode that is typed but not added', () => {
  expect(parseForm({barcodes: ['A1'], barcodeText: ' B2 '}).data.barcodes).toEqual(['A1', 'B2']);
});

it('drops a typed barcode that repeats a listed one', () => {
  expect(parseForm({barcodes: ['A1'], barcodeText: 'a1'}).data.barcodes).toEqual(['A1']);
});
