import { eraseAccount, erasureQueue } from '../controllers/account/deletion';
import { onQueue } from './job';

export const accountJobs = [onQueue(erasureQueue, eraseAccount)];
