const STATUSES_BY_CODE: Partial<Record<string, number>> = {
  validation_failed: 400,
  forbidden: 403,
  team_required: 403,
  trial_expired: 403,
  not_found: 404,
  driver_not_found: 404,
  order_not_found: 404,
  vehicle_not_found: 404,
  order_not_deletable: 409,
  route_closed: 409,
  superseded: 409,
  internal_error: 500,
};

/** Returns the HTTP status that a mutation refused with `code` would get as a request of its own. */
export function getRejectionStatus(code: string): number {
  return STATUSES_BY_CODE[code] ?? 422;
}
