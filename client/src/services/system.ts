import { systemRoutes } from '@eightcount/contract/routes/system';
import { serviceOf } from './api';

export const systemService = serviceOf(systemRoutes);
