import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { fetchFromReply, summarizeTeeTimes } from '../providers/support.ts';

const dataDirectory = process.env.REAL_DATA_DIRECTORY;

/** Replays an adapter's recorded reply on loopback for a Chicago course. No row may be skipped. */
async function replayReply(adapterName, date) {
  const filePath = path.join(dataDirectory, 'providers', `${adapterName}.json`);
  const reply = JSON.parse(await readFile(filePath, 'utf8'));
  const logger = { warn: vi.fn() };
  const teeTimes = await fetchFromReply(adapterName, reply, { date, logger });
  expect(logger.warn).not.toHaveBeenCalled();
  return teeTimes;
}

describe.skipIf(!dataDirectory)('recorded provider replies', () => {
  test('teeitup gives local times at the promotional prices', async () => {
    expect(summarizeTeeTimes(await replayReply('teeitup', '2026-03-11'))).toEqual([
      '12:50 18h 35 [1]',
      '18:40 18h 30 [1,2,3,4]',
      '19:00 18h 24 [1,2,3,4]',
    ]);
  });

  test('foreup-public gives one tee time per side', async () => {
    const teeTime = { startsAt: '2026-04-15T10:36:00-05:00', pricePerPlayer: 56 };

    expect(await replayReply('foreup-public', '2026-04-15')).toMatchObject([
      { ...teeTime, sideName: 'East', spotsOpen: 4 },
      { ...teeTime, sideName: 'North', spotsOpen: 3 },
      { ...teeTime, sideName: 'West', spotsOpen: 4 },
    ]);
  });

  test('chronogolf prices only the round length that the reply prices', async () => {
    expect(summarizeTeeTimes(await replayReply('chronogolf', '2026-03-28'))).toEqual([
      '09:10 18h null [2,3,4]',
      '09:10 9h 21 [2,3,4]',
      '09:15 18h 51 [2,3,4]',
      '09:15 9h null [2,3,4]',
      '10:05 18h 51 [1,2]',
      '10:05 9h null [1,2]',
      '11:03 18h 26.6 [1]',
      '11:03 9h null [1]',
    ]);
  });
});
