import type { CreditEntry, CreditReason } from '@eightcount/contract/schemas/plans';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../core/format';
import { wallClock } from '../../core/wallClock';
import { Card } from '../layout/Card';
import { PagedList } from '../layout/PagedList';
import { InfoRow } from '../menus/rows';
import type { IconName } from '../text/Icon';
import { Text } from '../text/Text';

const ICONS: Record<CreditReason, IconName> = {
  purchase: 'credit-card-outline',
  grant: 'gift-outline',
  renewal: 'autorenew',
  booking: 'ticket-outline',
  return: 'arrow-u-left-top',
  adjustment: 'plus-minus-variant',
  expiry: 'timer-sand-complete',
};

function Entry({ entry }: { entry: CreditEntry }): ReactNode {
  const { t } = useTranslation('plans');
  const date = useFormat().date(wallClock(entry.createdAt));
  const subject = entry.sessionTitle ?? entry.note;

  return (
    <Card className="px-4 py-1">
      <InfoRow
        icon={ICONS[entry.reason]}
        label={t(`history.${entry.reason}`)}
        detail={subject ? `${date} · ${subject}` : date}
        trailing={<Text variant="strong">{entry.delta > 0 ? `+${entry.delta}` : `−${-entry.delta}`}</Text>}
      />
    </Card>
  );
}

/** A pass's whole page: `header`, then every change to its credits. */
export function CreditHistory({
  from,
  header,
}: {
  from: UseInfiniteQueryResult<CreditEntry[]>;
  header: ReactElement;
}): ReactNode {
  const { t } = useTranslation('plans');
  return (
    <PagedList
      from={from}
      header={header}
      groupOf={() => t('history.title')}
      renderItem={(entry) => <Entry entry={entry} />}
      empty={{ icon: 'infinity', text: t('history.none') }}
    />
  );
}
