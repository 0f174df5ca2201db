import type { Job } from './job';

export const doorJobs: Job[] = [];
