import {MAX_ROUTE_STOP_COUNT} from '@domain/routeRules';
import {indexById} from '@domain/sync/protocol';
import {getLocalDayIndex} from '@domain/timeZone';
import {buildOrder, buildStop, PAINT_HAZMAT} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {TEST_NOW} from '@test/factories/time';
import {createOrderRows, insertDayRows, searchOrderRows} from './orderRows';

const TODAY_INDEX = getLocalDayIndex(Date.parse(TEST_NOW), 'Europe/Berlin');

const createRows = (orders, routes = []) => createOrderRows(orders, indexById(routes), TODAY_INDEX);
const buildDatedOrder = windowStart => buildOrder({pickup: buildStop({windowStart})});
const getDayOffsets = rows => rows.map(({dayIndex}) => dayIndex && dayIndex - TODAY_INDEX);

it('sorts undated orders first, then today and later days, then past days', () => {
  const orders = [10, 14, 12, 11, 13].map(day => buildDatedOrder(`2027-01-${day}T08:00:00.000Z`));

  expect(getDayOffsets(createRows([...orders, buildOrder()]))).toEqual([null, 0, 1, 2, -1, -2]);
});

it("takes the day in the stop's time zone", () => {
  expect(getDayOffsets(createRows([buildDatedOrder('2027-01-12T23:30:00.000Z')]))).toEqual([1]);
});

it("uses the route's day for an order without a window", () => {
  const route = buildRoute({startAt: '2027-01-14T06:00:00.000Z'});

  expect(getDayOffsets(createRows([buildOrder({routeId: route.id})], [route]))).toEqual([2]);
});

it.each(['lodz', 'MEBLE lahnstrasse', 'UN 1263', 'pal-0042', 'forklift'])('finds an order by "%s"', query => {
  const order = buildOrder({
    ...PAINT_HAZMAT,
    customer: 'Meble Łódź',
    barcodes: ['PAL-0042'],
    notes: 'No forklift',
  });

  expect(searchOrderRows(createRows([buildOrder(), order]), query).map(row => row.order)).toEqual([order]);
});

it("limits a day's draftIds to the orders that fit on one route", () => {
  const [dayRow] = insertDayRows(createRows(Array.from({length: 100}, () => buildOrder())));

  expect(dayRow.draftIds).toHaveLength(MAX_ROUTE_STOP_COUNT / 2);
});
