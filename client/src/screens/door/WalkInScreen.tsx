import type { Client } from '@eightcount/contract/schemas/clients';
import type { Roster, RosterEntry } from '@eightcount/contract/schemas/door';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { SearchBox } from '../../components/inputs/TextBox';
import { Card } from '../../components/layout/Card';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/pictures/Avatar';
import { usePassWords } from '../../components/plans/usePassWords';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useSettled } from '../../core/timers';
import { showToast } from '../../core/toast';
import { useClients } from '../../hooks/clients';
import { useRoster } from '../../hooks/door';
import type { ScreenProps } from '../../routes/params';
import { ticketsIn } from './rosterLines';
import { WalkInSheet } from './WalkInSheet';

function Candidate({ client, isBooked, onPress }: { client: Client; isBooked: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation('door');
  const words = usePassWords();
  const balances = client.passes.filter((pass) => pass.creditsLeft !== 0).map(words.balance);

  return (
    <Card onPress={isBooked ? undefined : onPress} className="flex-row items-center gap-3 p-3">
      <Avatar name={client.displayName} url={client.avatarUrl} />
      <View className="flex-1">
        <Text variant="strong">{client.displayName}</Text>
        <Text variant="detail">{balances.join(' · ') || t('walkIn.withoutPass')}</Text>
      </View>
      {isBooked ? <Badge label={t('status.confirmed')} /> : <Icon name="plus-circle-outline" size={28} />}
    </Card>
  );
}

function ClientPicker({ roster: { session, items } }: { roster: Roster }): ReactNode {
  const { t } = useTranslation('door');
  const { goBack, navigate } = useNavigation();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState<Client | null>(null);
  const search = useSettled(typed.trim());
  const clients = useClients(session.studioId, search);
  const bookedIds = new Set(ticketsIn(items).map((ticket) => ticket.userId));

  function pick(client: Client): void {
    Keyboard.dismiss();
    setPicked(client);
  }

  function finish({ status, dancer }: RosterEntry): void {
    setPicked(null);
    goBack();
    showToast({ title: t(status === 'attended' ? 'walkIn.checkedIn' : 'walkIn.added', { name: dancer.displayName }) });
  }

  return (
    <Screen title={t('walkIn.title')} scrolls={false}>
      <View className="px-4 pb-2">
        <SearchBox label={t('walkIn.search')} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        from={clients}
        renderItem={(client) => (
          <Candidate client={client} isBooked={bookedIds.has(client.id)} onPress={() => pick(client)} />
        )}
        empty={{
          icon: 'account-search-outline',
          text: t(search ? 'walkIn.noMatch' : 'walkIn.empty'),
          action: { label: t('walkIn.toClients'), onPress: () => navigate('Clients', { studioId: session.studioId }) },
        }}
      />
      {picked && <WalkInSheet session={session} client={picked} onAdded={finish} onClose={() => setPicked(null)} />}
    </Screen>
  );
}

export function WalkInScreen({ route }: ScreenProps<'WalkIn'>): ReactNode {
  const { t } = useTranslation('door');
  return (
    <LoadedScreen title={t('walkIn.title')} from={useRoster(route.params.sessionId)}>
      {(roster) => <ClientPicker roster={roster} />}
    </LoadedScreen>
  );
}
