import { today, wallClock } from '@eightcount/client/src/core/wallClock';
import { linkPath } from '@eightcount/contract/links';
import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import { addLocalWeeks } from '@eightcount/contract/rules/schedule';
import { newSession } from '@eightcount/contract/schemas/sessions';
import { studioFields } from '@eightcount/contract/schemas/studios';
import { addMinutes } from 'date-fns';
import type { Demo } from '../../demo/seed';
import type { Scene } from '../scene';

const dashboard = ({ studio }: Demo): string => linkPath('Dashboard', studio.id);

export const studioScenes: Scene[] = [
  {
    name: 'new-studio',
    as: 'dancer',
    async play({ tap, type, scrollDown, shoot }) {
      await tap('Me', 'Open a studio');
      await type('Studio name', 'Spreewerk Dance');
      await type('Address', 'Mühlenstraße 5, Berlin');
      await shoot('studios-new');
      await tap('City');
      await type('City or postcode', 'Berlin');
      await tap('Berlin', 'Place the pin');
      await shoot('studios-pin');
      await tap('Use this place');
      await scrollDown(2000);
      await shoot('studios-new-proposed');
      await tap('Currency');
      await type('Name or code', 'dollar');
      await shoot('studios-currency');
    },
  },
  {
    name: 'first-steps',
    as: 'teacher',
    async link({ logins, studio }) {
      const body = studioFields.parse({ ...studio, name: 'Spreewerk Dance' });
      return linkPath('Dashboard', (await logins.teacher.call(studioRoutes.create, { body })).id);
    },
    play: ({ shoot }) => shoot('studios-first-steps'),
  },
  {
    name: 'dashboard',
    as: 'owner',
    link: dashboard,
    async play({ tap, scrollDown, shoot }) {
      await shoot('studios-dashboard');
      await scrollDown(2000);
      await shoot('studios-dashboard-menu');
      await tap('Studio details');
      await shoot('studios-details');
      await tap('Address and pin');
      await shoot('studios-address');
      await tap('Back', 'Back', 'Rooms');
      await shoot('studios-rooms');
      await tap('Add a room');
      await shoot('studios-room');
    },
  },
  {
    name: 'teachers',
    as: 'owner',
    link: dashboard,
    async play({ tap, type, shoot, demo }) {
      await tap('Teachers', 'Invite a teacher');
      await type('E-mail address', 'ana@eightcount.example');
      await shoot('studios-invite');
      await tap('Send invitation');
      await shoot('studios-teachers');
      await tap(
        demo.sessions.find(({ teacherId }) => teacherId === demo.logins.teacher.id)?.teacher?.displayName ?? '',
      );
      await shoot('studios-teacher');
    },
  },
  {
    name: 'schedule',
    as: 'owner',
    link: dashboard,
    async play({ tap, scrollDown, shoot, page }) {
      await tap('Schedule');
      await shoot('studios-schedule');
      await tap('Next week');
      await shoot('studios-schedule-next');
      await page
        .getByRole('button', { name: /^Fr\D+\d+/ })
        .first()
        .click();
      await shoot('studios-schedule-day');
      await tap('New session');
      await shoot('studios-session-new');
      await tap('Repeats weekly');
      await scrollDown(2000);
      await shoot('studios-session-new-end');
    },
  },
  {
    name: 'manage-session',
    as: 'owner',
    link: dashboard,
    async play({ tap, shoot }) {
      await tap('Schedule', 'Next week', 'House Foundations');
      await shoot('studios-manage');
      await tap('Edit details');
      await shoot('studios-edit-details');
      await tap('Back', 'Move');
      await shoot('studios-edit-time');
      await tap('Back', 'Change teacher');
      await shoot('studios-edit-teacher');
      await tap('Back', 'Repeats weekly');
      await shoot('studios-series-end');
      await tap('Back', 'Cancel session', 'This and the following dates');
      await shoot('studios-cancel');
    },
  },
  {
    name: 'closures',
    as: 'owner',
    link: dashboard,
    async play({ tap, shoot, demo, page }) {
      const body = { firstDay: addLocalWeeks(today(), 12), lastDay: addLocalWeeks(today(), 13) };
      await demo.logins.owner.call(sessionRoutes.close, { params: { id: demo.studio.id }, body });
      await tap('Schedule', 'Closures');
      await shoot('studios-closures');
      await tap('New closure');
      for (const [index, label] of ['First closed day', 'Last closed day'].entries()) {
        await tap(label);
        await page.locator('input[type=date]').fill(addLocalWeeks(today(demo.studio.utcOffsetMin), index));
        await tap('OK');
      }
      await shoot('studios-closure-new');
    },
  },
  {
    name: 'become-teacher',
    as: 'moderator',
    async link({ logins, studio }) {
      await logins.owner.call(studioRoutes.invite, {
        params: { id: studio.id },
        body: { email: logins.moderator.email },
      });
      return linkPath('Teaching');
    },
    play: ({ shoot }) => shoot('studios-become-teacher'),
  },
  {
    name: 'teaching',
    as: 'teacher',
    link: () => linkPath('Teaching'),
    async play({ tap, shoot }) {
      await shoot('studios-teaching');
      await tap('My studios');
      await shoot('studios-teaching-studios');
    },
  },
  {
    name: 'scan-choice',
    as: 'owner',
    async link(demo) {
      const { logins, studio, sessions } = demo;
      const localStart = wallClock(addMinutes(new Date(), 20), studio.utcOffsetMin);
      const lesson = { title: 'Private lesson', localStart, capacity: 1, isPublic: false, repeatsWeekly: false };
      const body = newSession.parse({ ...sessions[0], ...lesson, roomId: null, teacherId: null });
      await logins.owner.call(sessionRoutes.create, { params: { id: studio.id }, body });
      return dashboard(demo);
    },
    async play({ tap, shoot }) {
      await tap('Scan tickets');
      await shoot('studios-scan-choice');
      await tap('Close', 'Schedule', 'Private lesson', 'Cancel session', 'Cancel and tell everyone', 'Yes, cancel');
      await shoot('studios-manage-cancelled');
    },
  },
];
