import { profileRoutes } from '@eightcount/contract/routes/profiles';
import { follow, listFollowing, unfollow } from '../../controllers/profiles/follows';
import { getStudioProfile, getTeacherProfile, listUpcomingSessions } from '../../controllers/profiles/read';
import { endpoint } from '../endpoint';

export const profileEndpoints = [
  endpoint(profileRoutes.teacher, (context, { userId, params }) => getTeacherProfile(context, userId, params.id)),
  endpoint(profileRoutes.studio, (context, { userId, params }) => getStudioProfile(context, userId, params.id)),
  endpoint(profileRoutes.teacherSessions, (context, { userId, params, query }) =>
    listUpcomingSessions(context, { viewerId: userId, kind: 'teacher', id: params.id }, query),
  ),
  endpoint(profileRoutes.studioSessions, (context, { userId, params, query }) =>
    listUpcomingSessions(context, { viewerId: userId, kind: 'studio', id: params.id }, query),
  ),
  endpoint(profileRoutes.following, (context, { userId, query }) => listFollowing(context, userId, query)),
  endpoint(profileRoutes.follow, (context, { userId, params }) => follow(context, userId, params.id)),
  endpoint(profileRoutes.unfollow, (context, { userId, params }) => unfollow(context, userId, params.id)),
];
