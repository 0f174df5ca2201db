import { linkPath } from '@eightcount/contract/links';
import { communityRoutes } from '@eightcount/contract/routes/community';
import type { Scene } from '../scene';

export const communityScenes: Scene[] = [
  {
    name: 'comments',
    as: 'dancer',
    async link({ videoIds: [id = ''], crowd }) {
      const body = { text: 'Got it at full speed today, after two evenings on the speed ladder. See you in class!' };
      await crowd.at(-2)?.call(communityRoutes.addComment, { params: { id }, body });
      return `${linkPath('Training', id)}?atSec=7`;
    },
    async play({ tap, shoot, page }) {
      await tap('Comments');
      await shoot('community-comments');
      await page.getByRole('button', { name: /^1 (reply|Antwort)/ }).click();
      await shoot('community-replies');
      await tap('Theo Marchand');
      await shoot('community-comment-menu');
      await tap('Report comment', 'Spam or a scam');
      await shoot('community-report');
    },
  },
  {
    name: 'blocked-people',
    as: 'moderator',
    async play({ tap, shoot, demo }) {
      await demo.logins.moderator.call(communityRoutes.block, { params: { id: demo.crowd.at(-2)?.id ?? '' } });
      await tap('Me', 'Settings', 'Blocked people');
      await shoot('community-blocked');
      await tap('Unblock');
      await shoot('community-blocked-empty');
    },
  },
  {
    name: 'review',
    as: 'moderator',
    async play({ tap, shoot }) {
      await tap('Me', 'Review queue');
      await shoot('community-review-queue');
      await tap('Not dance');
      await shoot('community-review-case');
      await tap('Stop this account from posting');
      await shoot('community-review-decision');
      await tap('Back', 'Stopped accounts');
      await shoot('community-stopped');
    },
  },
];
