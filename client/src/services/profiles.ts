import { profileRoutes } from '@eightcount/contract/routes/profiles';
import { serviceOf } from './api';

export const profileService = serviceOf(profileRoutes);
