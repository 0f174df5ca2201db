import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import {
  bookByCard,
  bookWithCredit,
  cancelBooking,
  payAtVendor,
  reloadBooking,
} from '@eightcount/dev/tests/builders/bookings';
import { checkIn } from '@eightcount/dev/tests/builders/door';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aDancerWithPack, creditsLeft } from '@eightcount/dev/tests/builders/plans';
import { aSession, aStudio, cancelSession, editSession } from '@eightcount/dev/tests/builders/studios';
import { describe, expect, test } from 'vitest';
import { server } from '../support/server';
import { aFullSession, aHold, refundsPaid, setClockBefore, someoneWaiting } from './arrangements';

async function aCreditTicket(options) {
  const studio = await aStudio({ cancelWindowHours: 12 });
  const session = await aSession(studio, options);
  const dancer = await aDancerWithPack(studio, { credits: 5 });
  return { studio, session, dancer, ticket: await bookWithCredit(dancer, session) };
}

describe('by the dancer', () => {
  test('24 hours before the start returns the credit', async () => {
    const { dancer, ticket } = await aCreditTicket({ startsInHours: 24 });

    await cancelBooking(dancer, ticket);

    expect(await creditsLeft(dancer)).toBe(5);
  });

  test('2 hours before the start keeps the credit spent', async () => {
    const { dancer, ticket } = await aCreditTicket({ startsInHours: 2 });

    await cancelBooking(dancer, ticket);

    expect(await creditsLeft(dancer)).toBe(4);
  });

  test('exactly 12 hours before, with a window of 12, is refunded', async () => {
    const { session, dancer, ticket } = await aFullSession();
    setClockBefore(session, { hours: 12 });

    await cancelBooking(dancer, ticket);

    expect(await refundsPaid()).toEqual([1500]);
  });

  test('one second later is not refunded', async () => {
    const { session, dancer, ticket } = await aFullSession();
    setClockBefore(session, { hours: 11, minutes: 59, seconds: 59 });

    const { cancellation } = await cancelBooking(dancer, ticket);

    expect(cancellation).toEqual({ reason: 'by_dancer', returned: 'nothing', isLate: true });
    expect(await refundsPaid()).toEqual([]);
  });

  test('someone who was promised a return is refused once the deadline has passed', async () => {
    const { dancer, ticket } = await aFullSession({ startsInHours: 11 });

    const attempt = dancer.call(bookingRoutes.cancel, { params: { id: ticket.id }, body: { onlyIfFree: true } });

    await expect(attempt).rejects.toMatchObject({ code: 'cancellation_is_late' });
  });

  test('is refused after the start', async () => {
    const { session, dancer, ticket } = await aFullSession();
    server.clock.set(session.startsAt);

    await expect(cancelBooking(dancer, ticket)).rejects.toMatchObject({ code: 'session_started' });
  });

  test('is refused after checking in', async () => {
    const { studio, dancer, ticket } = await aFullSession({ startsInHours: 0.5 });
    await checkIn(studio.owner, ticket);

    await expect(cancelBooking(dancer, ticket)).rejects.toMatchObject({ code: 'ticket_used' });
  });

  test('twice at once gives one refund', async () => {
    const { dancer, ticket } = await aFullSession();

    await Promise.all([cancelBooking(dancer, ticket), cancelBooking(dancer, ticket)]);

    expect(await refundsPaid()).toEqual([1500]);
  });

  test('twice at once returns one credit', async () => {
    const { dancer, ticket } = await aCreditTicket();

    await Promise.all([cancelBooking(dancer, ticket), cancelBooking(dancer, ticket)]);

    expect(await creditsLeft(dancer)).toBe(5);
  });

  test('book, cancel, book again, cancel refunds each of two payments', async () => {
    const { session, dancer, ticket } = await aFullSession();
    await cancelBooking(dancer, ticket);
    await cancelBooking(dancer, await bookByCard(dancer, session));

    await server.runJobs();

    const payments = [...server.billing.books.receipts.keys()];
    expect(payments).toHaveLength(2);
    expect(server.billing.refunds.map((refund) => refund.providerRef).sort()).toEqual(payments.sort());
  });

  test('refunds the price that was paid, not today’s', async () => {
    const { studio, session, dancer, ticket } = await aFullSession({ priceCents: 1500 });
    await editSession(studio, session, { priceCents: 2500 });

    await cancelBooking(dancer, ticket);

    expect(await refundsPaid()).toEqual([1500]);
  });

  test('goes by the window that applied when booking', async () => {
    const { studio, dancer, ticket } = await aFullSession({ startsInHours: 24 });
    await studio.owner.call(studioRoutes.update, { params: { id: studio.id }, body: { cancelWindowHours: 48 } });

    await cancelBooking(dancer, ticket);

    expect(await refundsPaid()).toEqual([1500]);
  });
});

describe('by the studio', () => {
  test('refunds a card payment, however late', async () => {
    const { studio, session } = await aFullSession({ startsInHours: 1 });

    await cancelSession(studio, session);

    expect(await refundsPaid()).toEqual([1500]);
  });

  test('returns a credit, however late', async () => {
    const { studio, session, dancer } = await aCreditTicket({ startsInHours: 1 });

    await cancelSession(studio, session);

    expect(await creditsLeft(dancer)).toBe(5);
  });

  test('twice at once tells a dancer once what comes back', async () => {
    const { studio, session, dancer } = await aFullSession();

    await Promise.allSettled([cancelSession(studio, session), cancelSession(studio, session)]);

    expect(await notificationsOf(dancer)).toMatchObject([
      { kind: 'session_cancelled', payload: { returned: 'refund', amountCents: 1500 } },
    ]);
  });

  test('tells the waitlist too, and makes it no offer', async () => {
    const { studio, session } = await aFullSession();
    const [waiter] = await someoneWaiting(session);

    await cancelSession(studio, session);

    expect(await notificationsOf(waiter)).toMatchObject([
      { kind: 'session_cancelled', payload: { returned: 'nothing' } },
    ]);
  });

  test('refunds a hold that was being paid for', async () => {
    const { studio, session, dancer, hold } = await aHold();
    await payAtVendor(dancer, hold);

    await cancelSession(studio, session);
    await server.runJobs();

    expect(await reloadBooking(dancer, hold)).toMatchObject({ status: 'cancelled', refund: { status: 'paid' } });
  });
});
