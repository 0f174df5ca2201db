import type { Routes } from '../route';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import { profileSummary, studioProfile, teacherProfile } from '../schemas/profiles';
import { session } from '../schemas/sessions';

export const profileRefusals = {
  cannot_follow_self: 422,
} as const;

export const profileRoutes = {
  teacher: {
    method: 'GET',
    path: '/teachers/:id',
    summary: "A teacher's public profile",
    access: 'signedIn',
    params: idParams,
    reply: teacherProfile,
  },
  teacherSessions: {
    method: 'GET',
    path: '/teachers/:id/upcoming',
    summary: "A teacher's upcoming public sessions",
    access: 'signedIn',
    params: idParams,
    query: pageQuery,
    reply: pageOf(session),
  },
  studio: {
    method: 'GET',
    path: '/studios/:id/profile',
    summary: "A studio's public profile",
    access: 'signedIn',
    params: idParams,
    reply: studioProfile,
  },
  studioSessions: {
    method: 'GET',
    path: '/studios/:id/upcoming',
    summary: "A studio's upcoming public sessions",
    access: 'signedIn',
    params: idParams,
    query: pageQuery,
    reply: pageOf(session),
  },
  following: {
    method: 'GET',
    path: '/follows',
    summary: 'The teachers and studios that the caller follows, the latest first',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(profileSummary),
  },
  follow: {
    method: 'PUT',
    path: '/follows/:id',
    summary: 'Follows a teacher or a studio',
    access: 'signedIn',
    params: idParams,
  },
  unfollow: {
    method: 'DELETE',
    path: '/follows/:id',
    summary: 'Stops following a teacher or a studio',
    access: 'signedIn',
    params: idParams,
  },
} as const satisfies Routes;
