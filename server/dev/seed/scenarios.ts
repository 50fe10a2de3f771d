import type {Role} from '@domain/account';
import type {OrderFields} from '@domain/order';
import type {StopEvent} from '@domain/stopEvent';
import type {SiteName} from './sites';
import type {SEED_VEHICLES} from './vehicles';

/** Hours from now. */
export type WindowHours = [start: number | null, end: number | null];

export interface SampleOrder
  extends
    Pick<OrderFields, 'weightKg' | 'notes'>,
    Partial<Pick<OrderFields, 'hazardClass' | 'unNumber' | 'tunnelCode' | 'barcodes'>> {
  /** The sender is the customer. */
  from: SiteName;
  to: SiteName;
  pickupHours?: WindowHours;
  deliveryHours?: WindowHours;
}

/** Starts at the depot, and visits all pickups and then all deliveries. */
export interface SampleRoute {
  driver: Role;
  vehicle: keyof typeof SEED_VEHICLES;
  /** Hours from now. */
  startHours: number;
  returnsToDepot?: boolean;
  /** The outcomes of the first stops. */
  outcomes?: StopEvent[];
}

/** Sample data that is seeded, and later kept or replaced, as a unit. */
export interface Scenario {
  orders: SampleOrder[];
  route?: SampleRoute;
}

const DONE: StopEvent = {type: 'done'};

export const SCENARIOS = {
  driverRoute: {
    route: {driver: 'driver', vehicle: 'truck', startHours: 0},
    orders: [
      {
        from: 'paintFactory',
        to: 'furnitureFactory',
        pickupHours: [-1, 1],
        deliveryHours: [0, 3],
        weightKg: 4800,
        hazardClass: '3',
        unNumber: '1263',
        tunnelCode: 'D',
        barcodes: ['00340123450000000017', '00340123450000000024'],
        notes: '6 pallets of wood varnish. ADR papers are at the gate house.',
      },
      {
        from: 'sawmill',
        to: 'buildersMerchant',
        pickupHours: [0, 2],
        deliveryHours: [null, 4],
        weightKg: 9200,
        barcodes: ['SL-48211'],
        notes: 'Roof beams, loaded by crane. Deliver to hall 2.',
      },
    ],
  },
  ownerRoute: {
    route: {driver: 'owner', vehicle: 'truck', startHours: 3.5},
    orders: [
      {
        from: 'beverageWholesaler',
        to: 'brewery',
        pickupHours: [null, 5],
        deliveryHours: [null, 7],
        weightKg: 7400,
        notes: '18 pallets of empty crates. Exchange the pallets.',
      },
      {
        from: 'paperMill',
        to: 'distributionCenter',
        deliveryHours: [null, 8],
        weightKg: 11_600,
        barcodes: ['4012345678901'],
        notes: 'Cardboard, keep dry. Ramp 14.',
      },
    ],
  },
  activeRoute: {
    route: {driver: 'dispatcher', vehicle: 'van', startHours: -1, outcomes: [DONE]},
    orders: [
      {
        from: 'machineFactory',
        to: 'sawmill',
        deliveryHours: [null, 2],
        weightKg: 180,
        barcodes: ['HM-2027-0113'],
        notes: 'Spare gearbox. The saw is standing still.',
      },
    ],
  },
  completedRoute: {
    route: {
      driver: 'driver',
      vehicle: 'truck',
      startHours: -24,
      returnsToDepot: true,
      outcomes: [
        DONE,
        DONE,
        DONE,
        DONE,
        DONE,
        {type: 'failed', reason: 'nobody_present', note: 'Yard closed for stocktaking.'},
        DONE,
      ],
    },
    orders: [
      {
        from: 'dairy',
        to: 'coldStore',
        pickupHours: [-24, -22],
        deliveryHours: [-23, -20],
        weightKg: 6300,
        barcodes: ['00340123450000000116', '00340123450000000123', '00340123450000000130'],
        notes: 'Milk powder in sacks.',
      },
      {
        from: 'sawmill',
        to: 'furnitureFactory',
        deliveryHours: [null, -19],
        weightKg: 12_500,
        notes: 'Oak boards, 5 m. Unload from the side.',
      },
      {from: 'metalWorks', to: 'hardwareStore', weightKg: 1450, notes: 'Fence posts.'},
    ],
  },
  cementDraft: {
    orders: [
      {
        from: 'buildersMerchant',
        to: 'hardwareStore',
        pickupHours: [23, 28],
        deliveryHours: [25, 32],
        weightKg: 14_000,
        notes: 'Cement on 10 pallets.',
      },
    ],
  },
  lyeDraft: {
    orders: [
      {
        from: 'chemicalPlant',
        to: 'paperMill',
        deliveryHours: [24, 32],
        weightKg: 5200,
        hazardClass: '8',
        unNumber: '1824',
        tunnelCode: 'E',
        notes: '4 IBCs of sodium hydroxide solution.',
      },
    ],
  },
  beerDraft: {
    orders: [
      {
        from: 'brewery',
        to: 'beverageWholesaler',
        pickupHours: [24, 30],
        weightKg: 3900,
        barcodes: ['9012345000011'],
        notes: '60 kegs.',
      },
    ],
  },
  furnitureDraft: {
    orders: [
      {
        from: 'furnitureFactory',
        to: 'distributionCenter',
        weightKg: 640,
        notes: 'Flat-packed shelves. Do not stack.',
      },
    ],
  },
} satisfies Record<string, Scenario>;
