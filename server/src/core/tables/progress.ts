import type { Attendance } from '@eightcount/contract/schemas/door';
import type { EntryType } from '@eightcount/contract/schemas/progress';
import type { Generated } from 'kysely';

export interface ProgressTables {
  progressEntries: {
    id: Generated<string>;
    userId: string;
    type: EntryType;
    sessionId: string | null;
    videoId: string | null;
    seconds: number;
    rating: number | null;
    note: string | null;
    at: Date;
  };
  attendanceChanges: {
    id: Generated<string>;
    bookingId: string;
    status: Attendance;
    staffId: string | null;
    createdAt: Date;
  };
}
