export type ProfileParams = {
  TeacherProfile: { teacherId: string };
  StudioProfile: { studioId: string };
  Following: undefined;
};
