import os from 'node:os';
import {startCpuBudget} from '../modules/planning/solver/cpuBudget';
import type {Solution, TourProblem} from '../modules/planning/solver/problem';
import {solveTour} from '../modules/planning/solver/solveTour';
import {lowerProcessPriority} from '../processPriority';

export interface SolverTask {
  problem: TourProblem;
  cpuTimeMs: number;
  initialStopIndices?: number[];
}

lowerProcessPriority(os.constants.priority.PRIORITY_BELOW_NORMAL);

export default function runTask({problem, cpuTimeMs, initialStopIndices}: SolverTask): Solution[] {
  return solveTour(problem, {getUsedBudget: startCpuBudget(cpuTimeMs), initialStopIndices});
}
