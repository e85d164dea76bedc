/**
 * Returns a function that runs `load` one call at a time. Callers that arrive during a run share
 * the next run, so each result comes from a run that started after its call.
 */
export function coalesceCalls<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | undefined;

  function startRun(): Promise<Result> {
    nextRun = undefined;
    return load();
  }

  return () => {
    if (!nextRun) {
      nextRun = lastRun.then(startRun, startRun);
      lastRun = nextRun;
    }
    return nextRun;
  };
}
