import {describe, expect, it} from 'vitest';
import {getDistanceM} from '@domain/geometry';
import {parseSituations} from '../../src/modules/traffic/datex/parseSituations';
import {isValidAt} from '../../src/modules/traffic/validity';
import {matchesVehicle} from '../../src/modules/traffic/vehicleFilter';
import {
  createClosure,
  createEndpointLocation,
  createLineLocation,
  createPointLocation,
  createPublication,
  createRecord,
  createValidity,
  createVersion2Publication,
  formatXml,
} from './documents';

const START = {lat: 48, lon: 12};
const END = {lat: 48.01, lon: 12.02};
const LINE = createLineLocation([START, END]);
const MANAGEMENT = 'RoadOrCarriagewayOrLaneManagement';
const ABOVE_20_T = {grossWeightCharacteristic: {comparisonOperator: 'greaterThan', grossVehicleWeight: 20}};

async function parseRecord(record) {
  return (await parseSituations(createPublication([record])))[0];
}

describe('documents', () => {
  it('reads version 2 inside a SOAP envelope', async () => {
    const xml = createVersion2Publication(createRecord('Accident', {groupOfLocations: LINE}));

    expect(await parseSituations(xml)).toMatchObject([
      {impact: {cause: 'accident'}, location: {lines: [[START, END]]}},
    ]);
  });

  it('accepts a publication without situations', async () => {
    expect(await parseSituations(createPublication([]))).toEqual([]);
  });

  it('accepts a publication without a type', async () => {
    const xml = createPublication([createClosure(LINE)]).replace('xsi:type="sit:SituationPublication"', '');

    expect(await parseSituations(xml)).toHaveLength(1);
  });

  it.each([
    ['an empty body', '', /root element/],
    [
      'a truncated document',
      createPublication([createClosure(LINE)]).replace('</d2:payload>', ''),
      /unclosed tag/,
    ],
    ['an error page', '<html><body>Maintenance</body></html>', /got no publication/],
    [
      'another publication type',
      '<payload xsi:type="MeasuredDataPublication"/>',
      /got MeasuredDataPublication/,
    ],
    ['a custom entity', '<!DOCTYPE payload [<!ENTITY a "b">]><payload>&a;</payload>', /undefined entity/],
  ])('rejects %s', async (_name, xml, expectedMessage) => {
    await expect(parseSituations(xml)).rejects.toThrow(expectedMessage);
  });

  it('returns to the event loop while it parses a large document', async () => {
    const parsing = parseSituations(createPublication(Array(1000).fill(createClosure(LINE))));
    const callback = new Promise(resolve => setImmediate(() => setImmediate(resolve, 'callback')));

    expect(await Promise.race([parsing, callback])).toBe('callback');
    expect(await parsing).toHaveLength(1000);
  });
});

describe('effects', () => {
  const closure = {type: 'closure'};
  const warning = {type: 'delay', delayS: 0};
  const slowdown = {type: 'slowdown', speedRatio: 0.7};
  const createMeasure = type => ({roadOrCarriagewayOrLaneManagementType: type});

  const createLocation = carriageway => ({
    locationReference: {...LINE, supplementaryPositionalDescription: {carriageway}},
  });
  const createLaneBan = laneUsage => ({
    ...createMeasure('doNotUseSpecifiedLanesOrCarriageways'),
    ...createLocation({lane: {laneUsage}}),
  });

  it.each([
    ['a ban on all lanes', MANAGEMENT, createLaneBan('allLanesCompleteCarriageway'), closure],
    [
      'a weight limit on one lane',
      MANAGEMENT,
      {...createLaneBan('leftLane'), forVehiclesWithCharacteristicsOf: ABOVE_20_T},
      warning,
    ],
    [
      'a weight restriction without a value',
      MANAGEMENT,
      createMeasure('weightRestrictionInOperation'),
      warning,
    ],
    [
      'a closed cycle track',
      MANAGEMENT,
      {...createMeasure('roadClosed'), ...createLocation({carriageway: 'cycleTrack'})},
      undefined,
    ],
    ['a closed carriageway', MANAGEMENT, createMeasure('carriagewayClosures'), closure],
    ['no remaining capacity', 'MaintenanceWorks', {impact: {capacityRemaining: '0.0'}}, closure],
    [
      'no open lane',
      'MaintenanceWorks',
      {impact: {numberOfLanesRestricted: 2, numberOfOperationalLanes: 0}},
      closure,
    ],
    [
      'a weight restriction',
      MANAGEMENT,
      {...createMeasure('weightRestrictionInOperation'), forVehiclesWithCharacteristicsOf: ABOVE_20_T},
      closure,
    ],
    ['a lane closure', MANAGEMENT, createMeasure('laneClosures'), slowdown],
    ['an open hard shoulder', MANAGEMENT, createMeasure('hardShoulderRunningInOperation'), undefined],
    [
      'a queue',
      'AbnormalTraffic',
      {abnormalTrafficType: 'queuingTraffic'},
      {type: 'slowdown', speedRatio: 0.2},
    ],
    [
      'a delay band',
      'Accident',
      {impact: {delays: {delayBand: 'upToTenMinutes'}}},
      {type: 'delay', delayS: 300},
    ],
    [
      'a delay of 0 with a band',
      'Accident',
      {impact: {delays: {delayBand: 'upToTenMinutes', delayTimeValue: '0.0'}}},
      {type: 'delay', delayS: 0},
    ],
    ['a speed limit', 'SpeedManagement', {temporarySpeedLimit: 60}, {type: 'speed_limit', speedKmh: 60}],
    ['a placeholder speed limit', 'SpeedManagement', {temporarySpeedLimit: '1.0'}, undefined],
    ['a diversion', 'ReroutingManagement', {impact: {capacityRemaining: 0}}, undefined],
  ])('interprets %s', async (_name, type, content, expectedEffect) => {
    expect((await parseRecord(createRecord(type, content))).impact?.effect).toEqual(expectedEffect);
  });

  it('derives the delay of a queue at a point from its length', async () => {
    const content = {
      locationReference: createPointLocation(START),
      abnormalTrafficType: 'queuingTraffic',
      queueLength: 2000,
    };

    expect((await parseRecord(createRecord('AbnormalTraffic', content))).impact.effect).toEqual({
      type: 'delay',
      delayS: 360,
    });
  });

  it.each([
    ['suspended', createClosure(LINE, {validity: {validityStatus: 'suspended'}})],
    ['cancelled', createClosure(LINE, {management: {lifeCycleManagement: {cancel: true}}})],
    ['only a risk', createClosure(LINE, {probabilityOfOccurrence: 'riskOf'})],
    ['a test message', formatXml({headerInformation: {informationStatus: 'test'}}) + createClosure(LINE)],
  ])('ignores a closure that is %s', async (_name, record) => {
    expect((await parseRecord(record)).impact).toBeNull();
  });
});

