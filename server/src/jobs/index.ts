import { accountJobs } from './account';
import { billingJobs } from './billing';
import { bookingJobs } from './bookings';
import { doorJobs } from './door';
import { notificationJobs } from './notifications';
import { planJobs } from './plans';
import { sessionJobs } from './sessions';
import { systemJobs } from './system';
import { videoJobs } from './videos';
import type { Job } from './job';

export const jobs: Job[] = [
  ...accountJobs,
  ...billingJobs,
  ...bookingJobs,
  ...doorJobs,
  ...notificationJobs,
  ...planJobs,
  ...sessionJobs,
  ...systemJobs,
  ...videoJobs,
];
