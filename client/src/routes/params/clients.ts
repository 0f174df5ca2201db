export type ClientParams = {
  Clients: { studioId: string };
};
