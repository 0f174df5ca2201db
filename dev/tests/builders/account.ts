import { accountRoutes } from '@eightcount/contract/routes/account';
import { reportRoutes } from '@eightcount/contract/routes/reports';
import type { TestPerson } from './people';
import { runJobs } from './server';
import { wallClockIn, type TestStudio } from './studios';

/** Deletes the account, and lets the erasure run. */
export async function deleteAccount(person: TestPerson) {
  await person.call(accountRoutes.delete);
  await runJobs();
}

/** The studio's Insights from yesterday to tomorrow. */
export function figuresOfTheseDays({ id, owner, timezone }: TestStudio) {
  const dayIn = (hours: number) => wallClockIn(hours, timezone).slice(0, 10);
  return owner.call(reportRoutes.insights, { params: { id }, query: { from: dayIn(-24), to: dayIn(24) } });
}
