import { freeCancellationDeadline } from '@eightcount/contract/rules/cancellation';
import { TICKET_STATUSES } from '@eightcount/contract/rules/spots';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { Context } from '../../core/context';
import type { BookingDetails } from '../../queries/bookings/details';
import type { SessionDetails } from '../../queries/sessions/details';
import { presentSession } from '../sessions/present';

/** Only for the booking's holder, since it carries the QR token. */
export function presentBooking(context: Context, row: BookingDetails, session: SessionDetails): Booking {
  const holdExpiresAt = row.status === 'pending_payment' ? row.holdExpiresAt : null;

  return {
    id: row.id,
    userId: row.userId,
    sessionId: row.sessionId,
    subscriptionId: row.subscriptionId,
    paymentRef: row.paymentRef,
    payMethod: row.payMethod,
    tookCredit: row.tookCredit,
    status: row.status,
    priceCents: row.priceCents,
    qrToken: TICKET_STATUSES.includes(row.status) ? row.qrToken : null,
    holdExpiresAt: holdExpiresAt?.toISOString() ?? null,
    isOffer: holdExpiresAt !== null && row.waitlistedAt !== null,
    waitlistPlace: row.waitlistPlace,
    freeCancellationUntil: freeCancellationDeadline(row, session.startsAt).toISOString(),
    cancellation:
      row.cancelReason && row.returned
        ? { reason: row.cancelReason, returned: row.returned, isLate: row.isLateCancellation }
        : null,
    refund: row.refund,
    createdAt: row.createdAt.toISOString(),
    session: presentSession(context, session),
  };
}
