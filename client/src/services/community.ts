import { communityRoutes } from '@eightcount/contract/routes/community';
import { serviceOf } from './api';

export const communityService = serviceOf(communityRoutes);
