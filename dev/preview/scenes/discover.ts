import { linkPath } from '@eightcount/contract/links';
import { profileRoutes } from '@eightcount/contract/routes/profiles';
import type { Hands, Scene } from '../scene';

async function scrollDown({ page }: Hands): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 650);
}

export const discoverScenes: Scene[] = [
  {
    name: 'discover-nearby',
    as: 'dancer',
    async play({ page, tap, type, shoot, demo }) {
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
      await type('Teacher, studio or class', 't');
      await shoot('discover-search');
    },
  },
  {
    name: 'discover-calendar',
    as: 'dancer',
    async play({ tap, shoot }) {
      await tap('Calendar');
      await shoot('discover-month');
      await tap('Week', 'Next week');
      await shoot('discover-week');
    },
  },
  {
    name: 'discover-session',
    as: 'dancer',
    link: ({ sessions, logins }) =>
      linkPath('Session', sessions.find((each) => each.teacherId === logins.teacher.id)?.id),
    async play(hands) {
      await hands.shoot('discover-session');
      await scrollDown(hands);
      await hands.shoot('discover-session-below');
    },
  },
  {
    name: 'discover-profiles',
    as: 'moderator',
    async play(hands) {
      const { tap, shoot, demo } = hands;
      for (const { id } of [demo.studio, demo.logins.teacher]) {
        await demo.logins.moderator.call(profileRoutes.follow, { params: { id } });
      }
      await tap('Me', 'Following');
      await shoot('discover-following');
      await tap('Theo Marchand');
      await shoot('discover-teacher');
      await tap('Back', demo.studio.name);
      await shoot('discover-studio');
      await scrollDown(hands);
      await scrollDown(hands);
      await shoot('discover-studio-below');
      await tap('See all sessions');
      await shoot('discover-all-sessions');
    },
  },
];
