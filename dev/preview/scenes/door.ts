import { linkPath } from '@eightcount/contract/links';
import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { doorRoutes } from '@eightcount/contract/routes/door';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { Demo } from '../../demo/seed';
import type { Scene } from '../scene';

const toDashboard = ({ studio }: Demo): string => linkPath('Dashboard', studio.id);

async function ticketFor(title: string, { logins }: Demo): Promise<Booking> {
  const { items } = await logins.dancer.call(bookingRoutes.list, { query: {} });
  const ticket = items.find(({ session }) => session.title === title);
  if (!ticket) throw new Error(`The demo's dancer has no ticket for ${title}`);
  return ticket;
}

export const doorScenes: Scene[] = [
  {
    name: 'roster',
    as: 'owner',
    link: toDashboard,
    async play({ tap, type, shoot, demo }) {
      const ticket = await ticketFor('Open Floor', demo);
      await tap('Open Floor', 'Scan tickets');
      await shoot('door-scan');

      const codes = {
        'checked-in': ticket.qrToken,
        again: ticket.qrToken,
        'other-session': (await ticketFor('Afro Sunday', demo)).qrToken,
        'not-a-ticket': 'https://example.com/menu',
      };
      for (const [outcome, code] of Object.entries(codes)) {
        await type('QR code', code ?? '');
        await shoot(`door-scan-${outcome}`);
        await tap('Scan next');
      }

      const newcomer = demo.logins.moderator;
      const hold = await newcomer.call(bookingRoutes.book, {
        params: { id: ticket.sessionId },
        body: { payMethod: 'card' },
      });
      await tap('Tick the list instead');
      await shoot('door-roster');
      await type('Find a name', 'mi');
      await shoot('door-roster-search');
      await newcomer.call(bookingRoutes.cancel, { params: { id: hold.id }, body: {} });
      await demo.logins.owner.call(doorRoutes.undoCheckIn, { params: { id: ticket.sessionId, bookingId: ticket.id } });
      await tap('Message attendees');
      await type('Message', 'We are in the small room tonight.');
      await shoot('door-message');
    },
  },
  {
    name: 'walk-in',
    as: 'owner',
    link: toDashboard,
    async play({ tap, type, scrollDown, shoot, demo }) {
      const workshop = demo.sessions.find(({ kind }) => kind === 'workshop');
      await tap('Clients', 'Mila Novak', workshop?.title ?? '');
      await shoot('door-roster-early');
      await scrollDown(2000);
      await shoot('door-roster-waitlist');
      await tap('Add a walk-in');
      await shoot('door-walk-in');
      await type('Search clients', 'Dana');
      await tap('Dana Okafor');
      await shoot('door-walk-in-pass');
    },
  },
  {
    name: 'progress',
    as: 'dancer',
    async play({ tap, type, scrollDown, shoot }) {
      await tap('Me', 'Progress');
      await shoot('progress');
      await scrollDown(620);
      await shoot('progress-timeline');
      await tap('Edit note');
      await type('Note', 'The drop finally sits on the beat.');
      await shoot('progress-note');
    },
  },
  {
    name: 'progress-empty',
    as: 'moderator',
    async play({ tap, shoot }) {
      await tap('Me', 'Progress');
      await shoot('progress-empty');
    },
  },
  {
    name: 'reports',
    as: 'owner',
    link: toDashboard,
    async play({ tap, scrollDown, shoot }) {
      await tap('Export');
      await shoot('reports-export');
      await tap('Period', 'Other dates');
      await shoot('reports-export-dates');
      await tap('Back', 'Insights');
      await shoot('reports-insights');
      await scrollDown(620);
      await shoot('reports-classes');
      await scrollDown(2000);
      await shoot('reports-dancers');
      await tap('Video insights');
      await shoot('reports-videos');
    },
  },
];
