import { timeout, TimeoutStrategy } from 'cockatiel';

/** After `timeoutMs`, aborts the signal and rejects with `createError()`, even if `action` hangs. */
export async function withTimeout<Result>(
  timeoutMs: number,
  createError: () => Error,
  action: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const policy = timeout(timeoutMs, TimeoutStrategy.Aggressive);
  let timeoutError: Error | undefined;
  policy.onTimeout(() => {
    timeoutError = createError();
  });
  try {
    return await policy.execute(({ signal }) => action(signal));
  } catch (error) {
    throw timeoutError ?? error;
  }
}
