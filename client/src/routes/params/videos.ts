export type VideoParams = {
  Saved: undefined;
  Downloads: undefined;
  MyVideos: undefined;
  Upload: { studioId?: string };
};
