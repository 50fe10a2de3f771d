// prettier-ignore
export const HAZARD_CLASSES = ['1', '2', '3', '4.1', '4.2', '4.3', '5.1', '5.2', '6.1', '6.2', '7', '8', '9'] as const;
export type HazardClass = (typeof HAZARD_CLASSES)[number];

/** ADR tunnel restriction codes of a load, strictest first. */
export const TUNNEL_CODES = ['B', 'C', 'D', 'E'] as const;
export type TunnelCode = (typeof TUNNEL_CODES)[number];

/** ADR categories of a tunnel, least restrictive first. */
export const TUNNEL_CATEGORIES = ['A', 'B', 'C', 'D', 'E'] as const;
export type TunnelCategory = (typeof TUNNEL_CATEGORIES)[number];

export interface HazmatProfile {
  hasHazmat: boolean;
  tunnelCode: TunnelCode | null;
  avoidWaterZones: boolean;
}

export interface HazmatLoad {
  hazardClass: HazardClass | null;
  tunnelCode: TunnelCode | null;
}

export const NO_HAZMAT: HazmatProfile = {hasHazmat: false, tunnelCode: null, avoidWaterZones: false};

/** Code X bars categories X to E. */
export function isTunnelProhibited(category: TunnelCategory, tunnelCode: TunnelCode | null): boolean {
  return tunnelCode !== null && category >= tunnelCode;
}

/** Returns the profile of a whole route: the strictest code of `loads` applies to every leg. */
export function getHazmatProfile(loads: readonly HazmatLoad[]): HazmatProfile {
  const hazmatLoads = loads.filter(load => load.hazardClass !== null);
  if (hazmatLoads.length === 0) return NO_HAZMAT;
  const tunnelCode = TUNNEL_CODES.find(code => hazmatLoads.some(load => load.tunnelCode === code)) ?? null;
  return {hasHazmat: true, tunnelCode, avoidWaterZones: true};
}

/** Parses a printed code such as `(D/E)`, `C5000D` or `(-)`. Returns null for other text. */
export function parseTunnelCode(text: string): TunnelCode | null {
  const compactText = text.toUpperCase().replace(/[\s()]/g, '');
  if (/^[-–—]$/.test(compactText)) return 'E';
  const firstLetter = /^([B-E])(?:(?:\/|\d+)[C-E])?$/.exec(compactText)?.[1];
  return TUNNEL_CODES.find(code => code === firstLetter) ?? null;
}
