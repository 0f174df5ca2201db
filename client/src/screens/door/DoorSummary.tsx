import type { Roster } from '@eightcount/contract/schemas/door';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meter } from '../../components/charts/Meter';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { localStartOf } from '../../core/wallClock';
import { ticketsIn } from './rosterLines';

/** Which session this is, and how many of its dancers have come. */
export function DoorSummary({ roster: { session, items }, badges }: { roster: Roster; badges?: ReactNode }): ReactNode {
  const { t } = useTranslation('door');
  const format = useFormat();
  const booked = ticketsIn(items).length;
  const attended = items.filter((entry) => entry.status === 'attended').length;
  const facts = [
    format.dayAndTime(localStartOf(session)),
    format.ownTime(session),
    session.roomName,
    session.teacher?.displayName,
  ];

  return (
    <Card>
      <View>
        <Text variant="strong" numberOfLines={2}>
          {session.title}
        </Text>
        <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label">{booked > 0 ? t('roster.checkedIn', { attended, booked }) : t('roster.noTickets')}</Text>
        {badges}
      </View>
      {booked > 0 && <Meter share={attended / booked} tone="done" />}
    </Card>
  );
}
