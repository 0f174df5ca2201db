import { linkPath } from '@eightcount/contract/links';
import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { doorRoutes } from '@eightcount/contract/routes/door';
import type { Demo } from '../../demo/seed';
import type { Scene } from '../scene';

async function messageDancer({ logins: { dancer, owner } }: Demo): Promise<void> {
  const [next] = (await dancer.call(bookingRoutes.list, { query: {} })).items;
  const body = { text: 'The front door sticks tonight. Please come in through the yard.' };
  if (next) await owner.call(doorRoutes.message, { params: { id: next.sessionId }, body });
}

export const accountScenes: Scene[] = [
  {
    name: 'notifications',
    as: 'dancer',
    link: () => linkPath('Notifications'),
    async play({ tap, shoot, demo }) {
      await shoot('notifications-before');
      await messageDancer(demo);
      await shoot('notifications-list');
      await tap('Notification settings');
      await shoot('notifications-settings');
    },
  },
  {
    name: 'edit-profile',
    as: 'teacher',
    async play({ tap, shoot }) {
      await tap('Me', 'Edit profile');
      await shoot('account-profile');
    },
  },
  {
    name: 'settings',
    as: 'dancer',
    async play({ tap, shoot }) {
      await tap('Me', 'Settings');
      await shoot('account-settings');
      await tap('Theme');
      await shoot('account-theme');
      await tap('Close', 'Export your data');
      await shoot('account-export');
      await tap('Back', 'Support');
      await shoot('account-support');
      await tap('Back', 'Terms of use');
      await shoot('account-terms');
      await tap('Back', 'Privacy');
      await shoot('account-privacy');
      await tap('Back', 'Licences');
      await shoot('account-licences');
      await tap('@babel/runtime');
      await shoot('account-licence');
      await tap('Close', 'Back', 'Delete account');
      await shoot('account-deletion');
    },
  },
  {
    name: 'owner-deletion',
    as: 'owner',
    async play({ tap, shoot }) {
      await tap('Me', 'Settings', 'Delete account');
      await shoot('account-deletion-owner');
    },
  },
];
