import pLimit from "p-limit";

/**
 * Runs `task` serially. Calls made during a run share one follow-up run, so
 * every caller awaits a run that started after its call.
 */
export function coalesceCalls<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  const enqueue = pLimit(1);
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= enqueue(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
