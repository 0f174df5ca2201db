import { closeOutEndedSessions } from '../controllers/door/closeOut';
import { recurring } from './job';

export const doorJobs = [recurring('close-out', 30, closeOutEndedSessions)];
