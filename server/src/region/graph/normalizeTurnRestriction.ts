// Verification sees no turns, so the graph alone enforces turn restrictions. Valhalla reads only some of their keys,
// and ignores a condition in a search without a time. A restriction therefore holds at all times.
import {MAX_LIGHT_VEHICLE_WEIGHT_T} from '@domain/vehicle';
import {parseTagRules} from '../../modules/routing/restrictions/conditionalRules';
import type {Limit, RestrictionSubject} from '../../modules/routing/restrictions/restriction';
import type {OsmRelation, Tags} from '../osm/types';

const GENERAL_KEY = /^restriction(:(motorcar|motor_vehicle|vehicle))?(:conditional)?$/;
const TRUCK_KEY = /^restriction:(hgv|goods|hazmat|trailer)/;
// "no_right_turn_on_red" forbids no turn.
const TURN_VALUE = /^(no|only)_(left_turn|right_turn|straight_on|u_turn|turn|entry|exit)$/;

const LARGEST_VAN: Record<Limit['kind'], number> = {
  height: 3.5,
  width: 2.3,
  length: 7.5,
  weight: MAX_LIGHT_VEHICLE_WEIGHT_T,
  axle_load: 0,
  axle_count: 0,
};

/** A van with dangerous goods is routed as a truck. */
function bindsOnlyTrucks(subject: RestrictionSubject | null): boolean {
  if (!subject || subject.kind === 'access') return false;
  return !('limit' in subject) || subject.limit >= LARGEST_VAN[subject.kind];
}

function isVehicleKey(key: string): boolean {
  return GENERAL_KEY.test(key) || TRUCK_KEY.test(key);
}

function normalizeRestrictionTags(tags: Tags): Tags | null {
  // An older notation names the vehicle in the type, as in `type=restriction:hgv`.
  const {type = '', except} = tags;
  const rules = Object.entries(tags)
    .filter(([key]) => isVehicleKey(type) && isVehicleKey(key))
    .flatMap(([key, text]) =>
      parseTagRules(text).map(({value, subject}) => ({
        value,
        isTruckOnly: TRUCK_KEY.test(type) || TRUCK_KEY.test(key) || bindsOnlyTrucks(subject),
      })),
    )
    .filter(({value}) => TURN_VALUE.test(value));

  const rule = rules.find(({isTruckOnly}) => !isTruckOnly) ?? rules[0];
  if (!rule) return null;
  if (rule.isTruckOnly) return {type: 'restriction', 'restriction:hgv': rule.value};
  return {type: 'restriction', restriction: rule.value, ...(except && {except})};
}

/** Returns one relation for each pair of `from` and `to` ways, and none for what restricts no vehicle. */
export function normalizeTurnRestriction({id, members, tags}: OsmRelation): OsmRelation[] {
  const normalizedTags = normalizeRestrictionTags(tags);
  if (!normalizedTags) return [];
  const listMembers = (role: string) => members.filter(member => member.role === role);
  return listMembers('from').flatMap(from =>
    listMembers('to').map(to => ({id, members: [from, ...listMembers('via'), to], tags: normalizedTags})),
  );
}
