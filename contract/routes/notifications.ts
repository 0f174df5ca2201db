import { z } from 'zod';
import type { Routes } from '../route';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import { notification, notificationSettings, notificationTopic, pushDevice } from '../schemas/notifications';

export const notificationRoutes = {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: "The caller's notifications, newest first",
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(notification),
  },
  unread: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many are unread',
    access: 'signedIn',
    reply: z.object({ count: z.int() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Marks one as read',
    access: 'signedIn',
    params: idParams,
  },
  markAllRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Marks all as read',
    access: 'signedIn',
  },
  settings: {
    method: 'GET',
    path: '/notifications/settings',
    summary: 'The topics that the caller has muted',
    access: 'signedIn',
    reply: notificationSettings,
  },
  setTopic: {
    method: 'PUT',
    path: '/notifications/settings/:topic',
    summary: 'Mutes a topic, or turns it on again',
    access: 'signedIn',
    params: z.object({ topic: notificationTopic }),
    body: z.object({ isMuted: z.boolean() }),
    reply: notificationSettings,
  },
  registerDevice: {
    method: 'PUT',
    path: '/notifications/device',
    summary: "Keeps this phone's push token for as long as this sign-in lasts",
    access: 'signedIn',
    body: pushDevice,
  },
} as const satisfies Routes;
