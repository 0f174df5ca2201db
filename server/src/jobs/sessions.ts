import { keepSeriesAhead } from '../controllers/sessions/repeat';
import { deliverInvitation, invitationQueue } from '../controllers/studios/deliverInvitation';
import { onQueue, recurring } from './job';

export const sessionJobs = [
  recurring('keep-series-ahead', 60, keepSeriesAhead),
  onQueue(invitationQueue, deliverInvitation),
];
