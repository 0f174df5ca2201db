import { payRefund } from '../controllers/billing/payout';
import { refundQueue } from '../controllers/billing/refunds';
import { onQueue } from './job';

export const billingJobs = [onQueue(refundQueue, payRefund)];
