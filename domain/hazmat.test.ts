import {getHazmatProfile, isTunnelProhibited, NO_HAZMAT, parseTunnelCode, TUNNEL_CATEGORIES} from './hazmat';

it.each([
  ['B', 'BCDE'],
  ['C', 'CDE'],
  ['D', 'DE'],
  ['E', 'E'],
  [null, ''],
])('prohibits for tunnel code %s the categories "%s"', (tunnelCode, expected) => {
  expect(TUNNEL_CATEGORIES.filter(category => isTunnelProhibited(category, tunnelCode)).join('')).toBe(
    expected,
  );
});

it('applies the strictest tunnel code of all loads', () => {
  const loads = [
    {hazardClass: '3', tunnelCode: 'E'},
    {hazardClass: '2', tunnelCode: 'C'},
  ];

  expect(getHazmatProfile(loads)).toEqual({hasHazmat: true, tunnelCode: 'C', avoidWaterZones: true});
});

it('ignores a tunnel code on a load without a hazard class', () => {
  expect(getHazmatProfile([{hazardClass: null, tunnelCode: 'B'}])).toEqual(NO_HAZMAT);
});

it.each([
  ['d/e', 'D'],
  ['( C/E )', 'C'],
  ['B1000C', 'B'],
  ['(-)', 'E'],
  ['A', null],
  ['DE', null],
])('parses the tunnel code "%s" as %s', (text, expected) => {
  expect(parseTunnelCode(text)).toBe(expected);
});
