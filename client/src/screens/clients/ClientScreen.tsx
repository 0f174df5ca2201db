import type { BookingStatus } from '@eightcount/contract/schemas/bookings';
import type { Visit } from '@eightcount/contract/schemas/clients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Badge, type BadgeTone } from '../../components/text/Badge';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { localStartOf } from '../../core/wallClock';
import { useClient, useVisits } from '../../hooks/clients';
import type { ScreenProps } from '../../routes/params';
import { ClientSummary } from './ClientSummary';

const TONES: Partial<Record<BookingStatus, BadgeTone>> = {
  attended: 'done',
  waitlisted: 'caution',
  pending_payment: 'caution',
  cancelled: 'cancelled',
  no_show: 'accent',
};

function VisitRow({ visit, onPress }: { visit: Visit; onPress(): void }): ReactNode {
  const { t } = useTranslation('door');
  const format = useFormat();
  const start = localStartOf(visit);

  return (
    <Card onPress={onPress} className="gap-1 px-4 py-3">
      <Text variant="strong">{visit.title}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="detail">{`${format.date(start)}, ${format.time(start)}`}</Text>
        <Badge tone={TONES[visit.status]} label={t(`status.${visit.status}`)} />
      </View>
    </Card>
  );
}

export function ClientScreen({ navigation, route }: ScreenProps<'Client'>): ReactNode {
  const { studioId, userId } = route.params;
  const { t } = useTranslation('clients');
  const visits = useVisits(studioId, userId);
  const footer = (
    <Button
      icon="gift-outline"
      label={t('grant.title')}
      onPress={() => navigation.navigate('GrantToClient', { studioId, userId })}
    />
  );

  return (
    <LoadedScreen title={t('client.title')} from={useClient(studioId, userId)}>
      {(client) => (
        <Screen title={t('client.title')} scrolls={false} footer={footer}>
          <PagedList
            from={visits}
            header={<ClientSummary studioId={studioId} client={client} />}
            groupOf={() => t('client.bookings')}
            renderItem={(visit) => (
              <VisitRow visit={visit} onPress={() => navigation.navigate('Roster', { sessionId: visit.sessionId })} />
            )}
            empty={{ icon: 'calendar-blank-outline', text: t('client.noBookings') }}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
