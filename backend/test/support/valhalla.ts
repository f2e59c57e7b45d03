import { json } from 'node:stream/consumers';
import { serveOnLoopback } from './loopback.ts';

const isOffGraph = ({ lat }) => lat >= 43;
const isOnIsland = ({ lat }) => lat < 42;
const isUnreachable = ({ lon }) => lon >= 3;

function getMatrixReply({ sources, targets }) {
  if ([...sources, ...targets].some((point) => isOffGraph(point) || isOnIsland(point))) {
    return [400, { error_code: 170, error: 'Locations are in unconnected regions' }];
  }
  if (targets.some(({ lon }) => lon < -4)) {
    return [400, { error_code: 154, error: 'Path distance exceeds the max distance limit' }];
  }
  const cells = targets.map((target) =>
    isUnreachable(target) ? { distance: null, time: null } : { distance: target.lon, time: 60 },
  );
  return [200, { sources_to_targets: [cells] }];
}

/**
 * A stand-in for Valhalla. Roads exist below latitude 43, those below 42 are on an island, and
 * those from longitude 3 have no path. A route is as many kilometers as the target's longitude.
 */
export async function startFakeValhalla() {
  const requestBodies = [];
  const url = await serveOnLoopback(async (request, response) => {
    const body = await json(request);
    requestBodies.push(body);
    const [status, reply] =
      request.url === '/locate'
        ? [200, body.locations.map((point) => ({ edges: isOffGraph(point) ? null : [{}] }))]
        : getMatrixReply(body);
    response.writeHead(status).end(JSON.stringify(reply));
  });
  return { url, requestBodies };
}
