import { randomUUID } from 'node:crypto';
import type { BillingProvider, MembershipState, Price, Receipt } from '@eightcount/server/src/ports/billing';
import { addDays } from 'date-fns';

type Refund = Parameters<BillingProvider['refund']>[0];

export interface Books {
  prices: Map<string, Price>;
  receipts: Map<string, Receipt>;
  memberships: Map<string, MembershipState & { price: Price }>;
  /** By idempotency key. */
  refunds: Map<string, Refund>;
}

export function emptyBooks(): Books {
  return { prices: new Map(), receipts: new Map(), memberships: new Map(), refunds: new Map() };
}

function entry<Value>(book: Map<string, Value>, key: string): Value {
  const value = book.get(key);
  if (!value) throw new Error(`The billing provider doesn't know ${key}`);
  return value;
}

/** A payment vendor that keeps its books in memory. */
export class FakeBillingProvider implements BillingProvider {
  books = emptyBooks();
  isDown = false;

  async findReceipt(providerRef: string): Promise<Receipt | null> {
    return this.reachBooks().receipts.get(providerRef) ?? null;
  }

  async findBookingReceipts(bookingId: string): Promise<Receipt[]> {
    return [...this.reachBooks().receipts.values()].filter(
      ({ item }) => item.kind === 'booking' && item.bookingId === bookingId,
    );
  }

  async registerPrice(price: Price): Promise<string> {
    const providerPriceId = `fake-price-${randomUUID()}`;
    this.reachBooks().prices.set(providerPriceId, price);
    return providerPriceId;
  }

  async refund(refund: Refund): Promise<void> {
    const { receipts, refunds } = this.reachBooks();
    if (refund.amountCents > entry(receipts, refund.providerRef).amountCents) throw new Error('More than was paid');
    if (!refunds.has(refund.idempotencyKey)) refunds.set(refund.idempotencyKey, refund);
  }

  async stopRenewal(providerRef: string): Promise<void> {
    const membership = entry(this.reachBooks().memberships, providerRef);
    if (membership.status === 'active') membership.status = 'cancelling';
    if (membership.status === 'past_due') membership.status = 'ended';
  }

  async getMembership(providerRef: string): Promise<MembershipState> {
    return structuredClone(entry(this.reachBooks().memberships, providerRef));
  }

  /** What happens at the vendor when someone pays on their phone. */
  takePayment(payment: Omit<Receipt, 'providerRef'>, now: Date): string {
    const { receipts, prices, memberships } = this.reachBooks();
    const providerRef = `fake-payment-${randomUUID()}`;
    receipts.set(providerRef, { ...payment, providerRef });

    const price = payment.item.kind === 'plan' ? entry(prices, payment.item.providerPriceId) : null;
    if (price?.periodDays) {
      memberships.set(providerRef, {
        status: 'active',
        periodEnd: addDays(now, price.periodDays),
        renewals: [],
        price,
      });
    }
    return providerRef;
  }

  /** What happens at the vendor when a membership's period ends. */
  chargeRenewal(providerRef: string, outcome: 'paid' | 'declined'): void {
    const membership = entry(this.books.memberships, providerRef);
    if (membership.status === 'cancelling' || membership.status === 'ended') {
      membership.status = 'ended';
    } else if (outcome === 'declined') {
      membership.status = 'past_due';
    } else {
      const { price, periodEnd } = membership;
      const first = entry(this.books.receipts, providerRef);
      const item = { ...first.item, renewalOf: providerRef };
      const receipt = { ...first, item, providerRef: `fake-renewal-${randomUUID()}` };
      this.books.receipts.set(receipt.providerRef, receipt);
      membership.renewals.push({ providerRef: receipt.providerRef, amountCents: price.amountCents, paidAt: periodEnd });
      membership.status = 'active';
      membership.periodEnd = addDays(periodEnd, price.periodDays ?? 0);
    }
  }

  get refunds(): Refund[] {
    return [...this.books.refunds.values()];
  }

  private reachBooks(): Books {
    if (this.isDown) throw new Error('The billing provider is down');
    return this.books;
  }
}
