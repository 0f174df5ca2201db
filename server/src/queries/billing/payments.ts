import type { Database } from '../../core/database';
import type { NewRow, Row } from '../../core/tables';
import { anyOf } from '../anyOf';

export type PaymentRow = Row<'payments'>;

export function insertPayment(db: Database, payment: NewRow<'payments'>): Promise<PaymentRow> {
  return db.insertInto('payments').values(payment).returningAll().executeTakeFirstOrThrow();
}

export function findPayment(
  db: Database,
  providerRef: string,
): Promise<(PaymentRow & { refundId: string | null }) | undefined> {
  return db
    .selectFrom('payments')
    .leftJoin('refunds', 'refunds.paymentId', 'payments.id')
    .selectAll('payments')
    .select('refunds.id as refundId')
    .where('payments.providerRef', '=', providerRef)
    .executeTakeFirst();
}

export function listPaymentsForBookings(
  db: Database,
  bookingIds: string[],
): Promise<{ paymentId: string; amountCents: number }[]> {
  return db
    .selectFrom('payments')
    .select(['id as paymentId', 'amountCents'])
    .where('bookingId', '=', anyOf(bookingIds))
    .execute();
}
