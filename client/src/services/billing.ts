import { billingRoutes } from '@eightcount/contract/routes/billing';
import { serviceOf } from './api';

export const billingService = serviceOf(billingRoutes);
