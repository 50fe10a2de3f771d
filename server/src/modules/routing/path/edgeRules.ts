import {LRUCache} from 'lru-cache';
import type {WayRow} from '../../../region/repository';
import {parseRestrictions} from '../restrictions/parseRestrictions';
import {getVehicleClass, type Direction} from '../restrictions/restriction';
import type {RoutingProfile} from '../routingContext';
import {getRoadSpeeds} from '../speeds/legalSpeeds';
import type {PathEdge} from './roadPath';

type EdgeRules = Pick<PathEdge, 'tags' | 'speeds' | 'restrictions'>;
type Road = Omit<WayRow, 'wayId'> & Pick<PathEdge, 'country' | 'roadClass'> & {direction: Direction};

// Most roads have the same few tags, so their edges share one parsed result.
const rulesCache = new LRUCache<string, EdgeRules>({max: 20_000});

/** Many bridges and tunnels charge in one direction only. */
function resolveDirectionalToll({tags, direction}: Road): Road['tags'] {
  const toll = tags[`toll:${direction}`];
  return toll ? {...tags, toll} : tags;
}

export function createEdgeRulesReader({vehicle, hazmat}: RoutingProfile): (road: Road) => EdgeRules {
  const profileKey = JSON.stringify([vehicle, hazmat]);
  return road => {
    const key = profileKey + JSON.stringify(road);
    const rules = rulesCache.get(key) ?? {
      tags: resolveDirectionalToll(road),
      speeds: getRoadSpeeds(road, road.direction, {vehicle, hazmat}),
      restrictions: parseRestrictions(road, getVehicleClass(vehicle), road.direction),
    };
    rulesCache.set(key, rules);
    return rules;
  };
}
