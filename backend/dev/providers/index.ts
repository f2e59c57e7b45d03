import express from 'express';
import { z } from 'zod';
import { ProviderError } from '../../src/providers/providerError.ts';
import { createAdapterRegistry } from '../../src/providers/registry.ts';
import type { Adapter, AdapterRegistry, TeeTimeRequest } from '../../src/providers/types.ts';
import { startLoopbackServer } from '../loopbackServer.ts';
import { demoBaseUrl, demoCourseIdPrefix } from './demoProfile.ts';
import { generateDemoSlots } from './demoTeeSheet.ts';
import { fakesByAdapter } from './fakes/index.ts';
import type { FindSlots } from './teeSheet.ts';
import { testCredentials } from './testCredentials.ts';

export interface FakeProviders {
  adapters: AdapterRegistry;
  close(): Promise<void>;
}

const demoConfigSchema = z.looseObject({ baseUrl: z.literal(demoBaseUrl) });

/** The base path of a call describes its course, so the fakes need no database. */
const coursePathPattern = '/:demoCourseId/:timezone/:currency';
const coursePathSchema = z.object({
  demoCourseId: z.string(),
  timezone: z.string(),
  currency: z.string(),
});

function buildCoursePath({ courseId, timezone, currency }: TeeTimeRequest): string {
  return `/${[courseId, timezone, currency].map(encodeURIComponent).join('/')}`;
}

const findDemoSlots: FindSlots = (request, date) => {
  const { demoCourseId, timezone, currency } = coursePathSchema.parse(request.params);
  return generateDemoSlots({ courseId: demoCourseId, timezone, currency }, date);
};

/** Sends seeded integrations to the fakes, unthrottled. Others keep the real provider and limits. */
function routeDemoCourses(realAdapter: Adapter, testAdapter: Adapter, origin: string): Adapter {
  return {
    ...realAdapter,
    async fetchTeeTimes(request) {
      const { data: demoConfig } = demoConfigSchema.safeParse(request.config);
      if (!demoConfig) return realAdapter.fetchTeeTimes(request);
      if (!request.courseId.startsWith(demoCourseIdPrefix)) {
        throw new ProviderError('invalidConfig', `Only a demo course can use ${demoBaseUrl}.`);
      }
      const baseUrl = `${origin}/${testAdapter.name}${buildCoursePath(request)}`;
      return testAdapter.fetchTeeTimes({
        ...request,
        config: { ...demoConfig, baseUrl },
        throttle: (call) => call(),
      });
    },
  };
}

/** Starts the fake of every provider on loopback, and returns the adapters for the dev entry. */
export async function startFakeProviders(): Promise<FakeProviders> {
  const app = express();
  for (const [name, fake] of Object.entries(fakesByAdapter)) {
    app.use(`/${name}${coursePathPattern}`, fake.createRouter(findDemoSlots));
  }
  const { origin, close } = await startLoopbackServer(app);

  const testAdapters = createAdapterRegistry(testCredentials);
  const adapters = [...createAdapterRegistry(process.env)].map(([name, realAdapter]) => {
    const testAdapter = testAdapters.get(name) as Adapter;
    return [name, routeDemoCourses(realAdapter, testAdapter, origin)] as const;
  });
  return { adapters: new Map(adapters), close };
}
