import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { serviceOf } from './api';

export const bookingService = serviceOf(bookingRoutes);
