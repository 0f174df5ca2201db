import { clientRoutes } from '@eightcount/contract/routes/clients';
import { serviceOf } from './api';

export const clientService = serviceOf(clientRoutes);
