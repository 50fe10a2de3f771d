import {createRoadNetwork} from '../support/roadNetwork';

/**
 * The route runs east from `start`: 6 km of main road, then a motorway whose only junctions are at 6 and 16 km,
 * then 2 km of main road to `destination`.
 */
export function createFuelRegion() {
  const network = createRoadNetwork();
  const getPlace = (x, y) => ({...network.getPoint(x, y), address: 'Test', timeZone: 'Europe/Berlin'});
  function addStation(name, x, y, tags) {
    network.addNode(x, y, {amenity: 'fuel', name, ...tags});
    return network.getPoint(x, y);
  }

  const motorway = {highway: 'motorway', oneway: 'yes', maxspeed: '120'};
  const serviceRoad = {highway: 'service', oneway: 'yes', maxspeed: '30'};
  const lowBridge = {maxheight: '3.2'};
  // prettier-ignore
  const ways = [
    ['West road', [[0, 0], [2000, 0], [3000, 0], [5000, 0], [6000, 0]]],
    ['Eastbound', [[6000, 0], [10_700, 0], [11_300, 0], [16_000, 0]], motorway],
    ['Westbound', [[16_000, 0], [15_900, 30], [11_300, 30], [10_700, 30], [6100, 30], [6000, 0]], motorway],
    ['East road', [[16_000, 0], [18_000, 0]]],
    ['South services', [[10_700, 0], [10_900, -80], [11_100, -80], [11_300, 0]], serviceRoad],
    ['North services', [[11_300, 30], [11_100, 110], [10_900, 110], [10_700, 30]], serviceRoad],
    ['Underpass', [[2000, 0], [2000, 100]], lowBridge],
    ['Bypass', [[2000, 100], [2000, 2000], [3000, 2000], [3000, 0]]],
    ['Cul-de-sac underpass', [[5000, 0], [5000, 100]], lowBridge],
    ['Cul-de-sac', [[5000, 100], [5000, 300]]],
    ['Night access', [[5000, 0], [5000, -300]], {'hgv:conditional': 'no @ (06:00-22:00)'}],
    ['South road', [[3000, 0], [3000, -6000]]],
  ];
  for (const [name, positions, tags] of ways) network.addWay(name, positions, tags);

  const stations = {
    roadside: addStation('Roadside', 1000, -15),
    bridge: addStation('Behind the bridge', 2015, 200),
    culDeSac: addStation('Cul-de-sac', 5015, 200),
    south: addStation('South services', 11_000, -95, {'fuel:lng': 'yes'}),
    north: addStation('North services', 11_000, 125),
    nightOnly: addStation('Night only', 5015, -250),
    remote: addStation('Remote', 3015, -5200),
    carsOnly: addStation('Cars only', 4000, -15, {hgv: 'no'}),
    lowCanopy: addStation('Low canopy', 4500, -15, {maxheight: '3.5'}),
    charger: addStation('Charger', 17_000, -15, {amenity: 'charging_station'}),
  };
  return {network, stations, start: getPlace(0, 0), destination: getPlace(18_000, 0)};
}
