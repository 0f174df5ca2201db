import { isRecurring } from '@eightcount/contract/rules/passes';
import type { Pass, Plan } from '@eightcount/contract/schemas/plans';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../core/format';
import { wallClock } from '../../core/wallClock';

type Ending = Pick<Pass, 'periodEnd' | 'utcOffsetMin'>;

interface PassWords {
  /** "5 credits", or "Unlimited". */
  credits(credits: number | null): string;
  /** "4 credits left", or "Unlimited". */
  balance(pass: Pass): string;
  /** The last day, on the studio's calendar. */
  endDate(pass: Ending): string;
  /** What happens on that day, such as "Renews on 23 Mar 2027". */
  ending(pass: Pass): string;
  /** "8 credits · renews every 30 days" */
  terms(plan: Plan): string;
  /** "3 credits · valid until 23 Mar 2027" */
  grantTerms(grant: Ending & Pick<Pass, 'credits'>): string;
}

export function usePassWords(): PassWords {
  const { t } = useTranslation(['plans', 'common']);
  const format = useFormat();

  const words: PassWords = {
    credits: (count) => (count === null ? t('common:unlimited') : t('common:credits', { count })),
    balance: ({ creditsLeft: count }) => (count === null ? t('common:unlimited') : t('creditsLeft', { count })),
    endDate: (pass) => format.date(wallClock(pass.periodEnd, pass.utcOffsetMin)),
    ending(pass) {
      const renews = pass.status === 'active' && isRecurring(pass);
      return t(`ending.${renews ? 'renews' : pass.status}`, { date: words.endDate(pass) });
    },
    terms({ credits, periodDays, validDays }) {
      const amount = words.credits(credits);
      return periodDays
        ? t('renewsEvery', { amount, count: periodDays })
        : t('validFor', { amount, count: validDays ?? 0 });
    },
    grantTerms: (grant) => t('validUntil', { amount: words.credits(grant.credits), date: words.endDate(grant) }),
  };
  return words;
}
