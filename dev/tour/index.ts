import { randomUUID } from 'node:crypto';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import { userRoutes } from '@eightcount/contract/routes/users';
import { ApiClient } from '../apiClient';
import { TEST_LOGINS } from '../logins';
import { testRoutes } from '../routes';
import type { TestServer } from '../server/testServer';
import { leave, tourAccounts, tourDiscovery } from './accounts';
import { tourBookings } from './bookings';
import { tourPasses } from './passes';
import { tourStudio } from './studio';
import { BERLIN, TIMEZONE, Tourist, type Cast, type RecordedCall } from './tour';
import { tourVideos } from './videos';

/** Accounts and a studio that exist already, so that the tour meets their history. */
export interface Residents {
  ownerEmail?: string;
  dancerEmail?: string;
  studioId?: string;
}

export interface Tour {
  calls: RecordedCall[];
  /** Calls the routes that delete and cancel, and at last those that end a sign-in. */
  undo(options?: { keepsAccounts: boolean }): Promise<void>;
}

/** Calls every route, with input that it accepts. The benchmark times these calls, and a test spoils them. */
export async function tourEveryRoute(server: TestServer, residents: Residents = {}): Promise<Tour> {
  const calls: RecordedCall[] = [];

  async function signIn(email = `${randomUUID()}@example.com`): Promise<Tourist> {
    const { token, user } = await new ApiClient(server.url).call(testRoutes.signIn, { body: { email } });
    const tourist = new Tourist(calls, server.url, token, user);
    await tourist.call(userRoutes.update, {
      body: {
        displayName: user.displayName || 'Toni Tourist',
        acceptsTerms: true,
        timezone: TIMEZONE,
        favStyles: ['house'],
        ...BERLIN,
      },
    });
    return tourist;
  }

  const owner = await signIn(residents.ownerEmail);
  const opened = await owner.call(studioRoutes.create, {
    body: { name: 'Tour Studio', bio: '', address: 'Torstraße 1', ...BERLIN, timezone: TIMEZONE, currency: 'EUR' },
  });
  const cast: Cast = {
    server,
    owner,
    visitor: new Tourist(calls, server.url),
    teacher: await signIn(),
    dancer: await signIn(residents.dancerEmail),
    guest: await signIn(),
    moderator: await signIn(TEST_LOGINS.moderator),
    studioId: residents.studioId ?? opened.id,
  };

  const studio = await tourStudio(cast);
  const undos = [
    await tourAccounts(cast),
    studio.undo,
    await tourPasses(cast),
    await tourBookings(cast, studio),
    await tourVideos(cast, studio.weeklyId),
  ];
  await tourDiscovery(cast);

  return {
    calls,
    async undo(options) {
      for (const undo of undos.toReversed()) await undo();
      if (!options?.keepsAccounts) await leave(cast);
    },
  };
}
