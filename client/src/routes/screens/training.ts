import type { Screens } from '../params';
import type { TrainingParams } from '../params/training';

export const trainingScreens: Partial<Screens<TrainingParams>> = {};
