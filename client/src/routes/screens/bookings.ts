import { CheckoutScreen } from '../../screens/bookings/CheckoutScreen';
import { TicketScreen } from '../../screens/bookings/TicketScreen';
import type { Screens } from '../params';
import type { BookingParams } from '../params/bookings';

export const bookingScreens: Screens<BookingParams> = { Checkout: CheckoutScreen, Ticket: TicketScreen };
