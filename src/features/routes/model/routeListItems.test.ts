import {buildRoute} from '@test/factories/route';
import {createRouteListItems} from './routeListItems';

it('lists days with live routes in ascending order, then the other days in descending order', () => {
  const routes = ['completed', 'completed', 'active', 'draft'].map((status, index) =>
    buildRoute({status, startAt: `2027-01-1${index}T07:00:00.000Z`}),
  );

  expect(createRouteListItems(routes).map(({route}) => routes.indexOf(route))).toEqual([2, 3, 1, 0]);
});

it('starts a new day at midnight in the zone of the start', () => {
  const routes = ['07:00', '22:30', '23:30'].map(time => buildRoute({startAt: `2027-01-12T${time}:00.000Z`}));

  expect(createRouteListItems(routes).map(item => item.isFirstOfDay)).toEqual([true, false, true]);
});

it("lists a day's active routes first and its closed routes last", () => {
  const routes = ['completed', 'assigned', 'active'].map(status => buildRoute({status}));

  expect(createRouteListItems(routes).map(({route}) => route.status)).toEqual([
    'active',
    'assigned',
    'completed',
  ]);
});
