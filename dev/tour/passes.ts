import { billingRoutes } from '@eightcount/contract/routes/billing';
import { clientRoutes } from '@eightcount/contract/routes/clients';
import { planRoutes } from '@eightcount/contract/routes/plans';
import { vendorRoutes } from '../routes';
import type { Cast, Undo } from './tour';

const MEMBERSHIP = { kind: 'membership', name: 'Monthly', priceCents: 9000, credits: 8, periodDays: 30 } as const;

export async function tourPasses({ owner, dancer, guest, studioId }: Cast): Promise<Undo> {
  const params = { id: studioId };
  const { id: planId } = await owner.call(planRoutes.create, { params, body: MEMBERSHIP });
  await owner.call(planRoutes.update, { params: { ...params, planId }, body: { ...MEMBERSHIP, priceCents: 9500 } });
  await dancer.call(planRoutes.list, { params });

  const purchase = await dancer.call(vendorRoutes.purchasePlan, { body: { planId } });
  const bought = { id: String((await dancer.call(billingRoutes.verify, { body: purchase })).subscriptionId) };
  await dancer.call(planRoutes.subscriptions, { query: { studioId } });
  await dancer.call(planRoutes.subscription, { params: bought });
  await dancer.call(planRoutes.creditHistory, { params: bought, query: {} });
  await dancer.call(planRoutes.refresh, { params: bought });

  const client = { ...params, userId: dancer.user.id };
  const gift = {
    kind: 'pack',
    name: 'Gift',
    credits: 3,
    endsOn: `${new Date().getFullYear() + 1}-06-30`,
    reason: 'Helped out',
  } as const;
  const granted = {
    ...params,
    passId: (await owner.call(clientRoutes.grantToClient, { params: client, body: gift })).id,
  };
  await owner.call(clientRoutes.list, { params, query: { q: 'ton' } });
  await owner.call(clientRoutes.get, { params: client });
  await owner.call(clientRoutes.visits, { params: client, query: {} });
  await owner.call(clientRoutes.passes, { params: client, query: {} });
  await owner.call(clientRoutes.adjustCredits, { params: granted, body: { delta: 1, reason: 'One more' } });
  await owner.call(clientRoutes.pass, { params: granted });
  await owner.call(clientRoutes.creditHistory, { params: granted, query: {} });

  const offer = async (): Promise<string> =>
    (
      await owner.call(clientRoutes.grantToAddress, {
        params,
        body: { ...gift, email: guest.user.email, clientName: 'Guest' },
      })
    ).id;
  await guest.call(clientRoutes.acceptGrant, { params: { id: await offer() } });
  await guest.call(clientRoutes.declineGrant, { params: { id: await offer() } });
  const grantId = await offer();
  await guest.call(clientRoutes.offeredGrants, { query: {} });
  await owner.call(clientRoutes.waitingGrants, { params, query: { q: 'guest' } });

  return async () => {
    await dancer.call(planRoutes.cancel, { params: bought });
    await owner.call(clientRoutes.withdrawGrant, { params: { ...params, grantId } });
    await owner.call(clientRoutes.endPass, { params: granted });
    await owner.call(planRoutes.retire, { params: { ...params, planId } });
  };
}
