import { onTestFinished, vi } from 'vitest';

/** Makes `AbortSignal.timeout` follow `clock` for this test. Returns the function that advances both. */
export function bindTimeoutSignals(clock) {
  const getTimeMs = () => clock.getTime().getTime();
  const timeouts = [];
  const spy = vi.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => {
    const controller = new AbortController();
    timeouts.push({ controller, deadlineMs: getTimeMs() + timeoutMs });
    return controller.signal;
  });
  onTestFinished(() => spy.mockRestore());

  return (secondCount) => {
    clock.setTime(new Date(getTimeMs() + secondCount * 1000));
    for (const { controller, deadlineMs } of timeouts)
      if (deadlineMs <= getTimeMs()) controller.abort();
  };
}
