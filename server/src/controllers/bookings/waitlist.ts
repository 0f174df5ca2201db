import { whyBookingIsClosed } from '@eightcount/contract/rules/booking';
import { freeCancellationDeadline } from '@eightcount/contract/rules/cancellation';
import { bestPass } from '@eightcount/contract/rules/passes';
import { offerDeadline, spotsLeft } from '@eightcount/contract/rules/spots';
import type { Context } from '../../core/context';
import type { Transaction } from '../../core/transaction';
import type { BookingRow } from '../../queries/bookings/bookings';
import {
  applyPromotions,
  countSpotsTaken,
  listSessionsWithIdleWaitlist,
  listWaiting,
  type Promotion,
} from '../../queries/bookings/waitlist';
import { lockCurrentPassesOfAll, type SubscriptionRow } from '../../queries/plans/passes';
import type { SessionDetails } from '../../queries/sessions/details';
import { withLockedSession } from '../sessions/lock';
import { eachAlone } from '../system/eachAlone';
import { announcePromotions } from './announce';
import { endBookings } from './end';
import { byCardUntil, byPass, FOR_FREE, spendCredits, type WayToPay } from './spot';

/** Null for someone with no usable pass, where no cards are taken. They keep their place. */
function wayToPayOf(
  { billing, clock }: Context,
  waiting: BookingRow,
  session: SessionDetails,
  passes: SubscriptionRow[],
): WayToPay | null {
  if (waiting.priceCents === 0 || session.priceCents === 0) return FOR_FREE;

  const ownPasses = passes.filter((pass) => pass.userId === waiting.userId);
  const pass = bestPass(ownPasses, session.startsAt);
  if (pass) return byPass(pass);
  return billing && byCardUntil(offerDeadline(session.startsAt, clock.now()));
}

async function choosePromotions(tx: Transaction, session: SessionDetails, line: BookingRow[]): Promise<Promotion[]> {
  const freeSpots = spotsLeft(session.capacity, await countSpotsTaken(tx.db, session.id));
  if (freeSpots === 0) return [];

  const candidates = tx.billing ? line.slice(0, freeSpots) : line;
  const userIds = candidates.map((waiting) => waiting.userId);
  const passes = await lockCurrentPassesOfAll(tx.db, userIds, session.studioId);

  const promotions = candidates.flatMap((waiting) => {
    const wayToPay = wayToPayOf(tx, waiting, session, passes);
    // Someone promoted after the deadline never had the chance to meet it.
    const cancelsFreeUntilStart = tx.clock.now() > freeCancellationDeadline(waiting, session.startsAt);
    return wayToPay ? [{ id: waiting.id, priceCents: waiting.priceCents, cancelsFreeUntilStart, ...wayToPay }] : [];
  });
  return promotions.slice(0, freeSpots);
}

/**
 * Gives free spots to the first in line, or closes the waitlist once booking has. Says whether the line changed.
 * Call it under the session's lock.
 */
export async function serveWaitlist(tx: Transaction, session: SessionDetails): Promise<boolean> {
  const line = await listWaiting(tx.db, session.id);
  if (line.length === 0) return false;

  if (whyBookingIsClosed(session, tx.clock.now())) {
    await endBookings(tx, line, { reason: 'waitlist_closed' });
    return true;
  }

  const promotions = await choosePromotions(tx, session, line);
  if (promotions.length === 0) return false;

  const promoted = await applyPromotions(tx.db, promotions);
  await spendCredits(tx, promoted);
  await announcePromotions(tx, promoted);
  return true;
}

/** Closes waitlists at the start. Where no cards are taken, also serves someone who has since been given a pass. */
export async function tendWaitlists(context: Context): Promise<void> {
  const idle = await listSessionsWithIdleWaitlist(context.db, context.clock.now());
  await eachAlone(context, idle, 'waitlist not served', (id) => withLockedSession(context, id, serveWaitlist));
}
