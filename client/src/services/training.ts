import { trainingRoutes } from '@eightcount/contract/routes/training';
import { serviceOf } from './api';

export const trainingService = serviceOf(trainingRoutes);
