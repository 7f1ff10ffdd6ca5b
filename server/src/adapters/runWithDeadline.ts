import { ProviderError } from './providerHttp.ts';

/** Rejects after `timeoutMs`, whatever `operation` is waiting for, and aborts its signal. */
export function runWithDeadline<Result>(
  providerName: string,
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const signal = AbortSignal.timeout(timeoutMs);
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new ProviderError(providerName, `timed out after ${timeoutMs} ms`)),
    );
    operation(signal).then(resolve, reject);
  });
}
