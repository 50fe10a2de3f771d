import os from 'node:os';
import {startCpuBudget} from '../modules/planning/solver/cpuBudget';
import type {Solution, TourProblem} from '../modules/planning/solver/problem';
import {solveTour} from '../modules/planning/solver/solveTour';

export interface SolverTask {
  problem: TourProblem;
  cpuTimeMs: number;
  initialStopIndices?: number[];
}

// A driver's reroute takes precedence over a search.
os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));

export default function runTask({problem, cpuTimeMs, initialStopIndices}: SolverTask): Solution[] {
  return solveTour(problem, {getUsedBudget: startCpuBudget(cpuTimeMs), initialStopIndices});
}
