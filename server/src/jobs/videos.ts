import { encodeVideo, encodingQueue } from '../controllers/videos/encode';
import { onQueue } from './job';

export const videoJobs = [onQueue(encodingQueue, encodeVideo)];
