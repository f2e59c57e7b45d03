import { request } from 'undici';
import { z } from 'zod';
import type { Route } from '../contract/route.ts';
import type { Position } from '../geometry.ts';

/** Too far apart, unconnected regions, no road nearby, no path. Each fails a whole matrix. */
const unroutableErrorCodes = [154, 170, 171, 442];

/** Valhalla has no tile for the North Pole, and fails the whole request for a point there. */
const maxLatitude = 89.99;

const errorReplySchema = z.object({ error_code: z.number() });
const locateReplySchema = z.array(z.object({ edges: z.array(z.unknown()).nullish() }));
const matrixCellSchema = z.object({
  distance: z.number().nonnegative().nullish(),
  time: z.number().nonnegative().nullish(),
});

/** The message has no part of the reply's text, which may quote coordinates. */
export class ValhallaError extends Error {
  override readonly name = 'ValhallaError';
  readonly isUnroutable: boolean;

  constructor(action: string, statusCode: number, errorCode: number | undefined) {
    super(`Valhalla answered ${action} with status ${statusCode}, error ${errorCode ?? 'none'}.`);
    this.isUnroutable = errorCode !== undefined && unroutableErrorCodes.includes(errorCode);
  }
}

/** By default Valhalla snaps a point to any road within 35 km and reports a wrong distance. */
function toLocation({ lat, lng }: Position): object {
  return {
    lat: Math.min(lat, maxLatitude),
    lon: lng,
    search_cutoff: 1500,
    search_filter: { min_road_class: 'residential' },
  };
}

/** The two Valhalla actions that one route lookup uses, under one abort signal. */
export class ValhallaApi {
  constructor(
    private readonly baseUrl: string,
    private readonly signal: AbortSignal,
  ) {}

  /** For each position, whether it is near a road of the graph. */
  async locate(positions: Position[]): Promise<boolean[]> {
    const reply = await this.post('locate', { locations: positions.map(toLocation) });
    const locations = locateReplySchema.length(positions.length).parse(reply);
    return locations.map(({ edges }) => Boolean(edges?.length));
  }

  async getMatrixRow(origin: Position, targets: Position[]): Promise<(Route | null)[]> {
    const reply = await this.post('sources_to_targets', {
      sources: [toLocation(origin)],
      targets: targets.map(toLocation),
      units: 'kilometers',
      verbose: true,
    });
    const rowSchema = z.array(matrixCellSchema).length(targets.length);
    const [cells] = z
      .object({ sources_to_targets: z.tuple([rowSchema]) })
      .parse(reply).sources_to_targets;
    return cells.map(({ distance, time }) =>
      distance == null || time == null
        ? null
        : { meters: Math.round(distance * 1000), durationSeconds: Math.round(time) },
    );
  }

  private async post(action: string, body: object): Promise<unknown> {
    const response = await request(`${this.baseUrl.replace(/\/+$/, '')}/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...body, costing: 'auto' }),
      signal: this.signal,
    });
    const reply = await response.body.json().catch(() => undefined);
    if (response.statusCode === 200) return reply;

    const errorCode = errorReplySchema.safeParse(reply).data?.error_code;
    throw new ValhallaError(action, response.statusCode, errorCode);
  }
}
