import {buildOrder} from '@test/factories/order';
import {buildRoute} from '@test/factories/route';
import {TEST_NOW} from '@test/factories/time';
import {classifyScan, getChecklist} from './checklist';
import {indexById} from './sync/protocol';

const order = buildOrder({barcodes: ['050000463916']});
const otherOrder = buildOrder({barcodes: ['SL-48211', '050000463916']});
const route = buildRoute({orders: [order, otherOrder]});
const [pickup, delivery, otherPickup] = route.stops;

function buildSources(pickupBarcodes = [], routeId = route.id) {
  const scans = pickupBarcodes.map(barcode => ({barcode, scannedAt: TEST_NOW}));
  return {
    orders: indexById([order, otherOrder]),
    scanLists: indexById([{id: 'list', routeId, stopId: pickup.id, scans}]),
  };
}

describe('classifyScan', () => {
  it.each(['050000463916', '0050000463916'])('matches %s to the same item', barcode => {
    expect(classifyScan(buildSources(), route, pickup, barcode)).toEqual({
      type: 'matched',
      barcode: '050000463916',
    });
  });

  it('reports a second scan of an item as repeated', () => {
    expect(classifyScan(buildSources(['050000463916']), route, pickup, '0050000463916').type).toBe(
      'repeated',
    );
  });

  it("names the stop of another order's code", () => {
    expect(classifyScan(buildSources(), route, pickup, 'SL-48211')).toMatchObject({
      type: 'wrongStop',
      otherStop: otherPickup,
    });
  });

  it('reports an unknown code as new', () => {
    expect(classifyScan(buildSources(), route, pickup, 'EXTRA').type).toBe('new');
  });
});

describe('getChecklist', () => {
  it('expects at the delivery a code that was added at the pickup', () => {
    expect(getChecklist(buildSources(['EXTRA']), route.id, delivery)).toContainEqual({
      barcode: 'EXTRA',
      scannedAt: null,
      isExpected: true,
    });
  });

  it('ignores the scans of an earlier route of the order', () => {
    expect(getChecklist(buildSources(['050000463916'], 'earlier-route'), route.id, pickup)).toMatchObject([
      {scannedAt: null},
    ]);
  });
});
