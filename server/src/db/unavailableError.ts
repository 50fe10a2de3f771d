import pg from 'pg';

// SQLSTATE classes: connection, rollback, insufficient resources, object state, operator intervention, system error.
const TRANSIENT_SQL_STATE = /^(08|40|53|55|57|58)/;

/** A failure that does not depend on the statement, so a retry can succeed. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // A refused connection to localhost is an AggregateError with an empty message.
    super(cause.message || cause.code, {cause});
  }
}

function isTransientError(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(error.code ?? '');
  // pg reports lost connections and timeouts as plain errors. These two types come from converting a value.
  return !(error instanceof TypeError || error instanceof RangeError);
}

/** Rethrows an error of pg, as a `DatabaseUnavailableError` if it is transient. */
export function rethrowDatabaseError(error: Error): never {
  throw isTransientError(error) ? new DatabaseUnavailableError(error) : error;
}
