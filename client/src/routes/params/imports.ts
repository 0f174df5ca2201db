export type ImportParams = {
  Import: { studioId: string };
};
