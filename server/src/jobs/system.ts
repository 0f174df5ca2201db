import { forgetOldCodes } from '../controllers/auth/codes';
import { removeAbandonedFiles } from '../controllers/media/newFiles';
import { fileRemovalQueue, removeFile } from '../controllers/media/removal';
import { forgetOldHits } from '../controllers/system/rateLimit';
import { onQueue, recurring } from './job';

export const systemJobs = [
  onQueue(fileRemovalQueue, removeFile),
  recurring('remove-abandoned-files', 600, removeAbandonedFiles),
  recurring('forget-old-codes', 600, forgetOldCodes),
  recurring('forget-old-hits', 600, forgetOldHits),
];
