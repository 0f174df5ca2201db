import { z } from 'zod';
import { id } from './common';
import { studioSummary } from './studios';
import { styleIds } from './styles';
import { person } from './users';

/** A teacher or a studio, as a row of a list. */
export const profileSummary = z.object({
  id,
  kind: z.enum(['teacher', 'studio']),
  name: z.string(),
  pictureUrl: z.string().nullable(),
  /** A studio's address. */
  address: z.string().nullable(),
});
export type ProfileSummary = z.output<typeof profileSummary>;

const profileFacts = z.object({ bio: z.string(), styleIds, followerCount: z.int(), isFollowed: z.boolean() });
export type ProfileFacts = z.output<typeof profileFacts>;

export const teacherProfile = person.extend({ ...profileFacts.shape, studios: z.array(profileSummary) });
export type TeacherProfile = z.output<typeof teacherProfile>;

export const studioProfile = studioSummary.extend({
  ...profileFacts.shape,
  ownerId: id,
  teachers: z.array(profileSummary),
});
export type StudioProfile = z.output<typeof studioProfile>;
