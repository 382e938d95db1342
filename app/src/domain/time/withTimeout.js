/** Settles as `promise` does, or rejects with `createError()` after `timeoutMs`. */
export function withTimeout(clock, promise, timeoutMs, createError) {
  return new Promise((resolve, reject) => {
    const timer = clock.setTimeout(() => reject(createError()), timeoutMs);
    promise.then(resolve, reject).finally(() => clock.clearTimeout(timer));
  });
}
