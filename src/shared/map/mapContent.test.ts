import {createGuidedLine, createRouteLine, createStopMarkers} from './mapContent';

it.each([
  ['jam', 1, 'jam'],
  ['closure', 0, 'jam'],
  ['roadworks', 2, 'slow'],
  ['roadworks', 5, 'jam'],
])('colours cause %s with a delay of %d min as %s', (cause, delayMin, kind) => {
  const hazards = [{type: 'traffic', cause, delayMin, offsetM: 500, lengthM: 300}];

  expect(createRouteLine({polyline: '', hazards}).spans).toEqual([
    {kind, startOffsetM: 500, endOffsetM: 800},
  ]);
});

it('dims a guided line from the end of the current leg', () => {
  expect(createGuidedLine({polyline: '', hazards: []}, 4000).spans).toMatchObject([
    {kind: 'later', startOffsetM: 4000},
  ]);
});

it('passes no customer data to the page', () => {
  const stop = {
    id: 'a',
    kind: 'pickup',
    lat: 52,
    lon: 13,
    status: 'done',
    name: 'Spree Lacke',
    contactPhone: '030 1',
  };

  expect(createStopMarkers([stop])).toEqual([
    {id: 'a', kind: 'stop', stopKind: 'pickup', lat: 52, lon: 13, number: 1, isDone: true},
  ]);
});
