import type { Job } from './job';

export const billingJobs: Job[] = [];