describe('locations', () => {
  it('orders endpoints in the direction of travel', async () => {
    const {location} = await parseRecord(createClosure(createEndpointLocation(START, END)));

    expect(location).toMatchObject({lines: [[START, END]], isBidirectional: false});
  });

  it('reprojects Belgian Lambert 72', async () => {
    const grandPlace = {lat: 50.8467, lon: 4.3525};
    const gmlLineString = {srsName: 'EPSG:31370', posList: '148855 170700 149000 171000'};

    const {location} = await parseRecord(createClosure({gmlLineString}));

    expect(getDistanceM(location.lines[0][0], grandPlace)).toBeLessThan(20);
  });

  it('treats bearing 0 as unknown', async () => {
    expect((await parseRecord(createClosure(createPointLocation(START, 0)))).location.heading).toBeNull();
  });

  it.each([
    ['ALERT-C codes', createClosure({alertCPoint: {specificLocation: 9300}})],
    ['the geometry of a diversion', createClosure({}, {alternativeRoute: LINE})],
    ['coordinates out of range', createClosure({gmlLineString: {posList: '480 12 481 13'}})],
    ['an odd number of coordinates', createClosure({gmlLineString: {posList: '48 12 48.1 12.1 48.2'}})],
  ])('derives no location from %s', async (_name, record) => {
    expect((await parseRecord(record)).location).toBeNull();
  });
});

describe('validity', () => {
  const period = {startOfPeriod: '2027-01-11T20:00:00.123456789Z', endOfPeriod: '2027-01-12T05:00:00Z'};
  const fridayNights = {
    recurringTimePeriodOfDay: {startTimeOfPeriod: '22:00:00+01:00', endTimeOfPeriod: '05:00:00+01:00'},
    recurringDayWeekMonthPeriod: {applicableDay: 'friday'},
  };

  it.each([
    ['inside a period', {validPeriod: period}, '2027-01-11T23:00Z', true],
    ['outside every period', {validPeriod: period}, '2027-01-11T12:00Z', false],
    ['inside an exception', {exceptionPeriod: period}, '2027-01-11T23:00Z', false],
    ['at the start of a recurring night', {validPeriod: fridayNights}, '2027-01-15T21:00Z', true],
    ['after midnight of a recurring night', {validPeriod: fridayNights}, '2027-01-16T03:59Z', true],
    ['at the end of a recurring night', {validPeriod: fridayNights}, '2027-01-16T04:00Z', false],
    ['on another weekday', {validPeriod: fridayNights}, '2027-01-14T22:00Z', false],
  ])('evaluates a time %s', async (_name, specification, time, expected) => {
    const {impact} = await parseRecord(createClosure(LINE, createValidity(specification)));

    expect(isValidAt(impact.validity, Date.parse(time))).toBe(expected);
  });
});

describe('vehicle filters', () => {
  it.each([
    [{vehicleType: 'anyVehicle'}, {type: 'car'}, true],
    [{vehicleType: 'lorry'}, {type: 'van'}, false],
    [{vehicleType: 'anyVehicle', ...ABOVE_20_T}, {type: 'truck', grossWeightT: 20}, false],
    [ABOVE_20_T, {type: 'truck', grossWeightT: 20.5}, true],
    [[ABOVE_20_T, {vehicleType: 'van'}], {type: 'van', grossWeightT: 3.5}, true],
    [{vehicleUsage: 'emergencyServices'}, {type: 'truck'}, false],
    [{loadType: 'hazardousMaterials'}, {type: 'truck', hasHazmat: true}, true],
    [{loadType: 'hazardousMaterials'}, {type: 'truck', hasHazmat: false}, false],
  ])('evaluates %j for %j as %s', async (filters, vehicle, expected) => {
    const {impact} = await parseRecord(createClosure(LINE, {forVehiclesWithCharacteristicsOf: filters}));

    expect(matchesVehicle(impact.vehicleFilters, vehicle, vehicle.hasHazmat)).toBe(expected);
  });
});

it('ignores the compass direction of a point that also has a direction by kilometre posts', async () => {
  const location = {...createPointLocation(START), tpegDirection: 'eastBound', tpegDirectionRoad: 'positive'};

  expect((await parseRecord(createClosure(location))).location.heading).toBeNull();
});
