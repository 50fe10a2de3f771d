import argon2 from 'argon2';

// OWASP's recommended minimum for Argon2id.
const HASH_OPTIONS = {type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1} as const;

// Passwords are normalized because keyboards differ in how they compose accented letters.
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** Takes the same time for a null `passwordHash`, so that timing does not reveal registered addresses. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash !== null) return argon2.verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
