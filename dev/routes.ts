import type { Routes } from '@eightcount/contract/route';
import { signIn } from '@eightcount/contract/schemas/auth';
import { email, id, instant } from '@eightcount/contract/schemas/common';
import { z } from 'zod';

const receivedMail = z.object({ to: z.string(), subject: z.string(), text: z.string(), html: z.string() });
export type ReceivedMail = z.output<typeof receivedMail>;

export function signInCodeIn(mail: ReceivedMail): string | undefined {
  return /^\d{6}$/m.exec(mail.text)?.[0];
}

export function newestCodeAmong(mails: ReceivedMail[]): string {
  return mails.map(signInCodeIn).findLast(Boolean) ?? '';
}

const purchase = z.object({ providerRef: z.string() });
const pushMessage = z.object({ notificationId: z.string(), title: z.string(), body: z.string(), link: z.string() });

/** Where the phone's fakes reach the fake vendors. Only the dev server has these. */
export const vendorRoutes = {
  payForBooking: {
    method: 'POST',
    path: '/dev/billing/booking',
    summary: 'Pays for a booking',
    access: 'signedIn',
    body: z.object({ bookingId: id, amountCents: z.int().optional() }),
    reply: purchase,
  },
  purchasePlan: {
    method: 'POST',
    path: '/dev/billing/plan',
    summary: 'Pays for a plan',
    access: 'signedIn',
    body: z.object({ planId: id }),
    reply: purchase,
  },
  plansOnSale: {
    method: 'GET',
    path: '/dev/billing/plans',
    summary: 'The plans that have a price at the vendor',
    access: 'signedIn',
    reply: z.array(z.string()),
  },
  ownPurchases: {
    method: 'GET',
    path: '/dev/billing/purchases',
    summary: 'The plans that the caller paid for',
    access: 'signedIn',
    reply: z.array(purchase),
  },
  stopRenewal: {
    method: 'POST',
    path: '/dev/billing/stop',
    summary: 'Stops a renewal',
    access: 'signedIn',
    body: purchase,
  },
  updatePaymentMethod: {
    method: 'POST',
    path: '/dev/billing/method',
    summary: 'Takes a new card, and collects what is due',
    access: 'signedIn',
    body: purchase,
  },
  pushMessages: {
    method: 'GET',
    path: '/dev/push',
    summary: 'All that was pushed to a device',
    access: 'public',
    query: z.object({ deviceToken: z.string() }),
    reply: z.array(pushMessage),
  },
} as const satisfies Routes;

/** For tests that run in another process than their server. Only test servers, on loopback, have these. */
export const testRoutes = {
  reset: {
    method: 'POST',
    path: '/dev/reset',
    summary: 'Empties the database and the fakes',
    access: 'public',
  },
  signIn: {
    method: 'POST',
    path: '/dev/sign-in',
    summary: 'Signs in without a code',
    access: 'public',
    body: z.object({ email }),
    reply: signIn,
  },
  mails: {
    method: 'GET',
    path: '/dev/mails',
    summary: 'All mail to an address',
    access: 'public',
    query: z.object({ to: email }),
    reply: z.array(receivedMail),
  },
  setClock: {
    method: 'POST',
    path: '/dev/clock',
    summary: "Stops the server's clock at a time",
    access: 'public',
    body: z.object({ now: instant.nullable() }),
  },
  setOutages: {
    method: 'POST',
    path: '/dev/outages',
    summary: 'Takes the named services down, and brings the others up',
    access: 'public',
    body: z.array(z.enum(['billing', 'push', 'mail'])),
  },
  chargeRenewal: {
    method: 'POST',
    path: '/dev/renewal',
    summary: "Ends a membership's period at the vendor",
    access: 'public',
    body: purchase.extend({ outcome: z.enum(['paid', 'declined']) }),
  },
  runJobs: {
    method: 'POST',
    path: '/dev/jobs',
    summary: 'Runs every recurring and queued job',
    access: 'public',
  },
} as const satisfies Routes;
