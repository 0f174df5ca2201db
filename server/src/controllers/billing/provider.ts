import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { BillingProvider } from '../../ports/billing';

/** Calls the billing provider, and refuses where there is none or it doesn't answer. Never from a transaction. */
export async function askProvider<Answer>(
  { billing, log }: Context,
  ask: (provider: BillingProvider) => Promise<Answer>,
): Promise<Answer> {
  if (!billing) throw new Refusal('payments_unavailable');

  try {
    return await ask(billing);
  } catch (err) {
    log.warn({ err }, 'billing provider failed');
    throw new Refusal('billing_unreachable');
  }
}
