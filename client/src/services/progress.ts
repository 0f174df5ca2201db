import { progressRoutes } from '@eightcount/contract/routes/progress';
import { serviceOf } from './api';

export const progressService = serviceOf(progressRoutes);
