import {z} from 'zod';

/** The versioned format of one kind of stored value. */
export interface StoredFormat<Value> {
  schema: z.ZodType<Value>;
  /** `migrations[n]` converts version n + 1 to version n + 2. Append one for each change of `schema`. */
  migrations: readonly ((value: unknown) => unknown)[];
}

const envelopeSchema = z.object({version: z.int().min(1), value: z.unknown()});

export function serializeValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({version: format.migrations.length + 1, value});
}

/** Returns the migrated value, or null if `text` is null or corrupt. */
export function deserializeValue<Value>(format: StoredFormat<Value>, text: string | null): Value | null {
  if (text === null) return null;
  try {
    const {version, value} = envelopeSchema.parse(JSON.parse(text));
    const pendingMigrations = format.migrations.slice(version - 1);
    return format.schema.parse(pendingMigrations.reduce((current, migrate) => migrate(current), value));
  } catch {
    return null;
  }
}
