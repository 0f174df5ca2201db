import type { Generated } from 'kysely';

export interface StudioTables {
  studios: {
    id: Generated<string>;
    ownerId: string;
    name: string;
    bio: string;
    pictureKey: string | null;
    address: string;
    lat: number;
    lng: number;
    timezone: string;
    currency: string;
    payoutAccountId: string | null;
    cancelWindowHours: number;
    createdAt: Date;
    closedAt: Date | null;
  };
  rooms: { id: Generated<string>; studioId: string; name: string };
  studioTeachers: {
    id: Generated<string>;
    studioId: string;
    email: string;
    teacherId: string | null;
    status: 'invited' | 'active';
    canCheckIn: Generated<boolean>;
    createdAt: Date;
    notifiedAt: Date | null;
    mailedAt: Date | null;
    declinedAt: Date | null;
  };
}
