import { randomUUID } from 'node:crypto';
import { createFakeServices as createServices } from '../../../dev/fakes/createFakeServices';
import type { PhoneState } from '../../../dev/fakes/phoneState';

export interface FakeServicesOptions {
  apiUrl?: string;
  phone?: Partial<PhoneState>;
  /** The initial content of storage, by key. */
  storedValues?: Record<string, string>;
}

/** The preview's fake services, with storage in the returned `storedValues`. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const storedValues = { ...options.storedValues };
  const fakes = createServices({
    // Port 0 accepts no connection, so a test without a stub API cannot reach any server.
    apiUrl: options.apiUrl ?? 'http://127.0.0.1:0',
    state: options.phone,
    createId: randomUUID,
    storage: {
      getItem: async (key) => storedValues[key] ?? null,
      setItem: async (key, value) => {
        storedValues[key] = value;
      },
    },
  });
  return { ...fakes, storedValues };
}
