import { z } from 'zod';
import type { Services } from '@/services/types';

const formatVersion = 1;

const envelopeSchema = z.object({ version: z.literal(formatVersion), value: z.unknown() });

export function getStorageKey(name: string): string {
  return `teeward.${name}`;
}

/** Returns the value inside the stored text, or undefined if the text is not of this format. */
export function parseStoredText(text: string): unknown {
  try {
    return envelopeSchema.parse(JSON.parse(text)).value;
  } catch {
    return undefined;
  }
}

export function writeStoredValue(services: Services, name: string, value: unknown): Promise<void> {
  const text = JSON.stringify({ version: formatVersion, value });
  return services.storage.setItem(getStorageKey(name), text);
}
