import { bookByCard } from '@eightcount/dev/tests/builders/bookings';
import { aSession, aStudio, cancelSession } from '@eightcount/dev/tests/builders/studios';
import { notify } from '../../src/controllers/notifications/notify';
import { inTransaction } from '../../src/core/transaction';
import { server } from '../support/server';

export function tell(person, kind, payload = {}) {
  return inTransaction(server.context, (tx) => notify(tx, [{ userId: person.id, kind, payload }]));
}

/** A studio in Chicago cancels a class that the dancer has paid 15.00 for. */
export async function cancelClassOf(dancer, note?: string) {
  const studio = await aStudio({ timezone: 'America/Chicago' });
  const session = await aSession(studio, { localStart: '2041-01-15T19:00' });
  const booking = await bookByCard(dancer, session);
  await cancelSession(studio, session, { note });
  return booking;
}
