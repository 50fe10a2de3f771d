// Valhalla has one hazmat flag, which this graph uses for water protection zones. General bans and tunnel
// categories are encoded as `maxaxles`, which closes a way to a request with a greater `axle_count`.
import type {HazmatProfile} from '@domain/hazmat';

export const MAX_AXLES_BY_HAZMAT_BAN = {general: 2, E: 3, D: 4, C: 5, B: 6, A: 7} as const;

export function encodeHazmatAsAxleCount({hasHazmat, tunnelCode}: HazmatProfile): number {
  if (tunnelCode) return MAX_AXLES_BY_HAZMAT_BAN[tunnelCode] + 1;
  return MAX_AXLES_BY_HAZMAT_BAN.general + (hasHazmat ? 1 : 0);
}
