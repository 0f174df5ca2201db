import type { ProfileSummary, StudioProfile, TeacherProfile } from '@eightcount/contract/schemas/profiles';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { useQueryClient } from '@tanstack/react-query';
import { profileService } from '../services/profiles';
import { markFeedOutdated, showFollowInFeed } from './feed';
import { useChange, useData, usePagedData, type Change, type Data, type PagedData } from './serverData';

export function useTeacherProfile(id: string): Data<TeacherProfile> {
  return useData(profileService.teacher, { params: { id } });
}

export function useStudioProfile(id: string): Data<StudioProfile> {
  return useData(profileService.studio, { params: { id } });
}

export function useUpcomingSessions({ kind, id }: Pick<ProfileSummary, 'kind' | 'id'>): PagedData<Session> {
  const teachers = usePagedData(
    profileService.teacherSessions,
    kind === 'teacher' ? { params: { id }, query: {} } : null,
  );
  const studios = usePagedData(profileService.studioSessions, kind === 'studio' ? { params: { id }, query: {} } : null);
  return kind === 'teacher' ? teachers : studios;
}

export function useFollowing(): PagedData<ProfileSummary> {
  return usePagedData(profileService.following, { query: {} });
}

/** Follows a teacher or a studio, or stops. It takes the state that is wanted. */
export function useFollow(id: string): Change<boolean> {
  const client = useQueryClient();
  return useChange((isOn: boolean) => (isOn ? profileService.follow : profileService.unfollow)({ params: { id } }), {
    onSuccess(_, isOn) {
      showFollowInFeed(client, id, isOn);
      markFeedOutdated(client, 'following');
    },
  });
}
