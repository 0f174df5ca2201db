import { billingRoutes } from '@eightcount/contract/routes/billing';
import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { doorRoutes } from '@eightcount/contract/routes/door';
import { reportRoutes } from '@eightcount/contract/routes/reports';
import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { exportKind } from '@eightcount/contract/schemas/reports';
import { vendorRoutes } from '../routes';
import type { TouredStudio } from './studio';
import type { Cast, Undo } from './tour';

export async function tourBookings(
  { owner, dancer, guest, studioId }: Cast,
  { soonId, weeklyId }: TouredStudio,
): Promise<Undo> {
  const weekly = { id: weeklyId };
  const dropped = await dancer.call(bookingRoutes.book, { params: weekly, body: { payMethod: 'card' } });
  await dancer.call(bookingRoutes.checkPayment, { params: { id: dropped.id } });
  await dancer.call(bookingRoutes.releaseHold, { params: { id: dropped.id } });

  const paid = await dancer.call(bookingRoutes.book, { params: weekly, body: { payMethod: 'card' } });
  await dancer.call(billingRoutes.verify, {
    body: await dancer.call(vendorRoutes.payForBooking, { body: { bookingId: paid.id } }),
  });
  await guest.call(bookingRoutes.joinWaitlist, { params: weekly, body: {} });
  await dancer.call(bookingRoutes.ofSession, { params: weekly });
  await dancer.call(bookingRoutes.get, { params: { id: paid.id } });
  await dancer.call(bookingRoutes.list, { query: { when: 'past' } });

  const soon = { id: soonId };
  const ticket = await dancer.call(bookingRoutes.book, { params: soon, body: { payMethod: 'free' } });
  await owner.call(doorRoutes.checkIn, { params: soon, body: { qrToken: String(ticket.qrToken) } });
  await owner.call(doorRoutes.addWalkIn, { params: soon, body: { userId: guest.user.id, subscriptionId: null } });
  await owner.call(doorRoutes.message, { params: soon, body: { text: 'Bring water' } });
  await owner.call(doorRoutes.roster, { params: soon });

  const today = new Date().toISOString().slice(0, 10);
  const query = { from: addLocalDays(today, -28), to: addLocalDays(today, 1) };
  await owner.call(reportRoutes.insights, { params: { id: studioId }, query });
  for (const kind of exportKind.options)
    await owner.call(reportRoutes.exportCsv, { params: { id: studioId, kind }, query });

  return async () => {
    await owner.call(doorRoutes.undoCheckIn, { params: { ...soon, bookingId: ticket.id } });
    await dancer.call(bookingRoutes.cancel, { params: { id: paid.id }, body: {} });
  };
}
