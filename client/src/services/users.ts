import { userRoutes } from '@eightcount/contract/routes/users';
import { serviceOf } from './api';

export const userService = serviceOf(userRoutes);
