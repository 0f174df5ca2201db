export interface Purchase {
  providerRef: string;
}

/**
 * The phone's side of a payment vendor. The app never sees a card number.
 * Methods reject with a `Failure`: `payment_declined`, `payment_cancelled` or, if the outcome is unknown, `payment_timed_out`.
 */
export interface Billing {
  /** The ids of the plans that can be bought on this phone. Prices come from our API. */
  listPlans(): Promise<string[]>;
  purchase(planId: string): Promise<Purchase>;
  restore(): Promise<Purchase[]>;
  cancelAtPeriodEnd(providerRef: string): Promise<void>;
  payForBooking(bookingId: string): Promise<Purchase>;
  updatePaymentMethod(providerRef: string): Promise<void>;
}
