import type { ProfileSummary } from '@eightcount/contract/schemas/profiles';

export type ProfileParams = {
  TeacherProfile: { teacherId: string };
  StudioProfile: { studioId: string };
  AllSessions: Pick<ProfileSummary, 'kind' | 'id' | 'name'>;
  AllVideos: { creatorId?: string; studioId?: string; sessionId?: string };
  Following: undefined;
};
