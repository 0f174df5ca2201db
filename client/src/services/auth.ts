import { authRoutes } from '@eightcount/contract/routes/auth';
import { serviceOf } from './api';

export const authService = serviceOf(authRoutes);
