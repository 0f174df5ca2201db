export type DoorParams = {
  Roster: { sessionId: string };
  Scan: { sessionId: string };
};
