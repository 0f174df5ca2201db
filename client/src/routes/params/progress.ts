import type { ProgressEntry } from '@eightcount/contract/schemas/progress';

export type ProgressParams = {
  Progress: undefined;
  ProgressNote: { entry?: ProgressEntry };
};
