import { getGreatCircleMeters } from '@/lib/distance';
import { createDeviceOrigin, type Origin } from '@/lib/origin';
import type { PermissionStatus, Services } from '@/services/types';
import { locatingFailed, originChosen, type LocationProblem } from './slices/search';
import type { AppThunk } from './types';

/** A smaller move is treated as positioning noise, and does not restart the search. */
const minMoveMeters = 500;

async function findDeviceOrigin(
  services: Services,
  getPermission: () => Promise<PermissionStatus>,
): Promise<Origin | LocationProblem> {
  try {
    if ((await getPermission()) !== 'granted') return 'denied';
    const position = await services.location.getPosition();
    return position ? createDeviceOrigin(position, services.clock.getTimeZone()) : 'unavailable';
  } catch {
    return 'unavailable';
  }
}

/** Requests the permission, so it must follow a tap. Resolves to the problem, if there is one. */
export function chooseDeviceOrigin(): AppThunk<Promise<LocationProblem | null>> {
  return async (dispatch, getState, { services }) => {
    const originBefore = getState().search.origin;
    const outcome = await findDeviceOrigin(services, services.location.requestPermission);
    if (typeof outcome === 'string') return outcome;

    const { origin } = getState().search;
    const hasChosenPlaceMeanwhile = origin !== originBefore && origin?.source === 'manual';
    if (!hasChosenPlaceMeanwhile) dispatch(originChosen(outcome));
    return null;
  };
}

/** Updates a `device` origin without requesting the permission. */
export function updateDeviceOrigin(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { origin } = getState().search;
    if (origin?.source !== 'device') return;
    const outcome = await findDeviceOrigin(services, services.location.getPermission);
    const { origin: latestOrigin, originStatus } = getState().search;
    if (latestOrigin !== origin) return;

    if (typeof outcome === 'string') {
      if (originStatus === 'stale') dispatch(locatingFailed(outcome));
    } else if (
      originStatus !== 'current' ||
      getGreatCircleMeters(origin, outcome) > minMoveMeters
    ) {
      dispatch(originChosen(outcome));
    }
  };
}
