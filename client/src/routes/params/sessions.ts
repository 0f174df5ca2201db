export type SessionParams = {
  Schedule: { studioId: string };
  ManageSession: { sessionId: string };
};
