import { notificationRoutes } from '@eightcount/contract/routes/notifications';
import { serviceOf } from './api';

export const notificationService = serviceOf(notificationRoutes);
