import { TrainingScreen } from '../../screens/training/TrainingScreen';
import type { Screens } from '../params';
import type { TrainingParams } from '../params/training';

export const trainingScreens: Screens<TrainingParams> = { Training: TrainingScreen };
