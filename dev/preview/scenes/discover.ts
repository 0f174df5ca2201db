import { linkPath } from '@eightcount/contract/links';
import { profileRoutes } from '@eightcount/contract/routes/profiles';
import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import { toWallClock } from '@eightcount/server/src/core/time';
import type { Demo } from '../../demo/seed';
import { postVideo } from '../../demo/videos';
import type { Scene } from '../scene';

/** Four workshops at once on the Sunday of next week, which the grid shows as one count. */
async function scheduleCrowd({ studio, logins }: Demo): Promise<void> {
  const sunday = addLocalDays(mondayOf(toWallClock(new Date(), studio.timezone)), 13);
  for (const level of ['beginner', 'intermediate', 'advanced', 'open'] as const) {
    await logins.owner.call(sessionRoutes.create, {
      params: { id: studio.id },
      body: {
        title: 'Locking Day',
        styleId: 'locking',
        level,
        kind: 'workshop',
        localStart: `${sunday}T09:00`,
        durationMin: 60,
        capacity: 16,
        priceCents: 2000,
        isPublic: true,
        repeatsWeekly: false,
      },
    });
  }
}

export const discoverScenes: Scene[] = [
  {
    name: 'discover-nearby',
    as: 'dancer',
    async play({ tap, type, shoot, demo, page }) {
      await tap('Discover');
      await shoot('discover-denied');
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: 52.515, longitude: 13.41 });
      await tap('Try again');
      await shoot('discover-list');
      await tap('Filters');
      await shoot('discover-filters');
      await tap('Close', 'Show the map', demo.studio.name);
      await shoot('discover-map');
      await tap('Show the list', 'Near me');
      await shoot('discover-place');
      await type('City or postcode', 'Reykjavik');
      await tap('Reykjavík');
      await shoot('discover-empty');
      await tap('Search');
      await type('Teacher, studio or class', 'h');
      await shoot('discover-search');
    },
  },
  {
    name: 'discover-calendar',
    as: 'dancer',
    async play({ tap, shoot, demo, page }) {
      await scheduleCrowd(demo);
      await tap('Calendar');
      await shoot('discover-month');
      await tap('Week', 'Next week');
      await shoot('discover-week');
      await page.getByRole('button', { name: /^4 / }).first().click();
      await shoot('discover-slot');
    },
  },
  {
    name: 'discover-session',
    as: 'dancer',
    async link({ logins, videoIds: [id = ''] }) {
      const video = await logins.dancer.call(videoRoutes.get, { params: { id } });
      return linkPath('Session', video.sessionId ?? '');
    },
    async play({ scrollDown, shoot }) {
      await shoot('discover-session');
      await scrollDown(650);
      await shoot('discover-session-below');
    },
  },
  {
    name: 'discover-profiles',
    as: 'moderator',
    async play({ tap, scrollDown, shoot, demo }) {
      for (const { id } of [demo.studio, demo.logins.teacher]) {
        await demo.logins.moderator.call(profileRoutes.follow, { params: { id } });
      }
      await tap('Me', 'Following');
      await shoot('discover-following');
      await tap('Theo Marchand');
      await shoot('discover-teacher');
      await tap('Back', demo.studio.name);
      await shoot('discover-studio');
      await scrollDown(1300);
      await shoot('discover-studio-below');
      await tap('See all sessions');
      await shoot('discover-all-sessions');
    },
  },
  {
    name: 'discover-all-videos',
    as: 'dancer',
    async play({ tap, shoot, demo }) {
      const { teacher } = demo.logins;
      const extraIds = [await postVideo('theo', teacher, []), await postVideo('theo', teacher, [])];
      await tap('Me', 'Following', 'Theo Marchand', 'See all videos');
      await shoot('discover-all-videos');
      for (const id of extraIds) await teacher.call(videoRoutes.remove, { params: { id } });
    },
  },
];
