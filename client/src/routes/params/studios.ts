export type StudioParams = {
  NewStudio: undefined;
  Dashboard: { studioId: string };
  Teaching: undefined;
};
