import {shortenAddress, splitAddress} from './addressText';

it.each([
  ['Hertzstraße 5, 84601 Erlbruck', 'Erlbruck', 'Hertzstraße 5'],
  ['Młynarska 42, 01-171 Warszawa', 'Warszawa', 'Młynarska 42'],
  ['Dam 1, 1012 JS Amsterdam', 'Amsterdam', 'Dam 1'],
  ['Sklad, Dlouhá 7, 110 00 Praha 1', 'Praha 1', 'Sklad, Dlouhá 7'],
  ['Point on the map', 'Point on the map', ''],
])('splits "%s"', (address, locality, street) => {
  expect(splitAddress(address)).toEqual({locality, street});
});

it.each([
  ['Hertzstraße 5, 84601 Erlbruck', 'Hertzstraße 5, Erlbruck'],
  ['Möbel Huber, Hertzstraße 5, 84601 Erlbruck', 'Möbel Huber, Erlbruck'],
  ['Erlbach Lacke, Hertzstraße 5, 84601 Erlbruck', 'Hertzstraße 5, Erlbruck'],
  ['Erlbruck', 'Erlbruck'],
])('shortens %s below the name Erlbach Lacke', (address, expected) => {
  expect(shortenAddress(address, 'Erlbach Lacke')).toBe(expected);
});
