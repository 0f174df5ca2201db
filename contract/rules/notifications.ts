import type { NotificationKind, NotificationTopic } from '../schemas/notifications';

/** A failed refund and a moderator's decision have no topic, so they can't be muted. */
export const TOPIC_OF_KIND: Record<NotificationKind, NotificationTopic | null> = {
  class_reminder: 'reminders',
  waitlist_offer: 'waitlist',
  waitlist_promoted: 'waitlist',
  hold_expired: 'waitlist',
  session_cancelled: 'changes',
  session_changed: 'changes',
  session_message: 'changes',
  studio_closed: 'changes',
  payment_refunded: 'passes',
  credits_expiring: 'passes',
  pass_granted: 'passes',
  pass_past_due: 'passes',
  class_video: 'videos',
  video_comment: 'comments',
  comment_reply: 'comments',
  teacher_invited: 'teaching',
  teacher_left: 'teaching',
  teaching_changed: 'teaching',
  schedule_clash: 'teaching',
  refund_failed: null,
  content_removed: null,
  posting_stopped: null,
};
