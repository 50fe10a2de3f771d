import {buildOrder, buildStop} from '@test/factories/order';
import {createCandidateRows, insertGroupRows} from './pickerRows';

const TODAY = '2027-01-12T09:00:00.000Z';
const TOMORROW = '2027-01-13T09:00:00.000Z';

const buildDelivery = (customer, address, windowStart) =>
  buildOrder({customer, delivery: buildStop({address, windowStart})});

const rows = insertGroupRows(
  createCandidateRows([
    buildDelivery('A', 'Am Kanal 1, 14467 Potsdam', null),
    buildDelivery('B', 'Lahnstraße 50, 12055 Berlin', TODAY),
    buildDelivery('C', 'Am Kanal 1, 14467 Potsdam', TOMORROW),
    buildDelivery('D', 'Am Kanal 1, 14467 Potsdam', TODAY),
    buildDelivery('E', 'Seestraße 4, 13353 Berlin', TODAY),
  ]),
);

function listGroupCustomers(type) {
  return rows.filter(row => row.type === type).map(row => row.orders.map(order => order.customer));
}

it('groups orders by day, with undated orders last', () => {
  expect(listGroupCustomers('day')).toEqual([['B', 'E', 'D'], ['C'], ['A']]);
});

it('groups the orders of each day by the locality of their delivery', () => {
  expect(listGroupCustomers('locality')).toEqual([['B', 'E'], ['D'], ['C'], ['A']]);
});
