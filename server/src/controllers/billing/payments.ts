import type { NewRow } from '../../core/tables';
import type { Transaction } from '../../core/transaction';
import { findPayment, insertPayment, type PaymentRow } from '../../queries/billing/payments';
import { lockName } from '../../queries/system/locks';

type NewPayment = Omit<NewRow<'payments'>, 'id' | 'createdAt'> & { createdAt?: Date };

/** Whether a receipt is still unused. Others who ask wait until this transaction ends, so it buys one thing once. */
export async function claimReceipt({ db }: Transaction, providerRef: string): Promise<boolean> {
  await lockName(db, `receipt:${providerRef}`);
  return (await findPayment(db, providerRef)) === undefined;
}

export function recordPayment({ db, clock }: Transaction, payment: NewPayment): Promise<PaymentRow> {
  return insertPayment(db, { createdAt: clock.now(), ...payment });
}
