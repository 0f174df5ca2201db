import { doorRoutes } from '@eightcount/contract/routes/door';
import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { addLocalDays } from '@eightcount/contract/rules/localDates';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { toWallClock } from '@eightcount/server/src/core/time';
import { addMinutes, roundToNearestMinutes } from 'date-fns';
import { TIMEZONE, type Account } from './accounts';
import { book, takersOf } from './bookings';
import { scheduleOf, type OpenStudio } from './studios';

const CLASSES_WITH_BOOKINGS = 8;

export async function comingSessionsOf(studio: OpenStudio): Promise<Session[]> {
  const soon = addMinutes(new Date(), 5);
  return (await scheduleOf(studio)).filter(
    ({ status, startsAt }) => status === 'scheduled' && new Date(startsAt) > soon,
  );
}

/** So that there is a door to try, whenever the demo is made. */
export async function scheduleOpenFloor({ id, owner }: OpenStudio): Promise<void> {
  const soon = roundToNearestMinutes(addMinutes(new Date(), 50), { nearestTo: 15 });
  await owner.call(sessionRoutes.create, {
    params: { id },
    body: {
      title: 'Open Floor',
      styleId: 'house',
      level: 'open',
      kind: 'event',
      localStart: toWallClock(soon, TIMEZONE),
      durationMin: 120,
      capacity: 20,
      priceCents: 500,
      isPublic: true,
      repeatsWeekly: false,
    },
  });
}

function firstTitled(title: string, sessions: Session[]): { id: string } {
  const session = sessions.find((each) => each.title === title);
  if (!session) throw new Error(`The demo has no coming ${title}`);
  return { id: session.id };
}

export async function fillComingSessions(studio: OpenStudio, dancer: Account, crowd: Account[]): Promise<void> {
  const coming = await comingSessionsOf(studio);
  for (const [number, session] of coming.entries()) {
    if (session.kind === 'class' && number >= CLASSES_WITH_BOOKINGS) continue;
    for (const each of takersOf(session, crowd, number)) await book(each, session);
  }

  const openFloor = firstTitled('Open Floor', coming);
  for (const session of [openFloor, firstTitled('Afro Sunday', coming)]) await book(dancer, session);
  await studio.owner.call(doorRoutes.message, { params: openFloor, body: { text: 'Clean trainers only, please.' } });
}

/** Cancels next Friday's class and moves next Wednesday's. Those booked are refunded, or told. */
export async function upsetNextWeek(studio: OpenStudio, nextMonday: string, booked: Account[]): Promise<void> {
  const cancelled = firstTitled('Hip-Hop Grooves', await scheduleOf(studio, addLocalDays(nextMonday, 4)));
  const moved = firstTitled('House Footwork Lab', await scheduleOf(studio, nextMonday));
  for (const session of [cancelled, moved]) for (const each of booked) await book(each, session);

  await studio.owner.call(sessionRoutes.cancel, {
    params: cancelled,
    body: { note: 'Amara is judging a battle in Hamburg. She is back the week after.' },
  });
  await studio.owner.call(sessionRoutes.update, {
    params: moved,
    body: { localStart: `${addLocalDays(nextMonday, 2)}T20:00`, note: 'Half an hour later, just this once.' },
  });
}
