import type { BookingStatus, CancelReason, PayMethod, Returned } from '@eightcount/contract/schemas/bookings';
import type { Generated, GeneratedAlways } from 'kysely';

export interface BookingTables {
  bookings: {
    id: Generated<string>;
    serialNumber: GeneratedAlways<string>;
    userId: string;
    sessionId: string;
    subscriptionId: string | null;
    paymentRef: string | null;
    videoId: string | null;
    payMethod: PayMethod;
    tookCredit: Generated<boolean>;
    status: BookingStatus;
    priceCents: number;
    cancelWindowHours: number;
    cancelsFreeUntilStart: Generated<boolean>;
    qrToken: string;
    holdExpiresAt: Date | null;
    receiptCheckAt: Date | null;
    remindedOf: Date | null;
    checkedInAt: Date | null;
    waitlistedAt: Date | null;
    cancelledAt: Date | null;
    cancelReason: CancelReason | null;
    returned: Returned | null;
    isLateCancellation: Generated<boolean>;
    createdAt: Date;
  };
}
