import { accountRoutes } from '@eightcount/contract/routes/account';
import { serviceOf } from './api';

export const accountService = serviceOf(accountRoutes);
