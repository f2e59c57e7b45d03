import type { Router } from 'express';
import type { FindSlots } from '../teeSheet.ts';
import { createChronogolfFake } from './chronogolf.ts';
import { createFeedFake } from './feed.ts';
import { createForeupFake } from './foreup.ts';
import { createForeupPublicFake } from './foreupPublic.ts';
import { createGolfmanagerFake, createGolfmanagerPublicFake } from './golfmanager.ts';
import { createTeeitupFake } from './teeitup.ts';

interface Fake {
  /** Speaks the provider's wire format, and rejects a request that breaks its contract. */
  createRouter: (findSlots: FindSlots) => Router;
  /** A config that the fake accepts, without `baseUrl`. Its booking links go to `<club>.example`. */
  createConfig: (club: string) => object;
}

function buildLinkConfig(club: string): object {
  return { bookingBaseUrl: `https://${club}.example` };
}

/** The fake of each adapter, by adapter name. */
export const fakesByAdapter = {
  chronogolf: {
    createRouter: createChronogolfFake,
    createConfig: (club) => ({
      clubSlug: club,
      courseIds: ['00000000-0000-4000-8000-000000000001'],
      ...buildLinkConfig(club),
    }),
  },
  feed: {
    createRouter: createFeedFake,
    createConfig: (club) => ({ url: `https://feeds.example/${club}/{date}.json` }),
  },
  foreup: {
    createRouter: createForeupFake,
    createConfig: (club) => ({ courseId: 1, teesheetId: 2, ...buildLinkConfig(club) }),
  },
  'foreup-public': {
    createRouter: createForeupPublicFake,
    createConfig: (club) => ({ courseId: 1, scheduleId: 2, ...buildLinkConfig(club) }),
  },
  golfmanager: {
    createRouter: createGolfmanagerFake,
    createConfig: (club) => ({ tenant: club, ...buildLinkConfig(club) }),
  },
  'golfmanager-public': {
    createRouter: createGolfmanagerPublicFake,
    createConfig: (club) => ({ tenant: club, ...buildLinkConfig(club) }),
  },
  teeitup: {
    createRouter: createTeeitupFake,
    createConfig: (club) => ({ alias: club, facilityId: 1, ...buildLinkConfig(club) }),
  },
} satisfies Record<string, Fake>;
