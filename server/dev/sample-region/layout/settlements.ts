import {createPointFromKm, type Circle} from '../geometry/point';

export interface Settlement extends Circle {
  kind: 'town' | 'village';
  name: string;
  postcode: string;
}

export interface IndustrialEstate extends Circle {
  name: string;
  settlement: Settlement;
}

function createTown(
  name: string,
  postcode: string,
  eastKm: number,
  northKm: number,
  radiusM: number,
): Settlement {
  return {kind: 'town', name, postcode, center: createPointFromKm(eastKm, northKm), radiusM};
}

function createVillage(...parameters: Parameters<typeof createTown>): Settlement {
  return {...createTown(...parameters), kind: 'village'};
}

function createEstate(
  name: string,
  settlement: Settlement,
  eastKm: number,
  northKm: number,
  radiusM: number,
): IndustrialEstate {
  return {name, settlement, center: createPointFromKm(eastKm, northKm), radiusM};
}

export const TOWNS = {
  erlbruck: createTown('Erlbruck', '84601', -13, 6, 1750),
  tannstetten: createTown('Tannstetten', '84615', 6, 12.5, 1250),
  sanktFlorach: createTown('Sankt Florach', '5801', 12, -8, 1350),
};

/** The villages on the main roads. The generator adds more between them. */
export const VILLAGES = {
  aubrunn: createVillage('Aubrunn', '84620', -8, 2.6, 420),
  salmhausen: createVillage('Salmhausen', '84621', -2.5, 0.5, 600),
  lindkofen: createVillage('Lindkofen', '84622', -7, 7.6, 480),
  eschenwang: createVillage('Eschenwang', '84623', -1.5, 7.9, 520),
  moosbering: createVillage('Moosbering', '84624', -15, -1, 620),
  ulmering: createVillage('Ulmering', '84625', -14.6, -8, 440),
  hirschwang: createVillage('Hirschwang', '84626', -23, 7, 540),
  falkenoed: createVillage('Falkenöd', '84627', -11.6, 15, 460),
  rabenwies: createVillage('Rabenwies', '84628', -2.8, 14.6, 420),
  dornkirchen: createVillage('Dornkirchen', '84629', 11.9, 10.3, 460),
  uferding: createVillage('Uferding', '84630', 9.1, 5.2, 380),
  kronwiesen: createVillage('Kronwiesen', '84631', 19.5, 14, 580),
  weilbrunn: createVillage('Weilbrunn', '84632', -23, -5, 520),
  bruckedt: createVillage('Bruckedt', '5810', 5.2, -4.4, 460),
  seewalding: createVillage('Seewalding', '5811', 0.4, -7.7, 500),
  hochaurach: createVillage('Hochaurach', '5812', -5, -15, 560),
  gruenpoint: createVillage('Grünpoint', '5813', 4, -14, 420),
  edtkirchen: createVillage('Edtkirchen', '5814', 12.6, -2.8, 400),
  mattenau: createVillage('Mattenau', '5815', 23, -5.5, 600),
  kogelham: createVillage('Kogelham', '5816', 12.6, -14.2, 440),
};

export const ESTATES = {
  erlbruckNorth: createEstate('Gewerbepark Nord', TOWNS.erlbruck, -12.6, 8.35, 720),
  erlbruckWest: createEstate('Industriegebiet West', TOWNS.erlbruck, -15.2, 6.2, 560),
  tannstetten: createEstate('Gewerbegebiet Tannfeld', TOWNS.tannstetten, 5, 10.8, 620),
  moosbering: createEstate('Gewerbegebiet Moosfeld', VILLAGES.moosbering, -15.1, -2.1, 400),
  sanktFlorach: createEstate('Wirtschaftspark Ost', TOWNS.sanktFlorach, 14.1, -7.7, 680),
};
