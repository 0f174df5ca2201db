import { spotsLeft } from '@eightcount/contract/rules/spots';
import { Refusal } from '../../core/refusal';
import { randomToken } from '../../core/secrets';
import type { NewRow, Row } from '../../core/tables';
import type { Transaction } from '../../core/transaction';
import { insertBooking, updateBooking, type BookingRow } from '../../queries/bookings/bookings';
import type { SessionDetails } from '../../queries/sessions/details';
import { changeCredits, lockUsablePass } from '../plans/credits';
import { announceBookings } from './announce';

/** The columns that say how a spot is paid for. */
export type WayToPay = Pick<BookingRow, 'payMethod' | 'status'> &
  Partial<Pick<BookingRow, 'priceCents' | 'subscriptionId' | 'tookCredit' | 'holdExpiresAt' | 'receiptCheckAt'>>;

export const FOR_FREE: WayToPay = { payMethod: 'free', status: 'confirmed', priceCents: 0 };

export function byPass(pass: Row<'subscriptions'>): WayToPay {
  return { payMethod: 'credit', status: 'confirmed', subscriptionId: pass.id, tookCredit: pass.creditsLeft !== null };
}

export function byCardUntil(deadline: Date): WayToPay {
  return { payMethod: 'card', status: 'pending_payment', holdExpiresAt: deadline, receiptCheckAt: deadline };
}

export async function byUsablePass(
  tx: Transaction,
  userId: string,
  session: SessionDetails,
  chosenId?: string | null,
): Promise<WayToPay> {
  const pass = await lockUsablePass(tx, userId, session, chosenId);
  if (!pass) throw new Refusal('no_usable_pass');
  return byPass(pass);
}

/** A dancer with a hold has their spot already. */
export function requireSpot(session: SessionDetails, existing: BookingRow | undefined): void {
  if (existing?.status === 'pending_payment') return;
  if (spotsLeft(session.capacity, session.spotsTaken) === 0) throw new Refusal('session_full');
}

/** A booking keeps the price and the cancellation window that apply when it is made. */
export function addBooking(
  tx: Transaction,
  session: SessionDetails,
  fields: WayToPay & Pick<NewRow<'bookings'>, 'userId' | 'videoId' | 'waitlistedAt'>,
): Promise<BookingRow> {
  return insertBooking(tx.db, session.studioId, {
    sessionId: session.id,
    priceCents: session.priceCents,
    cancelWindowHours: session.cancelWindowHours,
    qrToken: randomToken(),
    createdAt: tx.clock.now(),
    ...fields,
  });
}

export function spendCredits(tx: Transaction, bookings: BookingRow[]): Promise<void> {
  return changeCredits(
    tx,
    bookings.flatMap(({ id, subscriptionId, tookCredit }) =>
      subscriptionId && tookCredit ? [{ subscriptionId, bookingId: id, delta: -1, reason: 'booking' }] : [],
    ),
  );
}

export interface Taker {
  userId: string;
  videoId?: string | null;
  /** Their hold or place on the waitlist, which becomes the new booking. */
  existing: BookingRow | undefined;
}

export async function takeSpot(
  tx: Transaction,
  session: SessionDetails,
  { existing, ...taker }: Taker,
  wayToPay: WayToPay,
): Promise<BookingRow> {
  const booking = existing
    ? await updateBooking(tx.db, existing.id, wayToPay)
    : await addBooking(tx, session, { ...taker, ...wayToPay });

  await spendCredits(tx, [booking]);
  announceBookings(tx, [booking]);
  return booking;
}
