import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { serviceOf } from './api';

export const sessionService = serviceOf(sessionRoutes);
