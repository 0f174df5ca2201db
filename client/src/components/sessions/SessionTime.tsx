import type { Session } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../core/format';
import { localStartOf } from '../../core/wallClock';
import { Text } from '../text/Text';

interface Props {
  session: Session;
  showsDay?: boolean;
  variant?: 'label' | 'strong';
}

/** The start by the studio's clock, and by the phone's where that differs. */
export function SessionTime({ session, showsDay = true, variant = 'label' }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const start = localStartOf(session);
  const ownTime = format.ownTime(session);

  return (
    <>
      <Text variant={variant} color="accent-text">
        {showsDay ? format.dayAndTime(start) : format.time(start)} · {t('minutes', { count: session.durationMin })}
      </Text>
      {ownTime ? <Text variant="detail">{ownTime}</Text> : null}
    </>
  );
}
