import { endRunOutPasses, warnOfExpiringCredits } from '../controllers/plans/expiry';
import { registerMissingPrices } from '../controllers/plans/prices';
import { checkMembership, membershipCheckQueue, queueMembershipChecks } from '../controllers/plans/renewal';
import { stopRenewalAtVendor, stopRenewalQueue } from '../controllers/plans/stopRenewals';
import { onQueue, recurring } from './job';

export const planJobs = [
  recurring('register-missing-prices', 60, registerMissingPrices),
  recurring('end-run-out-passes', 60, endRunOutPasses),
  recurring('queue-membership-checks', 60, queueMembershipChecks),
  recurring('warn-of-expiring-credits', 600, warnOfExpiringCredits),
  onQueue(stopRenewalQueue, stopRenewalAtVendor),
  onQueue(membershipCheckQueue, checkMembership),
];
