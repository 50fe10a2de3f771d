import {buildRoad, buildTimedBan} from '@test/factories/drive';
import {buildGuidedRoute} from '@test/factories/guidedRoute';
import {TEST_NOW} from '@test/factories/time';
import {startGuidance} from '@test/guidanceHarness';
import {buildResponse, JUNCTION} from '@test/guidanceScenario';

const BAN = buildTimedBan({offsetM: 3000, startsAt: '2027-01-12T07:05:00.000Z'});
const ROAD = {...buildRoad([[[90, 6000]]]), timedBans: [BAN]};
const ROUTE = buildGuidedRoute(ROAD);

const getPromptDistancesM = ({announcements}) =>
  announcements.filter(({type}) => type === 'ban').map(({distanceM}) => Math.round(distanceM / 100) * 100);

beforeEach(() => jest.useFakeTimers({now: Date.parse(TEST_NOW)}));
afterEach(() => jest.clearAllTimers());

it('announces no ban that starts after the passage', async () => {
  const guidance = await startGuidance(ROUTE);

  await guidance.driveAlong(ROAD, {toM: 4000});

  expect(getPromptDistancesM(guidance)).toEqual([]);
});

it('announces a ban at a late start without a connection, and again on the approach', async () => {
  jest.setSystemTime(Date.parse(BAN.startsAt));
  const guidance = await startGuidance(ROUTE);

  await guidance.driveAlong(ROAD, {toM: 2900});

  expect(getPromptDistancesM(guidance)).toEqual([3000, 2000, 500]);
});

it('announces a ban once a standstill has delayed the passage into it', async () => {
  const guidance = await startGuidance(ROUTE);

  await guidance.driveAlong(ROAD, {toM: 20, speedMps: 0.1});

  expect(getPromptDistancesM(guidance)).toEqual([3000]);
});

it('announces no ban that the first refresh avoids', async () => {
  jest.setSystemTime(Date.parse(BAN.startsAt));
  // prettier-ignore
  const bypass = buildRoad([[[90, 400], [0, 1000], [90, 5600], [180, 1000]]]);
  const guidance = await startGuidance(ROUTE, {response: buildResponse(bypass)});

  await guidance.driveAlong(ROAD, {toM: 100});

  expect(getPromptDistancesM(guidance)).toEqual([]);
});

it('converts the offset of a refreshed ban to the geometry being driven', async () => {
  jest.setSystemTime(Date.parse(BAN.startsAt));
  const rest = {...buildRoad([[[90, 5600]]], JUNCTION), timedBans: [{...BAN, offsetM: 2600}]};
  const guidance = await startGuidance(ROUTE, {response: buildResponse(rest)});

  await guidance.driveAlong(ROAD, {fromM: 400, toM: 400});

  expect(guidance.getSnapshot().forecast.banConflicts[0].offsetM).toBeCloseTo(3000, -1);
});

it('announces a signposted ban during a national ban', async () => {
  jest.setSystemTime(Date.parse(BAN.startsAt));
  const nationalBan = {...BAN, offsetM: 0, lengthM: 6000, nationalRule: {country: 'DE', reason: 'weekend'}};
  const guidance = await startGuidance(buildGuidedRoute({...ROAD, timedBans: [nationalBan, BAN]}));

  await guidance.driveAlong(ROAD, {toM: 40});

  expect(getPromptDistancesM(guidance)).toEqual([3000]);
});
