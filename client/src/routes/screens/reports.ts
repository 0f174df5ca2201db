import { ExportScreen } from '../../screens/reports/ExportScreen';
import { InsightsScreen } from '../../screens/reports/InsightsScreen';
import { VideoInsightsScreen } from '../../screens/reports/VideoInsightsScreen';
import type { Screens } from '../params';
import type { ReportParams } from '../params/reports';

export const reportScreens: Screens<ReportParams> = {
  Insights: InsightsScreen,
  Export: ExportScreen,
  VideoInsights: VideoInsightsScreen,
};
