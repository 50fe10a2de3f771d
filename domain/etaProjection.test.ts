import {buildRoad, buildTimedBan} from '@test/factories/drive';
import {buildGuidedRoute} from '@test/factories/guidedRoute';
import {buildRoute, buildRouteStop} from '@test/factories/route';
import {projectBanConflicts, projectStopEtas} from './etaProjection';
import {HOUR_MS} from './time';

const parseTime = time => `2027-01-12T${time}:00.000Z`;
const projectEtas = (route, time) => projectStopEtas(route, new Date(parseTime(time))).map(stop => stop.eta);
const buildActiveRoute = (...stops) => ({
  ...buildRoute(),
  status: 'active',
  stops: stops.map(stop => buildRouteStop(stop)),
});

it('keeps the ETAs before startAt', () => {
  const route = buildRoute({startAt: parseTime('08:00'), stops: [buildRouteStop()]});

  expect(projectEtas(route, '07:00')).toEqual([route.stops[0].eta]);
});

it('schedules a route that has not started by startAt from now', () => {
  const route = buildRoute({startAt: parseTime('08:00'), stops: [buildRouteStop()]});

  expect(Date.parse(projectEtas(route, '09:00')[0]) - Date.parse(route.stops[0].eta)).toBe(HOUR_MS);
});

it('postpones the ETAs of an active route when the next one has passed', () => {
  const route = buildActiveRoute({eta: parseTime('08:00')}, {eta: parseTime('09:00')});

  expect(projectEtas(route, '08:30')).toEqual([parseTime('08:30'), parseTime('09:30')]);
});

it('subtracts planned waiting from the delay of later stops', () => {
  const route = buildActiveRoute(
    {eta: parseTime('08:00'), windowStart: parseTime('08:20')},
    {eta: parseTime('09:00')},
  );

  expect(projectEtas(route, '08:30')[1]).toBe(parseTime('09:10'));
});

describe('projectBanConflicts', () => {
  const ban = buildTimedBan({offsetM: 10_000, startsAt: parseTime('09:00')});
  const road = {...buildRoad([[[90, 30_000]]]), timedBans: [ban]};
  const projectConflicts = (routeFields, time) =>
    projectBanConflicts(
      buildGuidedRoute(road, {startAt: parseTime('08:00'), ...routeFields}),
      new Date(parseTime(time)),
    );

  it('returns null before startAt', () => {
    expect(projectConflicts({}, '07:00')).toBeNull();
  });

  it('returns a ban that a late start meets', () => {
    expect(projectConflicts({}, '08:55')).toMatchObject([{reachedAt: parseTime('09:05')}]);
  });

  it.each([
    ['returns a ban ahead of', '09:35', 1],
    ['omits a ban behind', '09:20', 0],
  ])('%s the position that the ETA of an active route implies', (_name, eta, expectedCount) => {
    expect(projectConflicts({status: 'active', stops: [{eta: parseTime(eta)}]}, '09:10')).toHaveLength(
      expectedCount,
    );
  });
});
