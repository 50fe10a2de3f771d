/** On a busy machine, a process of low priority could otherwise wait for its CPU time past the request's timeout. */
const MAX_WALL_TIME_FACTOR = 3;

export function getCpuTimeMs(): number {
  const {user, system} = process.cpuUsage();
  return (user + system) / 1000;
}

/** Returns a function that gives the fraction of `cpuTimeMs` that has been used since this call. */
export function startCpuBudget(
  cpuTimeMs: number,
  wallTimeMs = MAX_WALL_TIME_FACTOR * cpuTimeMs,
): () => number {
  const startCpuTimeMs = getCpuTimeMs();
  const startWallTimeMs = performance.now();
  return () =>
    Math.max(
      (getCpuTimeMs() - startCpuTimeMs) / cpuTimeMs,
      (performance.now() - startWallTimeMs) / wallTimeMs,
    );
}
