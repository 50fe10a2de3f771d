const STOP = {windowStart: 0, windowEnd: 100, serviceTime: 0, demand: 0};
const MATRIX = [
  [0, 1],
  [2, 0],
];
export const TASK = {
  problem: {stops: [STOP, STOP], costs: MATRIX, durations: MATRIX, pairs: [], capacity: 0},
  cpuTimeMs: 10,
};
export const SOLUTIONS = [{stopIndices: [1], cost: 3}];
