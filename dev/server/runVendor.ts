import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { FakeBillingProvider } from './billingProvider.fake';

/** Lets the fake vendor live as a real one does: its books outlast a restart, and memberships renew when due. */
export function runVendor(billing: FakeBillingProvider, booksFile: string): void {
  mkdirSync(path.dirname(booksFile), { recursive: true });
  if (existsSync(booksFile)) billing.books = deserialize(readFileSync(booksFile));

  function doTheBooks(): void {
    for (const [providerRef, { periodEnd }] of billing.books.memberships) {
      if (periodEnd <= new Date()) billing.chargeRenewal(providerRef, 'paid');
    }
    writeFileSync(booksFile, serialize(billing.books));
  }

  setInterval(doTheBooks, 10_000).unref();
  process.on('exit', doTheBooks);
}
