import {createRoadNetwork} from '../support/roadNetwork';

const MOTORWAY = {highway: 'motorway', oneway: 'yes'};

export const network = createRoadNetwork();
export const getPoint = (x, y = 0) => network.getPoint(x, y);

// The bypass is 3.4 km longer than the main road.
// prettier-ignore
const WAYS = [
  ['Main road', [[0, 0], [2000, 0], [8000, 0], [10_000, 0]]],
  ['Bypass', [[2000, 0], [3000, 2500], [7000, 2500], [8000, 0]]],
  ['Eastbound motorway', [[0, -5015], [5000, -5015], [10_000, -5015]], MOTORWAY],
  ['Westbound motorway', [[10_000, -4985], [0, -4985]], MOTORWAY],
  ['Exit', [[5000, -5015], [5400, -5040], [6000, -5300], [10_000, -5300]], {...MOTORWAY, highway: 'motorway_link'}],
  ['West link', [[0, 0], [0, -4985], [0, -5015]]],
  ['East link', [[10_000, 0], [10_000, -4985], [10_000, -5015], [10_000, -5300]]],
];
for (const way of WAYS) network.addWay(...way);
