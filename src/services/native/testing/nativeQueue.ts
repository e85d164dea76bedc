let queueTail: Promise<unknown> = Promise.resolve();

/** Runs `task` after every earlier one, as native events and promise results reach JavaScript. */
export function enqueueNativeTask<Result>(task: () => Result): Promise<Result> {
  const result = queueTail.then(task);
  queueTail = result.catch(() => {});
  return result;
}

/** Lets all queued work finish without advancing a timer. */
export async function flushNativeQueue() {
  for (let turn = 0; turn < 5; turn += 1) await new Promise((resolve) => setImmediate(resolve));
}
