import type { Client } from '@eightcount/contract/schemas/clients';
import type { Roster, RosterEntry } from '@eightcount/contract/schemas/door';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { SearchBox } from '../../components/inputs/TextBox';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Badge } from '../../components/text/Badge';
import { useSettled } from '../../core/timers';
import { showToast } from '../../core/toast';
import { useClients } from '../../hooks/clients';
import { useRoster } from '../../hooks/door';
import type { ScreenProps } from '../../routes/params';
import { ClientCard } from '../clients/ClientCard';
import { ticketsIn } from './rosterLines';
import { WalkInSheet } from './WalkInSheet';

function ClientPicker({ roster: { session, items } }: { roster: Roster }): ReactNode {
  const { t } = useTranslation(['door', 'clients']);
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
      <View className="px-4 py-2">
        <SearchBox label={t('clients:search')} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        from={clients}
        renderItem={(client) =>
          bookedIds.has(client.id) ? (
            <ClientCard client={client} trailing={<Badge label={t('status.confirmed')} />} />
          ) : (
            <ClientCard client={client} onPress={() => pick(client)} />
          )
        }
        empty={{
          icon: 'account-search-outline',
          text: search ? `${t('clients:noMatch', { q: search })} ${t('walkIn.newcomer')}` : t('walkIn.newcomer'),
          action: {
            label: t('clients:grant.byEmail'),
            onPress: () => navigate('GrantByEmail', { studioId: session.studioId }),
          },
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
