import {buildOrder, buildStop, PAINT_HAZMAT} from '@test/factories/order';
import {validateOrder} from './order';

const NINE = '2027-01-12T09:00:00.000Z';
const TEN = '2027-01-12T10:00:00.000Z';

it.each([
  ['a customer of 120 characters', {customer: 'a'.repeat(120)}],
  ['0 kg', {weightKg: 0}],
  ['40,000 kg', {weightKg: 40_000}],
  ['dangerous goods with a tunnel code', PAINT_HAZMAT],
  ['a phone number as printed', {pickup: buildStop({contactPhone: '+49 (0)30 / 12 34-56'})}],
])('accepts %s', (_name, fields) => {
  expect(validateOrder(buildOrder(fields))).toEqual([]);
});

it.each([
  ['customer', 'required', {customer: '  '}],
  ['customer', 'too_long', {customer: 'a'.repeat(121)}],
  ['weightKg', 'range_kilograms', {weightKg: 40_001}],
  ['weightKg', 'range_kilograms', {weightKg: NaN}],
  ['unNumber', 'un_number', {...PAINT_HAZMAT, unNumber: '126'}],
  ['tunnelCode', 'tunnel_code_required', {...PAINT_HAZMAT, tunnelCode: null}],
  ['hazardClass', 'hazard_class_required', {unNumber: '1263'}],
  ['barcodes', 'too_many_barcodes', {barcodes: Array(201).fill('A')}],
  ['pickup.address', 'not_geocoded', {pickup: buildStop({lat: NaN})}],
  ['pickup.contactPhone', 'phone', {pickup: buildStop({contactPhone: 'ask Anna'})}],
  ['pickup.windowEnd', 'window_end_before_start', {pickup: buildStop({windowStart: TEN, windowEnd: NINE})}],
  ['pickup.windowEnd', 'window_end_before_start', {pickup: buildStop({windowStart: TEN, windowEnd: TEN})}],
  [
    'delivery.windowEnd',
    'delivery_window_before_pickup',
    {pickup: buildStop({windowStart: TEN}), delivery: buildStop({windowEnd: NINE})},
  ],
])('reports %s as %s', (path, code, fields) => {
  expect(validateOrder(buildOrder(fields))).toMatchObject([{path: path.split('.'), code}]);
});
