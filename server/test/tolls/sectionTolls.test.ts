import {describe, expect, it} from 'vitest';
import {CAR, getAmounts, getTolls, reverseRoad, TRUCK, VAN} from './segments';

function buildRoad(country, ref, km, from, to) {
  return {country, km, from, to, segmentCount: 41, tags: {ref, toll: 'yes'}};
}

const ROADS = {
  bosruck: buildRoad('AT', 'A9', 10, [47.6475, 14.3324], [47.5751, 14.3157]),
  gleinalm: buildRoad('AT', 'A9', 25, [47.338, 15.01], [47.2159, 15.2646]),
  tauern: buildRoad('AT', 'A10', 47, [47.3604, 13.3973], [47.0224, 13.6103]),
  brenner: buildRoad('AT', 'A13', 35, [47.2547, 11.4202], [47.003, 11.508]),
  arlberg: buildRoad('AT', 'S16', 16, [47.1417, 10.3162], [47.1301, 10.114]),
  karawanken: buildRoad('AT', 'A11', 8, [46.513, 14.023], [46.448, 13.99]),
  felbertauern: buildRoad('AT', 'P1', 5, [47.118, 12.505], [47.162, 12.528]),
  montBlanc: buildRoad('FR', 'N 205', 12, [45.901, 6.861], [45.819, 6.951]),
  frejus: buildRoad('FR', 'N 543', 13, [45.194, 6.675], [45.089, 6.715]),
  millau: buildRoad('FR', 'A 75', 2.5, [44.09, 3.021], [44.069, 3.024]),
  normandie: buildRoad('FR', 'N 1029', 2, [49.443, 0.272], [49.423, 0.275]),
  greatStBernard: buildRoad('IT', 'T2', 6, [45.85, 7.162], [45.901, 7.196]),
  envalira: buildRoad('AD', 'CG-2A', 3, [42.549, 1.698], [42.548, 1.733]),
  liefkenshoek: buildRoad('BE', 'R2', 2, [51.287, 4.29], [51.3, 4.301]),
  warnow: buildRoad('DE', 'B 105', 1, [54.135, 12.107], [54.134, 12.085]),
  herrentunnel: {...buildRoad('DE', 'B 75', 1, [53.899, 10.76], [53.906, 10.779]), roadClass: 'trunk'},
  westerschelde: buildRoad('NL', 'N62', 7, [51.407, 3.775], [51.35, 3.79]),
  kiltunnel: buildRoad('NL', 'N217', 1, [51.773, 4.637], [51.773, 4.618]),
  dartford: buildRoad('GB', 'A282', 2, [51.456, 0.249], [51.473, 0.266]),
  storebaelt: buildRoad('DK', 'E20', 17, [55.349, 11.1], [55.298, 10.85]),
  oresund: buildRoad('SE', 'E20', 16, [55.565, 12.9], [55.62, 12.69]),
  polishA2: buildRoad('PL', 'A2', 255, [52.315, 14.6], [52.157, 18.2]),
  spanishAp6: buildRoad('ES', 'AP-6', 70, [40.633, -4.012], [40.929, -4.598]),
};

function getSectionAmount(vehicle, ...roads) {
  return getTolls(vehicle, ...roads).find(toll => toll.kind === 'section')?.amount;
}

describe('published prices for a car, a van and, net of VAT, a five-axle truck', () => {
  it.each([
    ['bosruck', 7, 7, 10.78],
    ['gleinalm', 12, 12, 26.25],
    ['tauern', 15, 15, 46.06],
    ['brenner', 12.5, 12.5, 54.58],
    ['arlberg', 13, 13, 20.32],
    ['karawanken', 9, 9, 20.52],
    ['felbertauern', 13.5, 13.5, 60],
    ['montBlanc', 55.5, 73.4, 346.92],
    ['frejus', 55.5, 73.4, 337.33],
    ['millau', 11.3, 17, 39.75],
    ['normandie', 6.1, 7.1, 12.58],
    ['greatStBernard', 33.5, 52.5, 202],
    ['envalira', 8.1, 14.2, 20.3],
    ['liefkenshoek', 8, 8, 20.66],
    ['warnow', 5, 5, 17.06],
    ['herrentunnel', 2.2, 4.3, 14.79],
    ['westerschelde', undefined, undefined, 25],
    ['kiltunnel', 2, 5, 5],
    ['dartford', 4.2, 5.04, 10.08],
    ['storebaelt', 31.44, 31.44, 111.19],
    ['oresund', 62.87, 62.87, 178.71],
    ['polishA2', 31.49, 31.49, 97.83],
    ['spanishAp6', 15.7, 15.7, 29.26],
  ])('prices %s', (name, ...expectedAmounts) => {
    expect([CAR, VAN, TRUCK].map(vehicle => getSectionAmount(vehicle, ROADS[name]))).toEqual(expectedAmounts);
  });
});

