import { eraseAccount, erasureQueue } from '../controllers/account/erasure';
import { onQueue } from './job';

export const accountJobs = [onQueue(erasureQueue, eraseAccount)];
