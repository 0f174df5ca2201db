import type { Job } from './job';

export const videoJobs: Job[] = [];
