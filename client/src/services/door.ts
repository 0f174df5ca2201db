import { doorRoutes } from '@eightcount/contract/routes/door';
import { serviceOf } from './api';

export const doorService = serviceOf(doorRoutes);
