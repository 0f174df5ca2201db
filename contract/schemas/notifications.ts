import { z } from 'zod';
import { id, instant, text } from './common';

export const notificationKind = z.enum([
  'waitlist_offer',
  'waitlist_promoted',
  'hold_expired',
  'payment_refunded',
  'refund_failed',
  'session_cancelled',
  'session_changed',
  'session_message',
  'class_reminder',
  'class_video',
  'credits_expiring',
  'pass_granted',
  'pass_past_due',
  'studio_closed',
  'teacher_invited',
  'teacher_left',
  'teaching_changed',
  'schedule_clash',
  'video_comment',
  'comment_reply',
  'content_removed',
  'posting_stopped',
]);
export type NotificationKind = z.output<typeof notificationKind>;

/** Ids and plain facts. Names are looked up when a notification is shown, so none outlives its account. */
const notificationPayload = z
  .object({
    sessionId: z.string(),
    bookingId: z.string(),
    studioId: z.string(),
    subscriptionId: z.string(),
    videoId: z.string(),
    commentId: z.string(),
    expiresAt: z.string(),
    credits: z.number(),
    amountCents: z.number(),
    currency: z.string(),
    returned: z.enum(['credit', 'refund', 'nothing']),
    /** What a moderator removed, and the code of the reason. */
    content: z.enum(['video', 'comment', 'profile', 'name']),
    reason: z.string(),
    /** Written by the notification's author, and erased with their account. */
    note: z.string(),
  })
  .partial();
export type NotificationPayload = z.output<typeof notificationPayload>;

/** Worded by the server, in the user's language. */
export const notification = z.object({
  id,
  kind: notificationKind,
  payload: notificationPayload,
  title: z.string(),
  body: z.string(),
  /** The screen that it is about, as a deep link's path. */
  link: z.string(),
  readAt: instant.nullable(),
  createdAt: instant,
});
export type Notification = z.output<typeof notification>;

/** The kinds that one switch in Settings turns on and off. */
export const notificationTopic = z.enum([
  'reminders',
  'waitlist',
  'changes',
  'passes',
  'videos',
  'comments',
  'teaching',
]);
export type NotificationTopic = z.output<typeof notificationTopic>;

export const notificationSettings = z.object({ mutedTopics: z.array(notificationTopic) });
export type NotificationSettings = z.output<typeof notificationSettings>;

export const pushDevice = z.object({ deviceToken: text(512).min(1) });
