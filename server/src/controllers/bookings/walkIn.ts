import { TICKET_STATUSES } from '@eightcount/contract/rules/spots';
import { Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import type { BookingRow } from '../../queries/bookings/bookings';
import type { SessionDetails } from '../../queries/sessions/details';
import { byUsablePass, FOR_FREE, requireSpot, takeSpot, type Taker } from './spot';

/** Gives someone at the door a ticket, on their pass or as a free guest, also after the start. A repeat gives the same. */
export async function bookWalkIn(
  tx: Transaction,
  session: SessionDetails,
  { userId, existing }: Taker,
  subscriptionId: string | null,
): Promise<BookingRow> {
  if (session.status === 'cancelled') throw new Refusal('session_cancelled');

  if (existing && TICKET_STATUSES.includes(existing.status)) return existing;
  requireSpot(session, existing);

  const isFree = subscriptionId === null || session.priceCents === 0;
  const wayToPay = isFree ? FOR_FREE : await byUsablePass(tx, userId, session, subscriptionId);
  return takeSpot(tx, session, { userId, existing }, wayToPay);
}
