import type { Insertable, Selectable, Updateable } from 'kysely';
import type { BillingTables } from './billing';
import type { BookingTables } from './bookings';
import type { CommunityTables } from './community';
import type { NotificationTables } from './notifications';
import type { PlaceTables } from './places';
import type { PlanTables } from './plans';
import type { ProfileTables } from './profiles';
import type { ProgressTables } from './progress';
import type { SessionTables } from './sessions';
import type { StudioTables } from './studios';
import type { TrainingTables } from './training';
import type { UserTables } from './users';
import type { VideoTables } from './videos';

export interface Tables
  extends
    BillingTables,
    BookingTables,
    CommunityTables,
    NotificationTables,
    PlaceTables,
    PlanTables,
    ProfileTables,
    ProgressTables,
    SessionTables,
    StudioTables,
    TrainingTables,
    UserTables,
    VideoTables {}

export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
export type NewRow<Name extends keyof Tables> = Insertable<Tables[Name]>;
export type RowChanges<Name extends keyof Tables> = Updateable<Tables[Name]>;
