import path from 'node:path';
import {describe, expect, it} from 'vitest';
import {setUpRouteClient} from '../routing/routeClient';
import {CAR, TRUCK} from '../support/routeRequest';
import {setUpTestServer} from '../support/testServer';

function setUpExtract(name) {
  const region = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'osm', `${name}.osm.pbf`);
  return setUpRouteClient(setUpTestServer({region}));
}

describe('from Luxembourg to Saarbrücken', () => {
  const {getRoute} = setUpExtract('saarland-luxembourg-roads');
  const stops = [
    {lat: 49.583, lon: 6.125},
    {lat: 49.2354, lon: 6.9816},
  ];

  it('charges a truck the Eurovignette and the LKW-Maut', async () => {
    const {tolls} = await getRoute(stops, {vehicle: TRUCK});

    expect(tolls).toMatchObject([
      {country: 'LU', scheme: 'Eurovignette', dayCount: 1, amount: 13},
      {country: 'DE', scheme: 'LKW-Maut', ratePerKm: 0.348},
    ]);
  });

  it('charges a car nothing', async () => {
    expect((await getRoute(stops, {vehicle: CAR})).tolls).toEqual([]);
  });
});

describe('from Balzers to Eschen in Liechtenstein', () => {
  const {getRoute} = setUpExtract('liechtenstein');
  const stops = [
    {lat: 47.068, lon: 9.503},
    {lat: 47.21, lon: 9.522},
  ];

  it('charges a truck by the tonne-kilometre for the whole distance', async () => {
    const {tolls, distanceKm} = await getRoute(stops, {vehicle: TRUCK});

    expect(tolls).toMatchObject([{country: 'LI', scheme: 'LSVA', isEstimate: false}]);
    expect(tolls[0].amount).toBeCloseTo((distanceKm * 40 * 0.0239) / 0.9209, 1);
  });
});
