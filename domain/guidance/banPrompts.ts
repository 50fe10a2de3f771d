import {includesBan, type BanConflict} from '../banConflicts';
import type {GuidanceState} from './state';

export interface BanPrompt {
  type: 'ban';
  conflict: BanConflict;
  distanceM: number;
}

const REMINDER_DISTANCES_M = [10_000, 2000, 500];

function getStageIndex({distanceM}: BanPrompt): number {
  return REMINDER_DISTANCES_M.filter(reminderDistanceM => distanceM <= reminderDistanceM).length;
}

/** Returns a prompt when `conflict` is new, and again at each reminder distance. */
export function getBanPrompt(
  conflict: BanConflict,
  {adherence, offsetM}: GuidanceState,
  lastPrompt: BanPrompt | null,
): BanPrompt | null {
  if (adherence === 'off_route') return null;
  const prompt: BanPrompt = {type: 'ban', conflict, distanceM: Math.max(0, conflict.offsetM - offsetM)};
  const isRepetition =
    lastPrompt !== null &&
    includesBan(lastPrompt.conflict, conflict) &&
    getStageIndex(lastPrompt) === getStageIndex(prompt);
  return isRepetition ? null : prompt;
}
