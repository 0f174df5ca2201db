import type { Generated } from 'kysely';

export interface ProgressTables {
  progressEntries: {
    id: Generated<string>;
    userId: string;
    type: 'class' | 'practice' | 'note';
    sessionId: string | null;
    videoId: string | null;
    minutes: number;
    rating: number | null;
    note: string | null;
    at: Date;
  };
}
