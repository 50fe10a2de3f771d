import type {TFunction} from 'i18next';
import type {Hazard, Maneuver} from '@domain/directions';
import type {Formatters} from '@/shared/i18n/formatters';
import type {Announcement} from './guidanceStore';
import {getManeuverText} from './maneuverText';

const MIN_SPOKEN_BAN_DISTANCE_M = 50;

/** Rounds to a whole count, for which every language has a plural form. */
function addDistance(t: TFunction, instruction: string, distanceM: number): string {
  const stepM = distanceM < 300 ? 50 : 100;
  const roundedM = Math.max(stepM, Math.round(distanceM / stepM) * stepM);
  return roundedM === 1000 || roundedM >= 1800
    ? t('navigation.voice.inKilometers', {count: Math.round(roundedM / 1000), instruction})
    : t('navigation.voice.inMeters', {count: roundedM, instruction});
}

function getInstruction(t: TFunction, maneuver: Maneuver): string {
  const instruction = getManeuverText(t, maneuver);
  if (maneuver.type === 'arrive' || maneuver.type === 'ferry') return instruction;
  const [destination] = maneuver.signDestinations;
  if (destination) return t('navigation.voice.towards', {instruction, destination});
  const road = maneuver.roadRefs[0] ?? maneuver.roadName;
  return road ? t('navigation.voice.ontoRoad', {instruction, road}) : instruction;
}

/** Spells out units, which speech engines read unreliably as symbols. */
function getSpokenHazard(t: TFunction, {formatNumber}: Formatters, hazard: Hazard): string {
  if (hazard.type === 'traffic') return t(`hazard.trafficCauses.${hazard.cause}`);
  if (hazard.type !== 'clearance') return t(`hazard.types.${hazard.type}`);
  const unit = hazard.limitKind === 'weight' || hazard.limitKind === 'axle_load' ? 'tonnes' : 'meters';
  const limit = t(`navigation.voice.${unit}`, {count: hazard.limit, value: formatNumber(hazard.limit, 2)});
  return t(`hazard.limits.${hazard.limitKind}`, {limit});
}

export function getAnnouncementText(
  t: TFunction,
  formatters: Formatters,
  announcement: Announcement,
): string {
  switch (announcement.type) {
    case 'maneuver': {
      const {maneuver, distanceM, followingManeuver} = announcement;
      if (distanceM !== null) return addDistance(t, getInstruction(t, maneuver), distanceM);
      // The final prompt omits names, so that it ends before the turn.
      const first = getManeuverText(t, maneuver);
      if (!followingManeuver) return first;
      return t('navigation.voice.sequence', {first, second: getManeuverText(t, followingManeuver)});
    }
    case 'hazard':
      return addDistance(t, getSpokenHazard(t, formatters, announcement.hazard), announcement.distanceM);
    case 'ban':
      return announcement.distanceM < MIN_SPOKEN_BAN_DISTANCE_M
        ? t('timedBan.title')
        : addDistance(t, t('timedBan.title'), announcement.distanceM);
    case 'break':
      return announcement.remainingMin === 0
        ? t(`navigation.voice.breakNow.${announcement.kind}`)
        : t(`navigation.voice.breakIn.${announcement.kind}`, {count: announcement.remainingMin});
    case 'time_saved':
      return t('navigation.voice.timeSaved', {count: announcement.timeSavedMin});
    case 'off_route':
    case 'route_gap':
    case 'refused':
    case 'gps_lost':
    case 'arrival':
      return t(`navigation.voice.${announcement.type}`);
    default:
      return t(`navigation.notices.${announcement.type}`);
  }
}
