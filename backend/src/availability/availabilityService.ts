import { ProblemError } from '../contract/problem.ts';
import {
  deleteExpiredEntries,
  findAvailabilityEntries,
  findCourseIdsToRefresh,
  type FreshTeeTimes,
} from '../db/availability.ts';
import { getCourse } from '../db/courses.ts';
import { findIntegrations, type Integration } from '../db/integrations.ts';
import { ProviderError } from '../providers/providerError.ts';
import type { AdapterRegistry } from '../providers/types.ts';
import { withTimeout } from '../withTimeout.ts';
import type { AvailabilityContext } from './context.ts';
import {
  assertDateInRange,
  getCourseDateRange,
  getWorldwideDateRange,
  isDateInRange,
} from './dates.ts';
import type { RefreshTarget } from './leasedFetch.ts';
import { ProviderDirectory } from './providerDirectory.ts';
import { Refresher } from './refresher.ts';

function serializeCourseAvailability(courseId: string, fresh: FreshTeeTimes): string {
  const fetchedAt = fresh.fetchedAt.toISOString();
  return `{"courseId":${JSON.stringify(courseId)},"fetchedAt":"${fetchedAt}","teeTimes":${fresh.teeTimesJson}}`;
}

/** Serves tee times as JSON text from the shared cache, and keeps that cache filled. */
export class AvailabilityService {
  private readonly refresher: Refresher;
  private readonly pruneTimer: NodeJS.Timeout;

  constructor(
    private readonly context: AvailabilityContext,
    adapters: AdapterRegistry,
  ) {
    const { db, clock, logger, settings } = context;
    this.refresher = new Refresher(context, new ProviderDirectory(adapters, settings));
    this.pruneTimer = setInterval(() => {
      deleteExpiredEntries(db, clock()).catch((error: unknown) =>
        logger.warn({ err: error }, 'Cache pruning failed'),
      );
    }, settings.pruneIntervalMs).unref();
  }

  /** `TeeTime[]`. Rejects with a `ProviderError` rather than return stale or empty times. */
  async getTeeTimesJson(courseId: string, date: string, maxAgeSeconds?: number): Promise<string> {
    const { clock, settings } = this.context;
    const now = clock();
    const integration = await this.getIntegration(courseId);
    assertDateInRange(date, getCourseDateRange(now, integration.timezone));
    const minFetchedAt = maxAgeSeconds
      ? new Date(Math.max(0, now.getTime() - maxAgeSeconds * 1000))
      : undefined;

    return withTimeout(
      settings.requestTimeoutMs,
      () => new ProviderError('timeout', `No tee times within ${settings.requestTimeoutMs} ms.`),
      async (signal) => {
        let teeTimesJson = await this.readOrRefresh({ integration, date, minFetchedAt });
        while (teeTimesJson === undefined) {
          signal.throwIfAborted();
          // The attempt may have ended because the integration was replaced or removed.
          const integration = await this.getIntegration(courseId);
          teeTimesJson = await this.readOrRefresh({ integration, date, minFetchedAt });
        }
        return teeTimesJson;
      },
    );
  }

  /** `CourseAvailability[]` for the courses that are fresh. Starts refreshing the others. */
  async listCachedTeeTimesJson(courseIds: string[], date: string): Promise<string> {
    const now = this.context.clock();
    assertDateInRange(date, getWorldwideDateRange(now));

    // Waiting a few milliseconds saves the app a round trip for replies that are being stored.
    await this.refresher.waitForArrivedReplies(courseIds, date);
    const entries = await findAvailabilityEntries(this.context.db, courseIds, date, { now });
    const items = entries.flatMap(({ courseId, fresh }) =>
      fresh ? serializeCourseAvailability(courseId, fresh) : [],
    );
    if (items.length < courseIds.length) this.prefetch(courseIds, date);
    return `[${items.join(',')}]`;
  }

  /** Starts refreshing the courses that need it, in the order given, without waiting for them. */
  prefetch(courseIds: string[], date: string): void {
    this.startPrefetches(courseIds, date).catch((error: unknown) =>
      this.context.logger.warn({ err: error }, 'Starting prefetches failed'),
    );
  }

  async close(): Promise<void> {
    clearInterval(this.pruneTimer);
    await this.refresher.close();
  }

  /** One attempt. Resolves to undefined when the entry has changed and must be read again. */
  private async readOrRefresh(target: RefreshTarget): Promise<string | undefined> {
    const { integration, date, minFetchedAt } = target;
    const { courseId } = integration;
    const freshness = { now: this.context.clock(), minFetchedAt };
    const [entry] = await findAvailabilityEntries(this.context.db, [courseId], date, freshness);

    if (entry?.fresh) return entry.fresh.teeTimesJson;
    if (entry?.failureKind) throw new ProviderError(entry.failureKind, 'The last fetch failed.');
    if (entry?.isLeased && !this.refresher.isRefreshing(courseId, date)) {
      await this.refresher.waitForLease(courseId, date);
      return undefined;
    }
    return this.refresher.refresh(target);
  }

  private async startPrefetches(courseIds: string[], date: string): Promise<void> {
    const now = this.context.clock();
    const staleCourseIds = await findCourseIdsToRefresh(this.context.db, courseIds, date, now);
    if (staleCourseIds.length === 0) return;

    const integrations = await findIntegrations(this.context.db, staleCourseIds);
    const integrationsById = new Map(integrations.map((row) => [row.courseId, row]));
    for (const courseId of staleCourseIds) {
      const integration = integrationsById.get(courseId);
      if (integration && isDateInRange(date, getCourseDateRange(now, integration.timezone))) {
        this.refresher.prefetch({ integration, date });
      }
    }
  }

  private async getIntegration(courseId: string): Promise<Integration> {
    const [integration] = await findIntegrations(this.context.db, [courseId]);
    if (integration) return integration;

    await getCourse(this.context.db, courseId);
    throw new ProblemError('courseNotLive', `Course "${courseId}" is contact-only.`, 'id');
  }
}
