import type { BookingStatus } from './bookings';
import type { SessionStatus } from './sessions';

/** Socket.IO events for one user alone, with their payloads. */
export interface UserEvents {
  'booking:update': { bookingId: string; sessionId: string; status: BookingStatus };
  'waitlist:hold': { bookingId: string; sessionId: string; expiresAt: string };
  'notification:new': Record<string, never>;
}

export interface ServerEvents extends UserEvents {
  /** For those who watch the session, after any change to it or its bookings. */
  'session:spots': { sessionId: string; spotsLeft: number; status: SessionStatus };
}

export type ServerListeners = { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void };

export interface ClientListeners {
  'session:watch': (sessionId: string) => void;
  'session:unwatch': (sessionId: string) => void;
}