describe('sections', () => {
  it('replaces only the infrastructure component of the Austrian rate', () => {
    expect(getTolls(TRUCK, ROADS.brenner)).toMatchObject([
      {scheme: 'GO-Maut', ratePerKm: 0.117, amount: 4.1},
      {scheme: 'A13 Brenner', amount: 54.58, isEstimate: false},
    ]);
  });

  it('raises the infrastructure component by a quarter in the lower Inn valley', () => {
    const road = buildRoad('AT', 'A12', 50, [47.49, 12.06], [47.29, 11.58]);

    expect(getAmounts(TRUCK, road)).toEqual([35.58]);
  });

  it('doubles the Brenner price for four or more axles at night', () => {
    expect(getSectionAmount(TRUCK, {...ROADS.brenner, at: '2027-01-12T22:00+01:00'})).toBe(109.16);
  });

  it('requires no vignette on a special section', () => {
    expect(getAmounts(CAR, ROADS.brenner)).toEqual([12.5]);
  });

  it('estimates partial use pro rata', () => {
    const northernHalf = {...ROADS.brenner, to: [47.12885, 11.4641]};

    expect(getTolls(TRUCK, northernHalf)[1]).toMatchObject({amount: 27.29, isEstimate: true});
  });

  it('replaces e-TOLL on a Polish concession', () => {
    expect(getTolls(TRUCK, ROADS.polishA2)).toMatchObject([{scheme: 'A2 Świecko–Konin'}]);
  });
});

describe('crossings', () => {
  it('charges once for a tunnel whose halves lie in two countries', () => {
    const border = [45.855, 6.912];
    const halves = [
      {...ROADS.montBlanc, to: border},
      {...ROADS.montBlanc, from: border, country: 'IT'},
    ];

    expect(getAmounts(CAR, ...halves)).toEqual([55.5]);
  });

  it('charges a return trip twice', () => {
    expect(getAmounts(CAR, ROADS.millau, reverseRoad(ROADS.millau))).toEqual([22.6]);
  });

  it('charges nothing when the route ends before the crossing', () => {
    expect(getTolls(CAR, {...ROADS.warnow, to: [54.135, 12.103]})).toEqual([]);
  });

  it('pays the Karawanken tunnel northbound to Slovenia', () => {
    expect(getTolls(CAR, reverseRoad(ROADS.karawanken))).toMatchObject([{country: 'SI', amount: 9}]);
  });

  it('applies a summer price', () => {
    expect(getAmounts(CAR, {...ROADS.millau, at: '2026-07-01T12:00Z'})).toEqual([13.8]);
  });

  it('charges nothing at Dartford at night', () => {
    expect(getAmounts(VAN, {...ROADS.dartford, at: '2027-01-12T23:00Z'})).toEqual([0]);
  });

  it('counts a tagged approach road as part of the crossing', () => {
    const approach = {country: 'NL', km: 1, roadClass: 'primary', tags: {toll: 'yes'}};

    expect(getAmounts(VAN, approach, ROADS.kiltunnel)).toEqual([5]);
  });
});

it('charges no section toll on a motorway in the corridor of the Herrentunnel', () => {
  const motorway = {...ROADS.herrentunnel, roadClass: 'motorway', tags: {ref: 'A 226'}};

  expect(getSectionAmount(CAR, motorway)).toBeUndefined();
});
