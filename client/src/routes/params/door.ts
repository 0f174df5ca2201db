export type DoorParams = {
  Roster: { sessionId: string };
  Scan: { sessionId: string };
  WalkIn: { sessionId: string };
  MessageAttendees: { sessionId: string };
};
