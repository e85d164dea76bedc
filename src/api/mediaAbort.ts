/** Settles like `operation`, but rejects as soon as `signal` aborts. */
export function rejectOnAbort<Value>(
  operation: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('operation was aborted'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    void operation
      .then(resolve, reject)
      .then(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('operation was aborted');
}
