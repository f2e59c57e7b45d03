import type { z } from 'zod';
import { buildTeeTimes } from './buildTeeTimes.ts';
import { describeIssues } from './describeIssues.ts';
import type { Offer } from './offer.ts';
import { ProviderError } from './providerError.ts';
import type { Adapter, ProviderLimits, TeeTimeRequest } from './types.ts';

/** No provider that uses these publishes a limit. They allow a search of a dense area in one burst. */
const defaultLimits: ProviderLimits = { concurrency: 8, callsPerMinute: 300 };

interface AdapterDefinition<Config> {
  name: string;
  configSchema: z.ZodType<Config>;
  limits?: ProviderLimits;
  /** The query parameter of the booking link that takes the player count. */
  bookingPlayersParam: string | null;
  /** A URL of the upstream service, if it is not the provider's own. Defaults to `baseUrl`. */
  getServiceUrl?: (config: Config) => string;
  fetchOffers: (config: Config, request: TeeTimeRequest) => Promise<Offer[]>;
}

/** Adds what every adapter shares: config validation, rate choice, ids and ordering. */
export function defineAdapter<Config extends { baseUrl?: string }>(
  definition: AdapterDefinition<Config>,
): Adapter {
  const { name, configSchema, bookingPlayersParam } = definition;
  return {
    name,
    configSchema,
    limits: definition.limits ?? defaultLimits,

    getProviderKey(storedConfig) {
      const { data: config } = configSchema.safeParse(storedConfig);
      const serviceUrl = config && (definition.getServiceUrl?.(config) ?? config.baseUrl);
      return serviceUrl ? `${name} ${new URL(serviceUrl).origin}` : name;
    },

    async fetchTeeTimes(request) {
      const result = configSchema.safeParse(request.config);
      if (!result.success) {
        const message = `Invalid ${name} config: ${describeIssues(result.error)}`;
        throw new ProviderError('invalidConfig', message);
      }
      const offers = await definition.fetchOffers(result.data, request);
      return buildTeeTimes(offers, { ...request, bookingPlayersParam });
    },
  };
}
