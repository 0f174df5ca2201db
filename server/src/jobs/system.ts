import { forgetOldCodes } from '../controllers/auth/codes';
import { fileRemovalQueue, removeFile } from '../controllers/media/removal';
import { forgetOldHits } from '../controllers/system/rateLimit';
import { onQueue, recurring } from './job';

export const systemJobs = [
  onQueue(fileRemovalQueue, removeFile),
  recurring('forget-old-codes', 600, forgetOldCodes),
  recurring('forget-old-hits', 600, forgetOldHits),
];
