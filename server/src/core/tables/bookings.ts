import type { BookingStatus, PayMethod } from '@eightcount/contract/schemas/bookings';
import type { Generated } from 'kysely';

export interface BookingTables {
  bookings: {
    id: Generated<string>;
    userId: string;
    sessionId: string;
    subscriptionId: string | null;
    videoId: string | null;
    payMethod: PayMethod;
    status: BookingStatus;
    priceCents: number;
    cancelWindowHours: number;
    qrToken: string;
    holdExpiresAt: Date | null;
    checkedInAt: Date | null;
    waitlistedAt: Date | null;
    cancelledAt: Date | null;
    isLateCancellation: Generated<boolean>;
    createdAt: Date;
  };
}
