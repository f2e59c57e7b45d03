import { hourMs, minuteMs, nowMs } from '@/test/support/builders';
import { getAvailability, isFresh } from './availability';

function buildEntry(ageMs: number, changes = {}) {
  const sheet = { teeTimes: [], fetchedAtMs: nowMs - ageMs, receivedAtMs: nowMs - ageMs };
  return { sheet, pendingRequestCount: 0, hasFailed: false, ...changes };
}

test.each([
  ['under 2 minutes old', buildEntry(2 * minuteMs - 1), true],
  ['2 minutes old', buildEntry(2 * minuteMs), false],
  ['whose refetch failed', buildEntry(0, { hasFailed: true }), false],
  ["received before the phone's clock was set back", buildEntry(-hourMs), false],
])('freshness of a sheet %s', (_name, entry, expected) => {
  expect(isFresh(entry, nowMs)).toBe(expected);
});

test.each([
  ['no sheet', undefined, 'loading'],
  ['a recent sheet being refetched', buildEntry(minuteMs, { pendingRequestCount: 1 }), 'loaded'],
  ['an old sheet being refetched', buildEntry(hourMs, { pendingRequestCount: 1 }), 'loading'],
  ['a sheet whose refetch failed', buildEntry(minuteMs, { hasFailed: true }), 'failed'],
])('status while connected, with %s', (_name, entry, expectedStatus) => {
  expect(getAvailability(entry, { nowMs, isDisconnected: false }).status).toBe(expectedStatus);
});

test.each([
  ['no sheet', undefined, 'failed'],
  ['a sheet whose refetch failed', buildEntry(23 * hourMs, { hasFailed: true }), 'loaded'],
  ['a sheet that is 24 hours old', buildEntry(24 * hourMs), 'failed'],
])('status while disconnected, with %s', (_name, entry, expectedStatus) => {
  expect(getAvailability(entry, { nowMs, isDisconnected: true }).status).toBe(expectedStatus);
});
