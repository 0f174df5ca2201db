import { checkReceipts, queueDueReceiptChecks, receiptCheckQueue } from '../controllers/bookings/holds';
import { remindOfClasses } from '../controllers/bookings/reminders';
import { tendWaitlists } from '../controllers/bookings/waitlist';
import { onQueue, recurring } from './job';

export const bookingJobs = [
  recurring('find-due-receipt-checks', 15, queueDueReceiptChecks),
  onQueue(receiptCheckQueue, checkReceipts),
  recurring('tend-waitlists', 60, tendWaitlists),
  recurring('remind-of-classes', 60, remindOfClasses),
];
