type Query = Record<string, string | number | undefined>;

/** Appends `path` to `baseUrl`, keeping the latter's own path. Undefined parameters are omitted. */
export function buildUrl(baseUrl: string, path: string, query: Query = {}): URL {
  const url = new URL(baseUrl.replace(/\/+$/, '') + path);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url;
}
