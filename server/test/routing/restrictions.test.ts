import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {NO_HAZMAT} from '@domain/hazmat';
import {parseRestrictions} from '../../src/modules/routing/restrictions/parseRestrictions';
import {isWithinPeriod, parseTimePeriod} from '../../src/modules/routing/restrictions/timePeriod';
import {getRoadSpeeds} from '../../src/modules/routing/speeds/legalSpeeds';
import {normalizeTags} from '../../src/region/graph/normalizeTags';
import {buildHazmat, CAR, TRUCK, VAN} from '../support/routeRequest';

const parseWay = (tags, vehicleClass = 'truck') =>
  parseRestrictions({tags, nodeTags: {}}, vehicleClass, 'forward');

describe('parseRestrictions', () => {
  it.each([
    [{maxheight: '3,8 m'}, 'height', 3.8],
    [{maxheight: `12'6"`}, 'height', 3.81],
    [{maxheight: '380 cm'}, 'height', 3.8],
    [{maxheight: '380'}, 'height', 3.8],
    [{maxheight: '3m80'}, 'height', 3.8],
    [{maxheight: '3,8 м'}, 'height', 3.8],
    [{maxheight: '<3.8'}, 'height', 3.8],
    [{maxheight: `12'-6"`}, 'height', 3.81],
    [{maxheight: '3.8 (estimated)'}, 'height', 3.8],
    [{'maxheight:right': '3.3'}, 'height', 3.3],
    [{'maxwidth:lanes': '2.1|2.3'}, 'width', 2.3],
    [{'maxwidth:physical:conditional': '2 @ motor_vehicle'}, 'width', 2],
    [{maxweight: '7t5'}, 'weight', 7.5],
    [{maxweight: '7,500 kg'}, 'weight', 7.5],
    [{'hgv:conditional': 'no @ (weight>7,5)'}, 'weight', 7.5],
    [{'hgv:conditional': 'no @ (axles>3)'}, 'axle_count', 3],
    [{'hgv:conditional': 'no @ trailer'}, 'length', 12],
    [{maxheight: 'below_default'}, 'height', 3.5],
    [{'maxheight:lanes': 'default|3.9'}, 'height', 3.9],
    [{barrier: 'height_restrictor'}, 'height', 2],
    [{width: '2.4'}, 'width', 2.4],
    [{trailer: 'no'}, 'length', 12],
    [{maxweight: '7500'}, 'weight', 7.5],
    [{'maxweightrating:hgv': '7.5 t'}, 'weight', 7.5],
    [{'hgv:conditional': 'no @ (weight > 12)'}, 'weight', 12],
    [{maxbogieweight: '16'}, 'axle_load', 8],
  ])('reads %o as a %s limit of %d', (tags, kind, limit) => {
    expect(parseWay(tags)).toEqual([{kind, limit, isDestinationExempt: false, period: null}]);
  });

  it('reads both ends of a range', () => {
    expect(parseWay({maxheight: '3.8-4.2'})).toMatchObject([{limit: 3.8}, {limit: 4.2}]);
  });

  it('reads each alternative of a condition', () => {
    expect(parseWay({'hgv:conditional': 'no @ (weight>7.5; length>10)'})).toMatchObject([
      {kind: 'weight'},
      {kind: 'length'},
    ]);
  });

  it.each(['22:00-06:00; hazmat', 'hazmat OR 22:00-06:00'])('reads "%s" as two separate bans', condition => {
    expect(parseWay({'hgv:conditional': `no @ (${condition})`})).toMatchObject([
      {kind: 'hazmat', period: null},
      {kind: 'access', period: parseTimePeriod('22:00-06:00')},
    ]);
  });

  it.each([
    [{'access:hgv': 'no'}, 'access'],
    [{'hgv:lanes': 'no|no'}, 'access'],
    [{'oneway:hgv': '-1'}, 'access'],
    [{motor_vehicle: 'agricultural,forestry'}, 'access'],
    [{'hazmat:explosive': 'no'}, 'hazmat'],
  ])('reads %o as a permanent ban of the kind %s', (tags, kind) => {
    expect(parseWay(tags)).toEqual([{kind, isDestinationExempt: false, period: null}]);
  });

  it.each([
    {'hgv:lanes': 'no|'},
    {'maxwidth:lanes': '2.1|none'},
    {'width:lanes': '2.5|2.5'},
    {'oneway:hgv': 'yes'},
    {maxheight: 'default'},
    {maxheight: '0'},
    {'maxheight:backward': '3'},
    {'maxweight:bus': '7.5'},
    {access: 'no', hgv: 'yes'},
    {motorcar: 'no', hgv: 'designated'},
    {'hazmat:water': 'permissive'},
    {'hgv:conditional': 'none @ (22:00-06:00)'},
  ])('finds no restriction for a truck in %o', tags => {
    expect(parseWay(tags)).toEqual([]);
  });

  it.each([{hgv: 'no'}, {maxaxleload: '1'}, {'maxweight:hgv': '2'}])('does not apply %o to a van', tags => {
    expect(parseWay(tags, 'light')).toEqual([]);
  });

  it('applies a destination exemption to a weight limit', () => {
    const tags = {maxweight: '7.5', 'maxweight:conditional': 'none @ (delivery; private)'};

    expect(parseWay(tags)).toMatchObject([{isDestinationExempt: true}]);
  });

  it('ignores a destination exemption on a height limit', () => {
    const tags = {maxheight: '3.8', 'maxheight:conditional': 'none @ destination'};

    expect(parseWay(tags)).toMatchObject([{isDestinationExempt: false}]);
  });

  it('accepts arbitrary tag values, also in normalizeTags', () => {
    const keys = fc.constantFrom(
      'maxheight',
      'maxweight:conditional',
      'hgv',
      'hgv:conditional',
      'hazmat:tunnel_cat',
    );
    const tokens = fc.constantFrom(
      'no',
      '@',
      '(',
      ')',
      ';',
      '-',
      ' ',
      '7.5',
      '22:00',
      'Mo',
      'Jan',
      ' AND ',
      'weight>',
    );
    const values = fc.oneof(fc.string(), fc.string({unit: tokens}));

    fc.assert(
      fc.property(fc.dictionary(keys, values), tags => {
        expect(Object.values(normalizeTags({tags, nodeTags: {}})).join()).not.toMatch(/NaN|Infinity/);
      }),
    );
  });
});

