import type { Room } from '@eightcount/contract/schemas/studios';

export type StudioParams = {
  NewStudio: undefined;
  Dashboard: { studioId: string };
  StudioDetails: { studioId: string };
  Rooms: { studioId: string };
  Room: { studioId: string; room?: Room };
  Teachers: { studioId: string };
  InviteTeacher: { studioId: string };
  Teaching: undefined;
  TeachingStudios: undefined;
};
