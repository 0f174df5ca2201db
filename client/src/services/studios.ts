import { studioRoutes } from '@eightcount/contract/routes/studios';
import { serviceOf } from './api';

export const studioService = serviceOf(studioRoutes);
