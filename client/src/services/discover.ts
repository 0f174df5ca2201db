import { discoverRoutes } from '@eightcount/contract/routes/discover';
import { serviceOf } from './api';

export const discoverService = serviceOf(discoverRoutes);
