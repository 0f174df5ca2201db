export type DiscoverParams = {
  Session: { sessionId: string };
  Search: undefined;
};
