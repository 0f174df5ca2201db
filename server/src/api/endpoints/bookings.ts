import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { bookSession } from '../../controllers/bookings/book';
import { cancelOwnBooking } from '../../controllers/bookings/cancel';
import { checkOwnPayment, releaseOwnHold } from '../../controllers/bookings/holds';
import { joinWaitlist } from '../../controllers/bookings/joinWaitlist';
import { getOwnBooking, getOwnBookingOfSession, listOwnBookings } from '../../controllers/bookings/read';
import { endpoint } from '../endpoint';

export const bookingEndpoints = [
  endpoint(bookingRoutes.book, (context, { userId, params, body }) => bookSession(context, userId, params.id, body)),
  endpoint(bookingRoutes.joinWaitlist, (context, { userId, params, body }) =>
    joinWaitlist(context, userId, params.id, body),
  ),
  endpoint(bookingRoutes.ofSession, (context, { userId, params }) =>
    getOwnBookingOfSession(context, userId, params.id),
  ),
  endpoint(bookingRoutes.list, (context, { userId, query }) => listOwnBookings(context, userId, query)),
  endpoint(bookingRoutes.get, (context, { userId, params }) => getOwnBooking(context, userId, params.id)),
  endpoint(bookingRoutes.cancel, (context, { userId, params, body }) =>
    cancelOwnBooking(context, userId, params.id, body),
  ),
  endpoint(bookingRoutes.releaseHold, (context, { userId, params }) => releaseOwnHold(context, userId, params.id)),
  endpoint(bookingRoutes.checkPayment, (context, { userId, params }) => checkOwnPayment(context, userId, params.id)),
];
