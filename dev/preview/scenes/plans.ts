import { linkPath } from '@eightcount/contract/links';
import { clientRoutes } from '@eightcount/contract/routes/clients';
import { planRoutes } from '@eightcount/contract/routes/plans';
import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { buyPlan } from '../../demo/bookings';
import type { Demo } from '../../demo/seed';
import { TEST_LOGINS } from '../../logins';
import { testRoutes } from '../../routes';
import type { Scene } from '../scene';

const dashboard = ({ studio }: Demo): string => linkPath('Dashboard', studio.id);

async function withAWaitingGrant({ logins, studio }: Demo): Promise<string> {
  await logins.owner.call(clientRoutes.grantToAddress, {
    params: { id: studio.id },
    body: {
      email: TEST_LOGINS.dancer,
      clientName: 'Dana',
      kind: 'pack',
      name: 'Battle prize',
      credits: 3,
      endsOn: addLocalDays(new Date().toISOString().slice(0, 10), 60),
      reason: 'For winning the winter jam',
    },
  });
  return linkPath('Subscriptions');
}

async function withAFailedRenewal({ logins: { dancer }, studio }: Demo): Promise<string> {
  await buyPlan(dancer, studio.membershipId);
  const { items } = await dancer.call(planRoutes.subscriptions, { query: { limit: 1 } });
  for (const { id, providerRef } of items) {
    await dancer.call(testRoutes.chargeRenewal, { body: { providerRef: String(providerRef), outcome: 'declined' } });
    await dancer.call(planRoutes.refresh, { params: { id } });
  }
  return linkPath('Subscriptions');
}

export const planScenes: Scene[] = [
  {
    name: 'subscriptions',
    as: 'dancer',
    link: withAWaitingGrant,
    async play({ tap, shoot }) {
      await shoot('plans-offer');
      await tap('Accept', 'Current');
      await shoot('plans-subscriptions');
      await tap('10-class pack');
      await shoot('plans-pack');
      await tap('Buy another pass');
      await shoot('plans-buy');
      await tap('Pack');
      await shoot('plans-purchase');
    },
  },
  {
    name: 'membership',
    as: 'dancer',
    link: withAFailedRenewal,
    async play({ tap, shoot }) {
      await tap('Payment failed');
      await shoot('plans-past-due');
      await tap('Cancel membership', 'Cancel membership', 'Back', 'Ended');
      await shoot('plans-ended');
    },
  },
  {
    name: 'studio-plans',
    as: 'owner',
    link: dashboard,
    async play({ tap, shoot }) {
      await tap('Memberships and packs');
      await shoot('plans-manage');
      await tap('Pack');
      await shoot('plans-edit');
      await tap('Back', 'Add a plan', 'Membership', 'Save');
      await shoot('plans-new');
    },
  },
  {
    name: 'clients',
    as: 'owner',
    link: dashboard,
    async play({ tap, type, shoot }) {
      await tap('Clients');
      await shoot('clients-list');
      await tap('Ben Fischer');
      await shoot('clients-visits');
      await tap('Back');
      await type('Search clients', 'dana');
      await tap('Dana Okafor');
      await shoot('clients-client');
      await tap('Ended passes');
      await shoot('clients-ended-passes');
      await tap('Back', 'Grant a pass');
      await shoot('clients-grant');
      await tap('Back', 'Pack');
      await shoot('clients-pass');
      await tap('Adjust credits');
      await shoot('clients-adjust');
    },
  },
  {
    name: 'grant-by-email',
    as: 'owner',
    link: dashboard,
    async play({ tap, type, shoot }) {
      await tap('Clients', 'Grant a pass by e-mail');
      await type('Their name', 'Jonas Weber');
      await type('Their e-mail address', 'jonas.weber@example.com');
      await shoot('clients-grant-by-email');
      await type('Name of the pass', '10 classes');
      await type('Reason', 'Paid in cash at the desk');
      await tap('Grant the pass');
      await shoot('clients-waiting');
    },
  },
];
