import { linkPath } from '@eightcount/contract/links';
import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { Demo } from '../../demo/seed';
import { bookByCard, cancelBooking, joinWaitlist } from '../../tests/builders/bookings';
import { wallClockIn } from '../../tests/builders/studios';
import type { Scene } from '../scene';

/** A session with one spot, so that a scene fills no class of the demo's. */
async function aPrivateLesson({ logins, studio }: Demo, inDays: number): Promise<Session> {
  const { items } = await logins.owner.call(sessionRoutes.create, {
    params: { id: studio.id },
    body: {
      title: 'Waacking: one-to-one coaching',
      styleId: 'waacking',
      level: 'open',
      kind: 'workshop',
      localStart: `${wallClockIn(inDays * 24, studio.timezone).slice(0, 10)}T16:00`,
      durationMin: 45,
      capacity: 1,
      priceCents: 3500,
      isPublic: false,
      repeatsWeekly: false,
    },
  });
  return items[0] as Session;
}

/** The dancer has the spot, and the moderator, who has no pass, waits for it. */
async function aWaitlist(demo: Demo, inDays: number): Promise<{ ticket: Booking; place: Booking }> {
  const session = await aPrivateLesson(demo, inDays);
  const ticket = await bookByCard(demo.logins.dancer, session);
  return { ticket, place: await joinWaitlist(demo.logins.moderator, session) };
}

export const bookingScenes: Scene[] = [
  {
    name: 'no-tickets',
    as: 'moderator',
    async play({ tap, shoot }) {
      await tap('Tickets');
      await shoot('bookings-empty');
    },
  },
  {
    name: 'checkout',
    as: 'dancer',
    link: async (demo) => linkPath('Session', (await aPrivateLesson(demo, 2)).id),
    async play({ tap, shoot }) {
      await tap('Book');
      await shoot('bookings-checkout');
      await tap('Card', '35', 'Time out');
      await shoot('bookings-checkout-timeout');
      await tap('35', 'Approve');
      await shoot('bookings-ticket');
      await tap('Cancel booking');
      await shoot('bookings-cancel');
      await tap('Cancel booking');
      await shoot('bookings-refund');
      await tap('Back');
      await shoot('bookings-upcoming');
      await tap('Past');
      await shoot('bookings-past');
    },
  },
  {
    name: 'waitlist',
    as: 'teacher',
    link: async (demo) => linkPath('Session', (await aWaitlist(demo, 3)).ticket.sessionId),
    async play({ tap, shoot }) {
      await tap('Join waitlist');
      await shoot('bookings-waitlist-terms');
      await tap('Join waitlist');
      await shoot('bookings-waitlist-place');
    },
  },
  {
    name: 'offer',
    as: 'moderator',
    async link(demo) {
      const { ticket, place } = await aWaitlist(demo, 4);
      await cancelBooking(demo.logins.dancer, ticket);
      return linkPath('Ticket', place.id);
    },
    async play({ tap, shoot }) {
      await shoot('bookings-offer');
      await tap('Session details');
      await shoot('bookings-offer-on-session');
      await tap('Take the spot');
      await shoot('bookings-offer-checkout');
    },
  },
];
