export type TrainingParams = {
  Training: { videoId: string; atSec?: number };
};
