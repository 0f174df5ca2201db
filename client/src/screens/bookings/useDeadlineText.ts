import type { Session } from '@eightcount/contract/schemas/sessions';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../core/format';
import { useNow } from '../../core/timers';
import { wallClock } from '../../core/wallClock';

/** Says until when cancelling is free, or that it no longer is. */
export function useDeadlineText(session: Session, deadline: Date): { text: string; hasPassed: boolean } {
  const { t } = useTranslation(['bookings', 'common']);
  const format = useFormat();
  const hasPassed = useNow(10_000) > deadline;

  // The studio's offset is known for the start alone, and the clocks may change between the deadline and then.
  const onPhone = format.dayAndTime(wallClock(deadline));
  const time = format.ownTime(session) ? t('common:yourTime', { time: onPhone }) : onPhone;
  return { text: hasPassed ? t('deadline.passed') : t('deadline.until', { time }), hasPassed };
}
