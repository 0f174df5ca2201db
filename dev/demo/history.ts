import { doorRoutes } from '@eightcount/contract/routes/door';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { subMinutes } from 'date-fns';
import type { FakeClock } from '../server/clock.fake';
import type { Account } from './accounts';
import { book, cancel, takersOf } from './bookings';

const FOUNDING_DANCERS = 5;
const SESSIONS_PER_NEWCOMER = 5;
const ONE_IN = { noShow: 11, lateCancellation: 17 };

/** Plays a studio's past, by turning the server's clock to the door of one session after another. */
export class History {
  private held = 0;
  private bookings = 0;

  constructor(
    private readonly sessions: Session[],
    private readonly owner: Account,
    private readonly dancers: Account[],
    private readonly clock: FakeClock,
  ) {}

  /** Goes on from where it stopped, and leaves the clock standing at that time. */
  async playUntil(time: Date): Promise<void> {
    for (const session of this.sessions.slice(this.held).filter(({ startsAt }) => new Date(startsAt) < time)) {
      this.clock.set(subMinutes(session.startsAt, 20));
      const known = this.dancers.slice(0, FOUNDING_DANCERS + Math.floor(this.held / SESSIONS_PER_NEWCOMER));
      for (const dancer of takersOf(session, known, this.held++)) await this.visit(dancer, session);
    }
    this.clock.set(time);
  }

  private async visit(dancer: Account, session: Session): Promise<void> {
    const booking = await book(dancer, session);
    if (booking.status === 'waitlisted' || ++this.bookings % ONE_IN.noShow === 0) return;
    if (this.bookings % ONE_IN.lateCancellation === 0) return cancel(dancer, booking);
    await this.owner.call(doorRoutes.checkIn, { params: { id: session.id }, body: { bookingId: booking.id } });
  }
}
