import {COMPANIES} from '../../server/dev/sample-region/landmarks';
import {PAINT_HAZMAT} from '../../test/factories/order';
import {buildTrip} from '../support/planning';

const {paintFactory, furnitureFactory, sawmill, buildersMerchant} = COMPANIES;

export const PAINT_ORDER = buildTrip(
  paintFactory.name,
  {...paintFactory, windowStart: '2027-01-12T07:00:00.000Z', windowEnd: '2027-01-12T09:00:00.000Z'},
  {...furnitureFactory, windowEnd: '2027-01-12T10:00:00.000Z', contactPhone: '+49 89 99998 106'},
  {
    ...PAINT_HAZMAT,
    weightKg: 6400,
    barcodes: ['00340123450000000017', '00340123450000000024'],
    notes: 'Brama 2, rampa z tyłu.',
  },
);

export const TIMBER_ORDER = buildTrip(
  sawmill.name,
  {...sawmill, windowStart: '2027-01-12T07:15:00.000Z', windowEnd: '2027-01-12T09:30:00.000Z'},
  {...buildersMerchant, windowEnd: '2027-01-12T11:00:00.000Z'},
  {weightKg: 11_200},
);
