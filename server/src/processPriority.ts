import fs from 'node:fs';
import os from 'node:os';

// Leaves a quarter of a contended core, so that a scan or a matrix still finishes within its timeout.
const DEFAULT_NICE_VALUE = 5;

/** Gives the API and routing processes precedence over this one, so that drivers on the road never wait for it. */
export function lowerProcessPriority(niceValue = DEFAULT_NICE_VALUE): void {
  const priority = Math.max(os.getPriority(), niceValue);
  // Linux has one priority per thread, and native work runs on libuv threads that already exist.
  const threadIds =
    process.platform === 'linux' ? fs.readdirSync('/proc/self/task').map(Number) : [process.pid];
  for (const threadId of threadIds) os.setPriority(threadId, priority);
}
