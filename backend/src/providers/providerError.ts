/**
 * - `timeout`, `unavailable`: the provider as a whole may be failing (network error, status 5xx).
 * - `rateLimited`: status 429.
 * - `rejected`, `invalidReply`, `invalidConfig`: specific to one course's integration.
 */
export type ProviderErrorKind =
  'timeout' | 'unavailable' | 'rateLimited' | 'rejected' | 'invalidReply' | 'invalidConfig';

/** The message is stored and shown to operators, so it must not contain credentials. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';

  constructor(
    readonly kind: ProviderErrorKind,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}
