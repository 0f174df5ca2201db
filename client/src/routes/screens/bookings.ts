import { TicketScreen } from '../../screens/bookings/TicketScreen';
import type { Screens } from '../params';
import type { BookingParams } from '../params/bookings';

export const bookingScreens: Partial<Screens<BookingParams>> = { Ticket: TicketScreen };
