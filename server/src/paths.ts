import path from 'node:path';

// This module is one directory below the server's root both in src/ and in dist/.
export const SERVER_DIRECTORY = path.dirname(import.meta.dirname);

/** Resolves a path from an argument or a setting against the directory that npm was called from. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? process.cwd(), userPath);
}

/** Returns the entry point in `workers/` for a child process or a thread. */
export function getWorkerPath(workerName: string): string {
  return path.join(import.meta.dirname, 'workers', workerName + path.extname(import.meta.filename));
}
