/** A membership's later charges name its first payment in `renewalOf`. */
export type PurchasedItem =
  { kind: 'booking'; bookingId: string } | { kind: 'plan'; providerPriceId: string; renewalOf?: string };

/** What the provider says that a payment bought, for whom and for how much. */
export interface Receipt {
  providerRef: string;
  userId: string;
  item: PurchasedItem;
  amountCents: number;
  currency: string;
}

export interface Price {
  planId: string;
  name: string;
  amountCents: number;
  currency: string;
  /** Set for a membership, which renews. */
  periodDays: number | null;
}

export interface MembershipState {
  status: 'active' | 'past_due' | 'cancelling' | 'ended';
  /** The end of what has been paid for. */
  periodEnd: Date;
  /** Each charge after the first, oldest first. */
  renewals: { providerRef: string; amountCents: number; paidAt: Date }[];
}

/** The vendor will never pay this refund, as when the card's account is closed. */
export class RefundRefused extends Error {}

/** The server's side of a payment vendor. Every method rejects while the vendor is unreachable. */
export interface BillingProvider {
  findReceipt(providerRef: string): Promise<Receipt | null>;
  findBookingReceipts(bookingId: string): Promise<Receipt[]>;
  /** Gives the plan's `providerPriceId`. */
  registerPrice(price: Price): Promise<string>;
  /** Pays out once for each key, however often it is called. Rejects with `RefundRefused` where no retry can help. */
  refund(refund: { providerRef: string; amountCents: number; idempotencyKey: string }): Promise<void>;
  stopRenewal(providerRef: string): Promise<void>;
  getMembership(providerRef: string): Promise<MembershipState>;
}
