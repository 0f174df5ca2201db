export type BookingParams = {
  Checkout: { sessionId: string; videoId?: string };
  Ticket: { bookingId: string };
};
