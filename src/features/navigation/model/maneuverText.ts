import type {TFunction} from 'i18next';
import type {Maneuver} from '@domain/directions';

// Ordinals are spelt out, because speech engines cannot inflect a digit.
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

/** Returns the action of a maneuver as a clause of its own, without any name. */
export function getManeuverText(t: TFunction, {type, roundaboutExit, exitNumber}: Maneuver): string {
  if (type === 'roundabout' && roundaboutExit !== null)
    return t(`navigation.roundaboutExits.${ORDINALS[roundaboutExit - 1] ?? 'numbered'}`, {
      number: roundaboutExit,
    });
  if ((type === 'exit_left' || type === 'exit_right') && exitNumber)
    return t(`navigation.numberedExits.${type}`, {number: exitNumber});
  return t(`navigation.maneuvers.${type}`);
}
