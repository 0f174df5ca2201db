import { accountRoutes } from '@eightcount/contract/routes/account';
import type { TestPerson } from './people';
import { runJobs } from './server';

/** Deletes the account, and lets the erasure run. */
export async function deleteAccount(person: TestPerson) {
  await person.call(accountRoutes.delete);
  await runJobs();
}
