/** Settles as `promise` does, or resolves with `fallback` after `timeoutMs`. Cancels nothing. */
export function resolveOnTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  fallback: NoInfer<Value>,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
