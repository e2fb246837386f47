import { createTaskQueue } from './createTaskQueue';

/**
 * Returns a function that runs `task` with at most one run in flight. All calls made during a run
 * share the one run that follows it, so no call resolves on work that started before it.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runInOrder = createTaskQueue();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runInOrder(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
