import type { Room } from '@eightcount/contract/schemas/studios';

export type StudioParams = {
  NewStudio: undefined;
  Dashboard: { studioId: string };
  StudioDetails: { studioId: string };
  EditStudio: { studioId: string; part: 'profile' | 'place' | 'window' | 'region' };
  Rooms: { studioId: string };
  Room: { studioId: string; room?: Room };
  Teachers: { studioId: string };
  InviteTeacher: { studioId: string };
  Teaching: undefined;
  TeachingStudios: undefined;
};
