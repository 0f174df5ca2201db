import { linkPath } from '@eightcount/contract/links';
import type { Notification } from '@eightcount/contract/schemas/notifications';
import type { NotificationDetails } from '../../queries/notifications/details';
import { wordNotification } from './wording';

function linkOf({ kind, payload }: NotificationDetails): string {
  switch (kind) {
    case 'waitlist_offer':
    case 'waitlist_promoted':
    case 'class_reminder':
      return linkPath('Ticket', payload.bookingId);
    case 'session_cancelled':
    case 'session_changed':
      return payload.bookingId ? linkPath('Ticket', payload.bookingId) : linkPath('Session', payload.sessionId);
    case 'payment_refunded':
    case 'refund_failed':
      return payload.bookingId ? linkPath('Ticket', payload.bookingId) : linkPath('Subscriptions');
    case 'hold_expired':
    case 'session_message':
      return linkPath('Session', payload.sessionId);
    case 'credits_expiring':
    case 'pass_granted':
    case 'pass_past_due':
    case 'studio_closed':
      return linkPath('Subscriptions');
    case 'class_video':
      return linkPath('Training', payload.videoId);
    case 'video_comment':
    case 'comment_reply':
      return linkPath('Comments', payload.videoId);
    case 'teacher_invited':
    case 'teaching_changed':
      return linkPath('Teaching');
    case 'teacher_left':
    case 'schedule_clash':
      return linkPath('Dashboard', payload.studioId);
    case 'content_removed':
    case 'posting_stopped':
      return linkPath('Notifications');
  }
}

export function presentNotification(details: NotificationDetails): Notification {
  return {
    id: details.id,
    kind: details.kind,
    payload: details.payload,
    ...wordNotification(details),
    link: linkOf(details),
    readAt: details.readAt?.toISOString() ?? null,
    createdAt: details.createdAt.toISOString(),
  };
}
