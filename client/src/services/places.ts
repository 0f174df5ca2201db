import { placeRoutes } from '@eightcount/contract/routes/places';
import { serviceOf } from './api';

export const placeService = serviceOf(placeRoutes);
