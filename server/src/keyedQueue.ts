import pLimit, {type LimitFunction} from 'p-limit';

export interface KeyedQueue {
  runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  /** Counts running and waiting tasks. */
  getTaskCount(key: string): number;
}

/** Runs at most `concurrency` tasks of each key at a time, in the order of their arrival. */
export function createKeyedQueue(concurrency: number): KeyedQueue {
  const queuesByKey = new Map<string, {limit: LimitFunction; taskCount: number}>();
  return {
    async runTask(key, task) {
      const queue = queuesByKey.get(key) ?? {limit: pLimit(concurrency), taskCount: 0};
      queuesByKey.set(key, queue);
      queue.taskCount++;
      try {
        return await queue.limit(task);
      } finally {
        queue.taskCount--;
        if (queue.taskCount === 0) queuesByKey.delete(key);
      }
    },
    getTaskCount: key => queuesByKey.get(key)?.taskCount ?? 0,
  };
}
