import { planRoutes } from '@eightcount/contract/routes/plans';
import { serviceOf } from './api';

export const planService = serviceOf(planRoutes);
