import { billingRoutes } from '@eightcount/contract/routes/billing';
import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import type { Booking, NewBooking } from '@eightcount/contract/schemas/bookings';
import type { ApiClient } from '../../apiClient';
import { vendorRoutes } from '../../routes';

type WithId = { id: string };
type Extras = Omit<NewBooking, 'payMethod'>;

const book = (dancer: ApiClient, { id }: WithId, body: NewBooking) =>
  dancer.call(bookingRoutes.book, { params: { id }, body });

export const bookFree = (dancer: ApiClient, session: WithId, extras: Extras = {}) =>
  book(dancer, session, { payMethod: 'free', ...extras });

export const bookWithCredit = (dancer: ApiClient, session: WithId, extras: Extras = {}) =>
  book(dancer, session, { payMethod: 'credit', ...extras });

/** A card booking that isn't paid for yet. */
export const holdSpot = (dancer: ApiClient, session: WithId, extras: Extras = {}) =>
  book(dancer, session, { payMethod: 'card', ...extras });

/** Pays without telling our server. */
export const payAtVendor = (dancer: ApiClient, booking: WithId, amountCents?: number) =>
  dancer.call(vendorRoutes.payForBooking, { body: { bookingId: booking.id, amountCents } });

export const verifyPayment = (dancer: ApiClient, { providerRef }: { providerRef: string }) =>
  dancer.call(billingRoutes.verify, { body: { providerRef } });

/** Pays for a hold or an offer, and gives the ticket. */
export async function payByCard(dancer: ApiClient, hold: WithId) {
  const { booking } = await verifyPayment(dancer, await payAtVendor(dancer, hold));
  return booking as Booking;
}

export async function bookByCard(dancer: ApiClient, session: WithId, extras: Extras = {}) {
  return payByCard(dancer, await holdSpot(dancer, session, extras));
}

export const joinWaitlist = (dancer: ApiClient, { id }: WithId) =>
  dancer.call(bookingRoutes.joinWaitlist, { params: { id }, body: {} });

export const cancelBooking = (dancer: ApiClient, { id }: WithId) =>
  dancer.call(bookingRoutes.cancel, { params: { id }, body: {} });

export const reloadBooking = (dancer: ApiClient, { id }: WithId) => dancer.call(bookingRoutes.get, { params: { id } });

export async function spotsLeftIn(viewer: ApiClient, { id }: WithId) {
  return (await viewer.call(sessionRoutes.get, { params: { id } })).spotsLeft;
}
