/** Settles as `promise` does, or rejects as soon as `signal` aborts. */
export function raceWithSignal<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('signal aborted'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}
