import {removeGreekAccents} from './greekAccents';

it('removes the stress accent and keeps the diaeresis', () => {
  expect(removeGreekAccents('Τρίτη 12 Μαΐου').toUpperCase()).toBe('ΤΡΙΤΗ 12 ΜΑΪΟΥ');
});

it('keeps the accents of Latin letters', () => {
  expect(removeGreekAccents('Arrivée')).toBe('Arrivée');
});
