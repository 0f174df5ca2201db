import { mailNotification, mailQueue, pushNotification, pushQueue } from '../controllers/notifications/deliver';
import { onQueue } from './job';

export const notificationJobs = [onQueue(pushQueue, pushNotification), onQueue(mailQueue, mailNotification)];
