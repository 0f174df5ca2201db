import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { bookSession } from '../../controllers/bookings/book';
import { getOwnBooking, listOwnBookings } from '../../controllers/bookings/read';
import { endpoint } from '../endpoint';

export const bookingEndpoints = [
  endpoint(bookingRoutes.book, (context, { userId, params, body }) => bookSession(context, userId, params.id, body)),
  endpoint(bookingRoutes.list, (context, { userId, query }) => listOwnBookings(context, userId, query)),
  endpoint(bookingRoutes.get, (context, { userId, params }) => getOwnBooking(context, userId, params.id)),
];
