export const defaultAvailabilitySettings = {
  /** How long a request waits for tee times. The app's timeout is 8 s. */
  requestTimeoutMs: 7500,
  /** One adapter fetch, with all of its HTTP calls and rate limit delays. */
  fetchTimeoutMs: 7000,
  /** Renewed during a fetch, so it only bounds the takeover from a replica that crashed. */
  leaseDurationMs: 3000,
  leasePollIntervalMs: 50,
  /** Stops a failing course from using up its provider's rate limit. */
  failureCacheMs: 5000,
  /** Per provider, for prefetches and for awaited fetches. */
  maxQueueSize: 200,
  /** Distinct courses that must fail, with no success between them, to open a circuit. */
  circuitCourseCount: 5,
  circuitOpenMs: 15_000,
  pruneIntervalMs: 600_000,
  /** Each replica uses this fraction of a provider's limits. */
  replicaCount: 1,
};

export type AvailabilitySettings = typeof defaultAvailabilitySettings;
