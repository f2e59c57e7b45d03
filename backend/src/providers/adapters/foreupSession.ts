import { z } from 'zod';
import { requireCredential, type ProviderEnvironment } from '../credentials.ts';
import { fetchJson, HttpStatusError } from '../fetchJson.ts';
import { parseReply } from '../parseReply.ts';
import type { TeeTimeRequest } from '../types.ts';
import { buildUrl } from '../url.ts';

const tokenReplySchema = z.object({ data: z.object({ id: z.string().min(1) }) });

/** Signs in to foreUP's API on demand, and shares the token among all courses of one `baseUrl`. */
export class ForeupSession {
  private readonly tokensByBaseUrl = new Map<string, Promise<string>>();

  constructor(private readonly environment: ProviderEnvironment) {}

  /** An expired token and an unapproved course both give 403, so a 403 renews the token once. */
  async fetchJson(request: TeeTimeRequest, baseUrl: string, url: URL): Promise<unknown> {
    const token = this.getToken(request, baseUrl);
    const headers = buildHeaders(await token);
    try {
      return await fetchJson(request, { url, headers });
    } catch (error) {
      if (!(error instanceof HttpStatusError) || error.status !== 403) throw error;
      this.discardToken(baseUrl, token);
      const renewedToken = await this.getToken(request, baseUrl);
      return fetchJson(request, { url, headers: buildHeaders(renewedToken) });
    }
  }

  private getToken(request: TeeTimeRequest, baseUrl: string): Promise<string> {
    const cachedToken = this.tokensByBaseUrl.get(baseUrl);
    if (cachedToken) return cachedToken;
    const token = this.createToken(request, baseUrl);
    this.tokensByBaseUrl.set(baseUrl, token);
    token.catch(() => this.discardToken(baseUrl, token));
    return token;
  }

  /** Leaves a newer token, which a concurrent call has already requested, in place. */
  private discardToken(baseUrl: string, token: Promise<string>): void {
    if (this.tokensByBaseUrl.get(baseUrl) === token) this.tokensByBaseUrl.delete(baseUrl);
  }

  private async createToken(request: TeeTimeRequest, baseUrl: string): Promise<string> {
    const body = await fetchJson(request, {
      url: buildUrl(baseUrl, '/tokens'),
      body: {
        email: requireCredential(this.environment, 'FOREUP_EMAIL'),
        password: requireCredential(this.environment, 'FOREUP_PASSWORD'),
      },
    });
    return parseReply(tokenReplySchema, body).data.id;
  }
}

function buildHeaders(token: string): Record<string, string> {
  return { 'x-authorization': `Bearer ${token}` };
}
