import type { Job } from './job';

export const sessionJobs: Job[] = [];
