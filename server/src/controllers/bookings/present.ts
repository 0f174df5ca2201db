import { TICKET_STATUSES } from '@eightcount/contract/rules/spots';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { Context } from '../../core/context';
import type { BookingRow } from '../../queries/bookings/bookings';
import type { SessionDetails } from '../../queries/sessions/details';
import { presentSession } from '../sessions/present';

/** Only for the booking's holder, since it carries the QR token. */
export function presentBooking(context: Context, row: BookingRow, session: SessionDetails): Booking {
  return {
    id: row.id,
    userId: row.userId,
    sessionId: row.sessionId,
    subscriptionId: row.subscriptionId,
    payMethod: row.payMethod,
    status: row.status,
    priceCents: row.priceCents,
    qrToken: TICKET_STATUSES.includes(row.status) ? row.qrToken : null,
    holdExpiresAt: row.holdExpiresAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    session: presentSession(context, session),
  };
}
