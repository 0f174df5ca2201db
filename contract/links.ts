export const LINK_PREFIX = 'eightcount://';

/** The screens that a shared link or a notification can open. */
export const LINK_PATHS = {
  Session: 'sessions/:sessionId',
  Ticket: 'tickets/:bookingId',
  Training: 'videos/:videoId',
  Comments: 'videos/:videoId/comments',
  TeacherProfile: 'teachers/:teacherId',
  StudioProfile: 'studios/:studioId',
  Dashboard: 'dashboard/:studioId',
  Subscriptions: 'subscriptions',
  Teaching: 'teaching',
  MyVideos: 'my-videos',
  Notifications: 'notifications',
} as const;

/** Such as `/sessions/<id>`. */
export function linkPath(screen: keyof typeof LINK_PATHS, id = ''): string {
  return `/${LINK_PATHS[screen].replace(/:\w+/, id)}`;
}

/** Such as `eightcount://sessions/<id>`. */
export function linkUrl(screen: keyof typeof LINK_PATHS, id?: string): string {
  return LINK_PREFIX + linkPath(screen, id).slice(1);
}
