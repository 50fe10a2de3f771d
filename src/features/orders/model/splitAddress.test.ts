import {splitAddress} from './splitAddress';

it.each([
  ['Hertzstraße 5, 84601 Erlbruck', 'Erlbruck', 'Hertzstraße 5'],
  ['Młynarska 42, 01-171 Warszawa', 'Warszawa', 'Młynarska 42'],
  ['Dam 1, 1012 JS Amsterdam', 'Amsterdam', 'Dam 1'],
  ['Sklad, Dlouhá 7, 110 00 Praha 1', 'Praha 1', 'Sklad, Dlouhá 7'],
  ['Point on the map', 'Point on the map', ''],
])('splits "%s"', (address, locality, street) => {
  expect(splitAddress(address)).toEqual({locality, street});
});
