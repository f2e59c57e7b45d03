import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { DateTime } from 'luxon';
import PQueue from 'p-queue';
import { ProviderError, type ProviderErrorKind } from './providerError.ts';
import type { TeeTimeRequest } from './types.ts';

/** Applies after decompression. A full day of a large club is about 0.5 MB. */
export const maxReplyBytes = 5_000_000;

const userAgent = 'Teeward/1.0 (tee time search)';

/**
 * A search's replies arrive together. Converting one per turn of the event loop lets the next calls
 * start, and the first reply be served, before the last is converted.
 */
const replyQueue = new PQueue({ concurrency: 1 });

export interface JsonCall {
  url: URL;
  headers?: Record<string, string>;
  /** Sent as JSON with POST. Without it the method is GET. */
  body?: object;
  /** True when the fetch makes no other call. */
  isOnlyCall?: boolean;
}

export class HttpStatusError extends ProviderError {
  constructor(
    readonly status: number,
    message: string,
    retryAfterMs?: number,
  ) {
    super(classifyStatus(status), message, retryAfterMs);
  }
}

function classifyStatus(status: number): ProviderErrorKind {
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'unavailable' : 'rejected';
}

function parseRetryAfterMs(header: string | null): number | undefined {
  if (header === null) return undefined;
  if (/^\d+$/.test(header)) return Number(header) * 1000;
  const retryTime = DateTime.fromHTTP(header);
  return retryTime.isValid ? Math.max(0, retryTime.diffNow().toMillis()) : undefined;
}

/** Omits the query, which may hold a feed's access token. */
function describeEndpoint(url: URL): string {
  return url.origin + url.pathname;
}

function createStatusError({ status, headers }: Response, url: URL): HttpStatusError {
  const redirectNote = status < 400 ? ' Redirects are not followed: configure the final URL.' : '';
  return new HttpStatusError(
    status,
    `${describeEndpoint(url)} returned status ${status}.${redirectNote}`,
    parseRetryAfterMs(headers.get('retry-after')),
  );
}

/** Uses only the error's code: the message of a fetch error can quote a request header. */
function createNetworkError(error: unknown, url: URL): ProviderError {
  const cause = error instanceof Error ? error.cause : undefined;
  const code = cause instanceof Error && 'code' in cause ? String(cause.code) : 'network error';
  // A host that does not exist is a mistyped tenant or URL, not an outage of the provider.
  const kind = code === 'ENOTFOUND' ? 'invalidConfig' : 'unavailable';
  return new ProviderError(kind, `The request to ${describeEndpoint(url)} failed: ${code}.`);
}

async function readJsonBody(response: Response, url: URL): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxReplyBytes) {
      throw new ProviderError(
        'invalidReply',
        `${describeEndpoint(url)} returned more than ${maxReplyBytes} bytes.`,
      );
    }
    chunks.push(chunk);
  }
  try {
    return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
  } catch {
    const contentType = response.headers.get('content-type') ?? 'no content type';
    throw new ProviderError(
      'invalidReply',
      `${describeEndpoint(url)} returned a body that is not JSON (${contentType}).`,
    );
  }
}

async function sendCall({ url, headers, body }: JsonCall, signal: AbortSignal): Promise<unknown> {
  try {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: {
        accept: 'application/json',
        'user-agent': userAgent,
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
      // A redirect could take credentials, or the request itself, to a host that nobody configured.
      redirect: 'manual',
      signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw createStatusError(response, url);
    }
    return await readJsonBody(response, url);
  } catch (error) {
    if (error instanceof ProviderError) throw error;
    if (signal.aborted) {
      throw new ProviderError('timeout', `The request to ${describeEndpoint(url)} timed out.`);
    }
    throw createNetworkError(error, url);
  }
}

/**
 * Makes one throttled call and resolves to its parsed body, or rejects with a `ProviderError`.
 * No error quotes the body, because a provider may echo credentials in it.
 */
export async function fetchJson(request: TeeTimeRequest, call: JsonCall): Promise<unknown> {
  const body = await request.throttle(() => sendCall(call, request.signal));
  if (call.isOnlyCall) request.onLastReply?.();
  return replyQueue.add(() => waitForNextTurn(body));
}
