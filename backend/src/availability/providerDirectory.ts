import type { Integration } from '../db/integrations.ts';
import { getErrorMessage } from '../errors.ts';
import { ProviderError } from '../providers/providerError.ts';
import type { Adapter, AdapterRegistry } from '../providers/types.ts';
import { ProviderGateway } from './providerGateway.ts';
import type { AvailabilitySettings } from './settings.ts';

export interface Provider {
  adapter: Pick<Adapter, 'limits' | 'fetchTeeTimes'>;
  gateway: ProviderGateway;
}

/** Fails every fetch, so an unusable integration is cached and reported like any other failure. */
function createFailingAdapter(message: string): Provider['adapter'] {
  return {
    limits: { concurrency: Infinity, callsPerMinute: Infinity },
    fetchTeeTimes: () => Promise.reject(new ProviderError('invalidConfig', message)),
  };
}

/** Maps an integration to its adapter and to the gateway that its provider's courses share. */
export class ProviderDirectory {
  private readonly gatewaysByKey = new Map<string, ProviderGateway>();

  constructor(
    private readonly adapters: AdapterRegistry,
    private readonly settings: AvailabilitySettings,
  ) {}

  getProvider(integration: Integration): Provider {
    try {
      const adapter = this.adapters.get(integration.adapter);
      if (!adapter) throw new Error(`Unknown adapter "${integration.adapter}".`);
      return this.attachGateway(adapter, adapter.getProviderKey(integration.config));
    } catch (error) {
      return this.attachGateway(createFailingAdapter(getErrorMessage(error)), 'invalidConfig');
    }
  }

  private attachGateway(adapter: Provider['adapter'], key: string): Provider {
    const gateway =
      this.gatewaysByKey.get(key) ?? new ProviderGateway(adapter.limits, this.settings);
    this.gatewaysByKey.set(key, gateway);
    return { adapter, gateway };
  }
}
