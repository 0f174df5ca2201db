export type ClientParams = {
  Clients: { studioId: string; view?: 'clients' | 'waiting' };
  Client: { studioId: string; userId: string };
  EndedPasses: { studioId: string; userId: string };
  ClientPass: { studioId: string; passId: string };
  AdjustCredits: { studioId: string; passId: string };
  GrantToClient: { studioId: string; userId: string };
  GrantByEmail: { studioId: string };
};
