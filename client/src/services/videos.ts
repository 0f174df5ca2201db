import { videoRoutes } from '@eightcount/contract/routes/videos';
import { serviceOf } from './api';

export const videoService = serviceOf(videoRoutes);
