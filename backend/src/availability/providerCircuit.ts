import { BrokenCircuitError, circuitBreaker, handleWhen, type IPolicy } from 'cockatiel';
import { ProviderError } from '../providers/providerError.ts';
import type { AvailabilitySettings } from './settings.ts';

function isOutage(error: unknown): boolean {
  return error instanceof ProviderError && ['timeout', 'unavailable'].includes(error.kind);
}

/**
 * One provider's circuit breaker. It counts failing courses and not failed fetches, because a
 * provider may answer one wrong config with status 500 for every date.
 */
export class ProviderCircuit {
  private readonly failingCourseIds = new Set<string>();
  private readonly policy: IPolicy;

  constructor({ circuitCourseCount, circuitOpenMs }: AvailabilitySettings) {
    const policy = circuitBreaker(handleWhen(isOutage), {
      halfOpenAfter: circuitOpenMs,
      breaker: {
        state: undefined,
        success: () => this.failingCourseIds.clear(),
        failure: () => this.failingCourseIds.size >= circuitCourseCount,
      },
    });
    policy.onReset(() => this.failingCourseIds.clear());
    this.policy = policy;
  }

  async run<Result>(courseId: string, action: () => Promise<Result>): Promise<Result> {
    try {
      return await this.policy.execute(() =>
        action().catch((error: unknown) => {
          if (isOutage(error)) this.failingCourseIds.add(courseId);
          throw error;
        }),
      );
    } catch (error) {
      if (!(error instanceof BrokenCircuitError)) throw error;
      const message = `The circuit is open after failures at ${this.failingCourseIds.size} courses of this provider.`;
      throw new ProviderError('unavailable', message);
    }
  }
}
