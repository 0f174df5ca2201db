import { isRecurring } from '@eightcount/contract/rules/passes';
import { TICKET_STATUSES } from '@eightcount/contract/rules/spots';
import type { DeletionPreview } from '@eightcount/contract/schemas/account';
import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import { utcOffsetMin } from '../../core/time';
import { countComingAtOthersStudios, countOwnVideos, listHeldPasses } from '../../queries/account/holdings';
import { listFutureBookingsOf } from '../../queries/bookings/cancellations';
import { listSessionDetails } from '../../queries/sessions/details';
import { listComingAtStudio } from '../../queries/sessions/sessions';
import { listStudiosOf, type StudioRow } from '../../queries/studios/studios';
import { previewStudioPassRefunds } from '../plans/closure';
import { impactOn } from '../sessions/cancel';

async function previewBookings({ db, clock }: Context, userId: string): Promise<DeletionPreview['bookings']> {
  const bookings = await listFutureBookingsOf(db, userId, clock.now());
  const bookingsBySession = new Map(bookings.map((booking) => [booking.sessionId, booking]));
  const sessions = await listSessionDetails(db, [...bookingsBySession.keys()]);

  return sessions.map(({ id: sessionId, title, startsAt, timezone, currency }) => {
    const { id, payMethod, status, priceCents } = orNotFound(bookingsBySession.get(sessionId));
    return {
      id,
      title,
      startsAt: startsAt.toISOString(),
      utcOffsetMin: utcOffsetMin(timezone, startsAt),
      refundCents: payMethod === 'card' && TICKET_STATUSES.includes(status) ? priceCents : 0,
      currency,
    };
  });
}

async function previewClosure(
  context: Context,
  { id, name, currency }: StudioRow,
): Promise<DeletionPreview['studios'][number]> {
  const impact = await impactOn(context, await listComingAtStudio(context.db, id, context.clock.now()));
  const passRefunds = await previewStudioPassRefunds(context, id);
  return {
    id,
    name,
    currency,
    sessionCount: impact.sessions,
    refundCents: impact.refundCents + passRefunds.amountCents,
  };
}

export async function previewDeletion(context: Context, userId: string): Promise<DeletionPreview> {
  const { db, clock } = context;
  const passes = await listHeldPasses(db, userId);
  const studios = await listStudiosOf(db, userId);

  return {
    bookings: await previewBookings(context, userId),
    passes: passes.map((pass) => ({ ...pass, renews: isRecurring(pass) && pass.status !== 'cancelling' })),
    studios: await Promise.all(studios.map((studio) => previewClosure(context, studio))),
    taughtSessionCount: await countComingAtOthersStudios(db, userId, clock.now()),
    videoCount: await countOwnVideos(db, userId),
  };
}