describe('isWithinPeriod', () => {
  // 2027-01-11 is a Monday.
  it.each([
    ['22:00-06:00', '2027-01-11 05:59', true],
    ['22:00-06:00', '2027-01-11 06:00', false],
    ['Mo-Fr 22:00-06:00', '2027-01-16 03:00', true],
    ['Mo-Fr 22:00-06:00', '2027-01-16 23:00', false],
    ['Sa-Mo', '2027-01-17 12:00', true],
    ['Mo-Fr 7:00-9:00,16:00-18:00', '2027-01-11 17:00', true],
    ['Mo-Fr 07:00-09:00, Sa 10:00-14:00', '2027-01-11 11:00', false],
    ['Mo-Fr 07:00-09:00; PH off', '2027-01-17 08:00', false],
    ['Nov-Apr', '2027-01-11 12:00', true],
    ['Nov 15-Jan 10', '2027-01-11 12:00', false],
    ['Jan 10-12', '2027-01-11 12:00', true],
    ['May-Sep: Su 10:00-18:00', '2027-01-17 12:00', false],
    ['Apr-Oct 08:00-20:00', '2027-01-11 12:00', false],
    ['Oct-Mar 08:00-20:00', '2027-01-11 12:00', true],
    ['2026 Nov 03 - 2027 Jan 31', '2027-01-11 12:00', true],
    ['2025 Nov 03 - 2026 Jan 31', '2027-01-11 12:00', false],
    ['Dez-Feb 18:00-07:00', '2027-01-11 20:00', true],
    ['22-6', '2027-01-11 23:00', true],
    ['Mo-Fr 22h-6h', '2027-01-11 12:00', false],
    ['Mo-Fr 7-9, 16-18', '2027-01-11 17:00', true],
    ['1-15 Jan', '2027-01-11 17:00', true],
    ['22h30-06h00', '2027-01-11 23:00', true],
    ['2026-11-03 - 2027-01-31', '2027-01-11 12:00', true],
    ['24/7', '2027-01-11 12:00', true],
    ['sunset-sunrise', '2027-01-11 20:00', true],
  ])('for "%s" at %s returns %s', (text, localTime, expected) => {
    const [year, month, day, hour, minute] = localTime.split(/\D/).map(Number);

    expect(
      isWithinPeriod(parseTimePeriod(text), {year, month, day, hour, minute, isPublicHoliday: false}),
    ).toBe(expected);
  });

  it('includes a public holiday on a weekday in "Su,PH"', () => {
    const easterMonday = {year: 2027, month: 3, day: 29, hour: 12, minute: 0, isPublicHoliday: true};

    expect(isWithinPeriod(parseTimePeriod('Su,PH'), easterMonday)).toBe(true);
  });
});

describe('getRoadSpeeds', () => {
  const LIGHT_TRUCK = {...TRUCK, grossWeightT: 7.49, lengthM: 8};
  const getLimitKmh = (vehicle, country, roadClass, tags, hazmat = NO_HAZMAT) =>
    getRoadSpeeds({country, roadClass, tags}, 'forward', {vehicle, hazmat}).limitKmh;

  it.each([
    ['a car on a German motorway', CAR, 'DE', 'motorway', {}, null],
    ['a car on an Austrian motorway', CAR, 'AT', 'motorway', {}, 130],
    ['a truck on a German motorway', TRUCK, 'DE', 'motorway', {maxspeed: 'none'}, 80],
    ['a truck on a French motorway', TRUCK, 'FR', 'motorway', {maxspeed: '130'}, 90],
    ['a 40 t truck on a German country road', TRUCK, 'DE', 'primary', {maxspeed: '100'}, 60],
    ['a 7.49 t truck on a German country road', LIGHT_TRUCK, 'DE', 'primary', {maxspeed: 'DE:rural'}, 80],
    ['a van on a Spanish motorway', VAN, 'ES', 'motorway', {maxspeed: '120'}, 90],
    ['a truck at a sign for trucks', TRUCK, 'DE', 'primary', {maxspeed: '50', 'maxspeed:hgv': '30'}, 30],
    [
      'a truck at a sign by weight',
      TRUCK,
      'DE',
      'motorway',
      {'maxspeed:conditional': '60 @ (weight>7.5)'},
      60,
    ],
    ['a sign in miles per hour', CAR, 'GB', 'primary', {maxspeed: '30 mph'}, 48],
    ['a sign for one direction', CAR, 'DE', 'primary', {maxspeed: '100', 'maxspeed:forward': '70'}, 70],
    ['a road that may be in a town', TRUCK, 'DE', 'primary', {}, null],
  ])('returns the limit for %s', (_description, vehicle, country, roadClass, tags, expected) => {
    expect(getLimitKmh(vehicle, country, roadClass, tags)).toBe(expected);
  });

  it('lowers the limit for dangerous goods in France', () => {
    expect(getLimitKmh(TRUCK, 'FR', 'motorway', {}, buildHazmat('D'))).toBe(80);
  });
});
