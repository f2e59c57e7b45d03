import type { Course } from '@/api/generated';

/** The street address, followed by the town and province unless it already names them. */
export function describeAddress({ address, municipality, province }: Course): string {
  const missingParts = [municipality, province].filter((part) => !address.includes(part));
  return [...new Set([address, ...missingParts])].filter(Boolean).join(', ');
}
