import {createPointFromKm, type Point} from '../geometry/point';
import {MAIN_ROADS, type MainRoad} from './roads';
import {ESTATES} from './settlements';

export interface ServiceArea {
  name: string;
  /** The area is on the right of this road or motorway carriageway. */
  road: MainRoad | 'eastbound' | 'westbound';
  position: Point;
  fuelBrand?: string;
  hasTruckParking?: boolean;
  hasCharging?: boolean;
}

const {erlbruckNorth, erlbruckWest, tannstetten, moosbering, sanktFlorach} = ESTATES;

export const COMPANIES = {
  depot: {name: 'Salmach Spedition', estate: erlbruckNorth},
  paintFactory: {name: 'Erlbach Lacke GmbH', estate: erlbruckWest},
  beverageWholesaler: {name: 'Getränke Aumüller', estate: erlbruckNorth},
  hardwareStore: {name: 'Baumarkt Erlbruck', estate: erlbruckNorth},
  metalWorks: {name: 'Rettner Metallbau', estate: erlbruckWest},
  paperMill: {name: 'Papierwerk Erlbruck', estate: erlbruckWest},
  furnitureFactory: {name: 'Möbelwerk Tannfeld', estate: tannstetten},
  machineFactory: {name: 'Hollrieder Maschinenbau', estate: tannstetten},
  coldStore: {name: 'Kühlhaus Tannstetten', estate: tannstetten},
  dairy: {name: 'Molkerei Moosbering', estate: moosbering},
  sawmill: {name: 'Sägewerk Lindacher', estate: moosbering},
  chemicalPlant: {name: 'Florach Chemie GmbH', estate: sanktFlorach},
  buildersMerchant: {name: 'Baustoffe Edtmaier', estate: sanktFlorach},
  brewery: {name: 'Brauerei Sankt Florach', estate: sanktFlorach},
  distributionCenter: {name: 'Kogel Zentrallager', estate: sanktFlorach},
};

const {federal, direct, tollFree, western} = MAIN_ROADS;

function createLocation(road: ServiceArea['road'], eastKm: number, northKm: number) {
  return {road, position: createPointFromKm(eastKm, northKm)};
}

const TRUCK_STOP = {hasTruckParking: true, hasCharging: true};

export const SERVICE_AREAS: Record<string, ServiceArea> = {
  motorwayEastbound: {
    name: 'Rasthof Lindholz Süd',
    fuelBrand: 'Viatank',
    ...TRUCK_STOP,
    ...createLocation('eastbound', -7.6, 11.2),
  },
  motorwayWestbound: {
    name: 'Rasthof Lindholz Nord',
    fuelBrand: 'Viatank',
    ...TRUCK_STOP,
    ...createLocation('westbound', -7.6, 11.2),
  },
  erlbruckTruckStop: {
    name: 'Autohof Erlbruck',
    fuelBrand: 'Rastoil',
    ...TRUCK_STOP,
    ...createLocation(federal, -12.6, 9.05),
  },
  erlbruckWest: {name: 'Tankpunkt Erlbruck', fuelBrand: 'Tankpunkt', ...createLocation(western, -14.4, 6.1)},
  tannstetten: {
    name: 'Autohof Tannstetten',
    fuelBrand: 'Rastoil',
    ...TRUCK_STOP,
    ...createLocation(tollFree, 4.8, 10.2),
  },
  eschenwang: {name: 'Tankpunkt Eschenwang', fuelBrand: 'Tankpunkt', ...createLocation(tollFree, -0.8, 7.9)},
  salmhausen: {name: 'Tankstelle Salmhausen', fuelBrand: 'Salmol', ...createLocation(direct, -1.8, 0.1)},
  ulmering: {name: 'Tankstelle Ulmering', fuelBrand: 'Salmol', ...createLocation(federal, -14.7, -7.3)},
  hochaurach: {name: 'Almtank Hochaurach', fuelBrand: 'Almtank', ...createLocation(federal, -5.8, -14.8)},
  sanktFlorach: {
    name: 'Autohof Sankt Florach',
    fuelBrand: 'Almtank',
    ...TRUCK_STOP,
    ...createLocation(federal, 15.1, -7.6),
  },
  borderEastbound: {
    name: 'Parkplatz Salmachblick',
    hasTruckParking: true,
    ...createLocation('eastbound', 8.5, 8.3),
  },
  borderWestbound: {
    name: 'Rastplatz Florachtal',
    hasTruckParking: true,
    ...createLocation('westbound', 16.1, -5.1),
  },
};
