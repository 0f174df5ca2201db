import { billingRoutes } from '@eightcount/contract/routes/billing';
import { planRoutes } from '@eightcount/contract/routes/plans';
import type { NewPlan, Subscription } from '@eightcount/contract/schemas/plans';
import { addHours } from 'date-fns/addHours';
import { testRoutes, vendorRoutes } from '../../routes';
import { aPerson, aVisitor, type TestPerson } from './people';
import { runJobs, setServerTime } from './server';
import type { TestStudio } from './studios';

const PACK = { kind: 'pack', name: '5 classes', priceCents: 6000, credits: 5, validDays: 90 };
const MEMBERSHIP = { kind: 'membership', name: 'Monthly 8', priceCents: 9000, credits: 8, periodDays: 30 };

const planWith = (fields: Partial<NewPlan>) =>
  ({ ...(fields.kind === 'membership' ? MEMBERSHIP : PACK), ...fields }) as NewPlan;

/** Unless told otherwise: a pack of 5 for 60.00 that lasts 90 days, or a membership of 8 for 90.00 every 30 days. */
export function aPlan(studio: TestStudio, fields: Partial<NewPlan> = {}) {
  return studio.owner.call(planRoutes.create, { params: { id: studio.id }, body: planWith(fields) });
}

export function editPlan(studio: TestStudio, planId: string, fields: Partial<NewPlan>) {
  return studio.owner.call(planRoutes.update, { params: { id: studio.id, planId }, body: planWith(fields) });
}

export function retirePlan(studio: TestStudio, planId: string) {
  return studio.owner.call(planRoutes.retire, { params: { id: studio.id, planId } });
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

export function cancelMembership(dancer: TestPerson, pass: { id: string }) {
  return dancer.call(planRoutes.cancel, { params: { id: pass.id } });
}

/** Goes to just after the period's end, where the vendor tries to charge and the server hears of it. */
export async function reachRenewal(pass: Subscription, outcome: 'paid' | 'declined') {
  await setServerTime(addHours(pass.periodEnd, 2));
  await aVisitor().call(testRoutes.chargeRenewal, { body: { providerRef: String(pass.providerRef), outcome } });
  await runJobs();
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
