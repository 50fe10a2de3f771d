import {TUNNEL_CATEGORIES} from '@domain/hazmat';
import type {Tags} from '../../../region/osm/types';
import {parseTagRules} from './conditionalRules';
import {parseAccessLevel} from './parseAccess';
import type {Direction, Restriction, RestrictionSubject} from './restriction';

// A request does not state the class of its load, so a ban on explosive or flammable goods is a general one.
const HAZMAT_KEY =
  /^hazmat(?::(water|[A-E]|adr_tunnel_cat|tunnel_cat)|:explosives?|:flammable)?(?::(forward|backward))?(?::conditional)?$/;

function createTunnelSubject(letter: string): RestrictionSubject | null {
  const category = TUNNEL_CATEGORIES.find(candidate => candidate === letter.trim().toUpperCase());
  return category ? {kind: 'tunnel', category} : null;
}

function parseSubject(subkey: string | undefined, value: string): RestrictionSubject | null {
  if (subkey?.endsWith('tunnel_cat')) return createTunnelSubject(value);
  // Whether a delivery of dangerous goods is exempt depends on a local permit, so "destination" is a ban.
  if (parseAccessLevel(value) === 'yes') return null;
  if (!subkey) return {kind: 'hazmat'};
  return subkey === 'water' ? {kind: 'water'} : createTunnelSubject(subkey);
}

/** Returns general bans on dangerous goods, water protection zones and ADR tunnel categories. */
export function parseHazmat(tags: Tags, direction: Direction): Restriction[] {
  return Object.entries(tags).flatMap(([key, text]) => {
    const [matchedKey, subkey, keyDirection = direction] = HAZMAT_KEY.exec(key) ?? [];
    if (!matchedKey || keyDirection !== direction) return [];

    return parseTagRules(text).flatMap(({value, period}) => {
      const subject = parseSubject(subkey, value);
      return subject ? {...subject, isDestinationExempt: false, period} : [];
    });
  });
}
