/** Returns the content of storage that holds each of `valuesByName` in the current format. */
export function serializeStorage(valuesByName: Record<string, unknown>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(valuesByName).map(([name, value]) => [
      `teeward.${name}`,
      JSON.stringify({ version: 1, value }),
    ]),
  );
}

export function readStoredValue(storedValues: Record<string, string>, name: string): unknown {
  return JSON.parse(storedValues[`teeward.${name}`] ?? '{}').value;
}
