export type ReportParams = {
  Insights: { studioId: string };
  Export: { studioId: string };
  VideoInsights: { studioId?: string };
};
