import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import cors from 'cors';
import express, { type Response } from 'express';
import { defaultNowMs } from '../../../dev/fakes/phoneState';
import {
  createProblem,
  createReply,
  createStubData,
  endpoints,
  type Endpoint,
  type Reply,
  type StubData,
  type StubRequest,
} from './endpoints';
import type { Query } from './search';

/** An endpoint, or the requests that have all the given fields. `{}` matches every request. */
export type RequestFilter = Endpoint | Partial<StubRequest>;

export interface RecordedRequest extends StubRequest {
  /** True until the reply is sent or the client aborts. */
  isPending: boolean;
}

type RemoveFault = () => void;

export interface StubApi {
  url: string;
  data: StubData;
  getRequests: (filter?: RequestFilter) => RecordedRequest[];
  /** The most requests to `endpoint` that have been pending at one time. */
  getPeakPendingCount: (endpoint: Endpoint) => number;
  delay: (filter: RequestFilter, delayMs: number) => RemoveFault;
  /** Matching requests wait until the returned function is called. */
  hold: (filter: RequestFilter) => RemoveFault;
  /** Replies with a 500 problem document. */
  fail: (filter: RequestFilter) => RemoveFault;
  /** Closes the connection without a reply, as an unreachable server would. */
  refuse: (filter: RequestFilter) => RemoveFault;
  stop: () => Promise<void>;
}

interface Fault {
  filter: RequestFilter;
  apply: (response: Response) => unknown;
}

function matchesFilter(request: StubRequest, filter: RequestFilter): boolean {
  if (typeof filter === 'string') return request.endpoint === filter;
  const { endpoint = request.endpoint, courseId = request.courseId, query = {} } = filter;
  return (
    request.endpoint === endpoint &&
    request.courseId === courseId &&
    Object.entries(query).every(([name, value]) => request.query[name] === value)
  );
}

function sendReply(response: Response, { status, body }: Reply): void {
  response.status(status).type(status === 200 ? 'json' : 'application/problem+json');
  response.json(body);
}

/** Serves the fixtures on a free loopback port. */
export async function startStubApi(getNowMs = (): number => defaultNowMs): Promise<StubApi> {
  const data = createStubData(getNowMs);
  const requests: RecordedRequest[] = [];
  const faults = new Set<Fault>();
  const peakPendingCounts = new Map<Endpoint, number>();

  function getPeakPendingCount(endpoint: Endpoint): number {
    return peakPendingCounts.get(endpoint) ?? 0;
  }

  function recordRequest(request: RecordedRequest): void {
    const { endpoint } = request;
    requests.push(request);
    const { length } = requests.filter((item) => item.isPending && item.endpoint === endpoint);
    peakPendingCounts.set(endpoint, Math.max(getPeakPendingCount(endpoint), length));
  }

  async function handleRequest(request: RecordedRequest, response: Response): Promise<void> {
    recordRequest(request);
    response.on('close', () => (request.isPending = false));
    for (const fault of faults) {
      if (matchesFilter(request, fault.filter)) await fault.apply(response);
      if (response.headersSent || response.destroyed) return;
    }
    sendReply(response, createReply(data, request));
  }

  function addFault(filter: RequestFilter, apply: Fault['apply']): RemoveFault {
    const fault = { filter, apply };
    faults.add(fault);
    return () => faults.delete(fault);
  }

  const app = express().disable('etag').use(cors());
  for (const endpoint of endpoints) {
    app.get<{ id?: string }>(endpoint.replace('{id}', ':id'), ({ params, query }, response) =>
      handleRequest(
        { endpoint, courseId: params.id, query: { ...(query as Query) }, isPending: true },
        response,
      ),
    );
  }
  const server = app.listen(0, '127.0.0.1');
  // An idle connection that closes just as the client reuses it would fail that request.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    data,
    getRequests: (filter = {}) => requests.filter((request) => matchesFilter(request, filter)),
    getPeakPendingCount,
    delay: (filter, delayMs) => addFault(filter, () => sleep(delayMs, null, { ref: false })),
    hold: (filter) => {
      const releases: (() => void)[] = [];
      const removeFault = addFault(
        filter,
        () => new Promise<void>((release) => releases.push(release)),
      );
      return () => {
        removeFault();
        releases.forEach((release) => release());
      };
    },
    fail: (filter) =>
      addFault(filter, (response) => sendReply(response, createProblem(500, 'internalError'))),
    refuse: (filter) => addFault(filter, (response) => response.destroy()),
    stop: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
