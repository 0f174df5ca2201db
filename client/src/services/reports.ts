import { reportRoutes } from '@eightcount/contract/routes/reports';
import { serviceOf } from './api';

export const reportService = serviceOf(reportRoutes);
