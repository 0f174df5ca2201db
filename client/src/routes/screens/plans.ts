import type { Screens } from '../params';
import type { PlanParams } from '../params/plans';

export const planScreens: Partial<Screens<PlanParams>> = {};
