import type { Generated } from 'kysely';

export interface TrainingTables {
  videoSections: {
    id: Generated<string>;
    userId: string;
    videoId: string;
    label: string;
    startSec: number;
    endSec: number;
  };
  videoCounts: { userId: string; videoId: string; bpm: number; firstOneSec: number };
  publishedBreakdowns: { videoId: string };
}
