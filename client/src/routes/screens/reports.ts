import type { Screens } from '../params';
import type { ReportParams } from '../params/reports';

export const reportScreens: Partial<Screens<ReportParams>> = {};
