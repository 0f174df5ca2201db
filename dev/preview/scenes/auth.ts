import { newestCodeAmong, testRoutes } from '../../routes';
import type { Scene } from '../scene';

const NEWCOMER = 'newcomer@eightcount.example';

export const authScenes: Scene[] = [
  {
    name: 'sign-up',
    async play({ tap, type, shoot, demo }) {
      await type('E-mail address', NEWCOMER);
      await shoot('auth-welcome');
      await tap('Send code');
      await type('Sign-in code', '123');
      await shoot('auth-code');
      const mails = await demo.logins.dancer.call(testRoutes.mails, { query: { to: NEWCOMER } });
      await type('Sign-in code', newestCodeAmong(mails));
      await type('Display name', 'Noa Newcomer');
      await shoot('auth-name');
      await tap('Next', 'House', 'Popping');
      await shoot('auth-styles');
      await tap('Next', 'City');
      await type('City or postcode', 'Springfield');
      await shoot('auth-city');
      await tap('Close', 'Next', 'I teach');
      await shoot('auth-roles');
    },
  },
  {
    name: 'me',
    as: 'owner',
    async play({ tap, shoot }) {
      await tap('Me');
      await shoot('auth-me');
    },
  },
];
