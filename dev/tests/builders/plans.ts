import { billingRoutes } from '@eightcount/contract/routes/billing';
import { planRoutes } from '@eightcount/contract/routes/plans';
import type { NewPlan } from '@eightcount/contract/schemas/plans';
import { vendorRoutes } from '../../routes';
import { aPerson, type TestPerson } from './people';
import type { TestStudio } from './studios';

const PACK = { kind: 'pack', name: '5 classes', priceCents: 6000, credits: 5, validDays: 90 };
const MEMBERSHIP = { kind: 'membership', name: 'Monthly 8', priceCents: 9000, credits: 8, periodDays: 30 };

/** Unless told otherwise: a pack of 5 for 60.00 that lasts 90 days, or a membership of 8 for 90.00 every 30 days. */
export function aPlan(studio: TestStudio, fields: Partial<NewPlan> = {}) {
  const body = { ...(fields.kind === 'membership' ? MEMBERSHIP : PACK), ...fields } as NewPlan;
  return studio.owner.call(planRoutes.create, { params: { id: studio.id }, body });
}

/** Pays at the vendor, and doesn't tell the server. */
export function payForPlan(dancer: TestPerson, plan: { id: string }) {
  return dancer.call(vendorRoutes.purchasePlan, { body: { planId: plan.id } });
}

export function reloadPass(dancer: TestPerson, pass: { id: string }) {
  return dancer.call(planRoutes.subscription, { params: { id: pass.id } });
}

export async function buyPlan(dancer: TestPerson, plan: { id: string }) {
  const { subscriptionId } = await dancer.call(billingRoutes.verify, { body: await payForPlan(dancer, plan) });
  return reloadPass(dancer, { id: String(subscriptionId) });
}

/** The dancer, with what they bought as `pass`. */
export async function aDancerWithPack(studio: TestStudio, fields: Partial<NewPlan> = {}) {
  const [dancer, plan] = await Promise.all([aPerson(), aPlan(studio, fields)]);
  return Object.assign(dancer, { pass: await buyPlan(dancer, plan) });
}

export function aMember(studio: TestStudio, fields: Partial<NewPlan & { kind: 'membership' }> = {}) {
  return aDancerWithPack(studio, { ...fields, kind: 'membership' });
}

/** Those that haven't ended, newest first. */
export async function passesOf(dancer: TestPerson) {
  return (await dancer.call(planRoutes.subscriptions, { query: { limit: 100 } })).items;
}

/** Over all of the dancer's passes. Null if one of them is unlimited. */
export async function creditsLeft(dancer: TestPerson) {
  const balances = (await passesOf(dancer)).map((pass) => pass.creditsLeft);
  return balances.includes(null) ? null : balances.reduce((sum: number, each) => sum + Number(each), 0);
}

/** Oldest first, as `[reason, delta]`. */
export async function creditHistory(dancer: TestPerson, pass: { id: string }) {
  const { items } = await dancer.call(planRoutes.creditHistory, { params: { id: pass.id }, query: { limit: 100 } });
  return items.map((entry) => [entry.reason, entry.delta]).reverse();
}
