import {clusterStops, formatClusterText} from './stopClusters';

const getClusterTexts = positionsX =>
  clusterStops(positionsX.map((x, index) => ({number: index + 1, x, y: 0}))).map(formatClusterText);

it.each([
  ['keeps separate stops apart', [0, 30], ['1', '2']],
  ['lists both numbers of two overlapping stops', [0, 100, 10], ['1 · 3', '2']],
  ['counts the others when more stops overlap', [0, 0, 5], ['1 +2']],
])('%s', (_name, positionsX, expectedTexts) => {
  expect(getClusterTexts(positionsX)).toEqual(expectedTexts);
});
