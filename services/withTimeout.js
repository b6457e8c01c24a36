/** Settles as `promise` does, or rejects after `timeoutMs`. */
export const withTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`The call did not return within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
