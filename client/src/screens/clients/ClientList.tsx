import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { useClients } from '../../hooks/clients';
import { ClientCard } from './ClientCard';

export function ClientList({ studioId, q }: { studioId: string; q: string }): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  return (
    <PagedList
      from={useClients(studioId, q)}
      renderItem={(client) => (
        <ClientCard client={client} onPress={() => navigation.navigate('Client', { studioId, userId: client.id })} />
      )}
      empty={q ? { icon: 'magnify', text: t('noMatch', { q }) } : { icon: 'account-group-outline', text: t('none') }}
    />
  );
}
